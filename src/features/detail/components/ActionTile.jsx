import { ActivityIndicator, StyleSheet } from 'react-native';
import Card from '../../../components/layout/Card';
import { useIsNarrow } from '../../../components/layout/useIsNarrow';
import AppText from '../../../components/text/AppText';
import Icon from '../../../components/text/Icon';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

const MIN_FOUR_COLUMN_WIDTH = 360;

/** Takes a quarter of a wrapping row, or half of it when the labels need the room. */
export default function ActionTile({ icon, label, isLoading, onPress }) {
  const { colors } = useTheme();
  const hasFourColumns = !useIsNarrow(MIN_FOUR_COLUMN_WIDTH);
  return (
    <Card
      aria-label={label}
      isLoading={isLoading}
      onPress={onPress}
      style={[styles.tile, { flexBasis: hasFourColumns ? '20%' : '40%' }]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.onSurface} />
      ) : (
        <Icon icon={icon} />
      )}
      <AppText adjustsFontSizeToFit numberOfLines={1} variant="badge">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xxs,
    paddingVertical: SPACING.md,
  },
});
