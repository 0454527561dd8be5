import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import AppText from '../text/AppText';
import Icon from '../text/Icon';
import AppPressable from './AppPressable';

/** A radio button when `isSelected` is given, and a plain button otherwise. */
export default function Chip({
  label,
  count,
  trailingIcon,
  isSelected,
  isCompact,
  ...pressableProps
}) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'onSurface';
  const hasCount = count !== undefined;
  return (
    <AppPressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={hasCount ? `${label}, ${count}` : label}
      aria-checked={isSelected}
      style={styles.target}
      {...pressableProps}
    >
      <View
        style={[
          styles.chip,
          isCompact && styles.compact,
          isSelected && styles.selected,
        ]}
      >
        <AppText variant="label" color={color} style={styles.label}>
          {label}
        </AppText>
        {hasCount && (
          <AppText
            variant="caption"
            color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
          >
            {count}
          </AppText>
        )}
        {trailingIcon && <Icon icon={trailingIcon} size="sm" color={color} />}
      </View>
    </AppPressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  compact: { paddingHorizontal: SPACING.sm },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
