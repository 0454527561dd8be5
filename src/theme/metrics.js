export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
};

export const RADIUS = {
  checkbox: 7,
  input: 12,
  card: 18,
  summaryCard: 22,
  sheet: 24,
  pill: 999,
};

export const SIZES = {
  touchTarget: 44,
  input: 48,
  button: 52,
  header: 60,
  maxContentWidth: 640,
};

export const ICON_SIZES = { sm: 16, md: 20, lg: 24, xl: 30 };

export const TILE_SIZES = { sm: 32, md: 40, lg: 52, xl: 64 };

export const DISABLED_OPACITY = 0.4;

export const TRANSITION_DURATION_MS = 220;

/** Centers a view and limits its width on tablets. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: SIZES.maxContentWidth,
  alignSelf: 'center',
};
