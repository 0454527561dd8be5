/** `field` is a field of a month's figures, and `color` is a color role. */
export const CHART_SERIES = [
  { field: 'wonAmount', labelKey: 'insights.won', color: 'primary' },
  { field: 'lostAmount', labelKey: 'insights.lost', color: 'fieldOutline' },
];
