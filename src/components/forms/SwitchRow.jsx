import { StyleSheet, Switch, View } from 'react-native';
import { DISABLED_OPACITY } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import ListRow from '../layout/ListRow';

/** The whole row is the control; the native switch only displays `value`. */
export default function SwitchRow({
  label,
  hint,
  value,
  isDisabled,
  onChange,
  ...rowProps
}) {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      title={label}
      subtitle={hint}
      // `isDisabled` would also dim the hint, which gives the reason.
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      trailing={
        <View
          aria-hidden
          style={[styles.indicator, isDisabled && styles.disabled]}
        >
          <Switch
            value={value}
            thumbColor={colors.paper}
            activeThumbColor={colors.paper}
            trackColor={{ false: colors.fieldOutline, true: colors.primary }}
            ios_backgroundColor={colors.fieldOutline}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
  disabled: { opacity: DISABLED_OPACITY },
});
