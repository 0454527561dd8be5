import { StyleSheet, View } from 'react-native';
import IconTile from '../../../components/layout/IconTile';
import SummaryCard from '../../../components/layout/SummaryCard';
import AppText from '../../../components/text/AppText';
import { SPACING } from '../../../theme/metrics';

export default function BackupSummaryCard({ icon, label, value, caption }) {
  return (
    <SummaryCard accessible style={styles.card}>
      <IconTile icon={icon} size="lg" tone="premium" />
      <View style={styles.texts}>
        <AppText variant="overline" color="onSummaryVariant">
          {label}
        </AppText>
        <AppText variant="title" color="onSummary">
          {value}
        </AppText>
        {Boolean(caption) && (
          <AppText variant="caption" color="onSummaryVariant">
            {caption}
          </AppText>
        )}
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flex: 1, gap: SPACING.xxs },
});
