import { getContrastRatio } from '../../src/domain/colors';
import { DARK_COLORS, LIGHT_COLORS, TONES } from '../../src/theme/colors';

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap(foreground =>
    backgrounds.map(background => ({ foreground, background })),
  );
}

const TEXT_PAIRS = [
  ...listPairs(
    [
      'onSurface',
      'onSurfaceVariant',
      'primary',
      'onAccentContainer',
      'error',
      'info',
      'success',
      'warning',
    ],
    ['background', 'surface', 'surfaceVariant', 'accentContainer'],
  ),
  ...listPairs(['onSummary', 'onSummaryVariant', 'summaryFigure'], ['summary']),
  ...Object.values(TONES),
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onSuccess', background: 'success' },
  { foreground: 'onError', background: 'error' },
  { foreground: 'onPaper', background: 'paper' },
];

const OUTLINE_PAIRS = listPairs(['fieldOutline'], ['background', 'surface']);

test('defines the same roles in both themes', () => {
  expect(Object.keys(DARK_COLORS)).toEqual(Object.keys(LIGHT_COLORS));
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)(
    '$foreground on $background has a contrast of at least 4.5',
    ({ foreground, background }) => {
      const ratio = getContrastRatio(colors[foreground], colors[background]);

      expect(ratio).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(OUTLINE_PAIRS)(
    '$foreground on $background has a contrast of at least 3',
    ({ foreground, background }) => {
      const ratio = getContrastRatio(colors[foreground], colors[background]);

      expect(ratio).toBeGreaterThanOrEqual(3);
    },
  );
});
