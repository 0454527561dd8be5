import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import ListRow from '../layout/ListRow';

/** The whole row is the control; the native switch only displays `value`. */
export default function SwitchRow({
  label,
  hint,
  value,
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
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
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
});
