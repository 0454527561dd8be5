import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { TYPOGRAPHY } from '../../theme/typography';

/** The box and text styles that text, select and search fields share. */
export const useInputStyles = createThemedStyles(colors => ({
  box: {
    minHeight: SIZES.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
  // An outline thickens the border without moving the content.
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  text: {
    ...TYPOGRAPHY.input,
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    color: colors.onSurface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
