import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import AppText from '../text/AppText';
import Icon from '../text/Icon';
import AppPressable from './AppPressable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'onSurface',
  destructive: 'onError',
  text: 'onAccentContainer',
};

export default function Button({
  label,
  variant = 'primary',
  color = LABEL_COLORS[variant],
  icon,
  trailingIcon,
  isDisabled,
  isLoading,
  isCompact,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const hasSmallLabel = isCompact || variant === 'text';
  const hasNeutralFill = variant === 'primary' && isDisabled && !isLoading;
  return (
    <AppPressable
      aria-label={label}
      isDisabled={isDisabled}
      isLoading={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        hasNeutralFill && styles.neutralFill,
        style,
      ]}
      {...pressableProps}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && <Icon icon={icon} color={color} />}
        <AppText
          variant={hasSmallLabel ? 'bodyStrong' : 'button'}
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} color={color} />}
      </View>
      {isLoading && (
        <ActivityIndicator
          color={colors[color]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </AppPressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.lg },
  primary: { backgroundColor: colors.primary },
  neutralFill: { backgroundColor: colors.onSurfaceVariant },
  secondary: {
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  destructive: { backgroundColor: colors.error },
  text: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.sm },
  content: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  // The content keeps its size under the spinner, so that loading changes no layout.
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
}));
