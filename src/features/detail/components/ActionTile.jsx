import { ActivityIndicator, StyleSheet } from 'react-native';
import Card from '../../../components/layout/Card';
import AppText from '../../../components/text/AppText';
import Icon from '../../../components/text/Icon';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

export default function ActionTile({ icon, label, isLoading, onPress }) {
  const { colors } = useTheme();
  return (
    <Card
      aria-label={label}
      isLoading={isLoading}
      onPress={onPress}
      style={styles.tile}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.onSurface} />
      ) : (
        <Icon icon={icon} />
      )}
      <AppText variant="badge" align="center">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    // Equal widths at 390 pt. A longer label widens its tile instead of breaking.
    minWidth: 82,
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
