import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Avatar from '../../../components/layout/Avatar';
import Card from '../../../components/layout/Card';
import { useIsNarrow } from '../../../components/layout/useIsNarrow';
import StatusChip from '../../../components/proposal/StatusChip';
import { useLabels } from '../../../components/proposal/useLabels';
import AmountText from '../../../components/text/AmountText';
import AppText from '../../../components/text/AppText';
import { useFormatter } from '../../../contexts/FormatterContext';
import { countDaysBetween, toCalendarDate } from '../../../domain/dates';
import { useExpiryLabel } from '../../../hooks/useExpiryLabel';
import { SPACING } from '../../../theme/metrics';

// In points at the default text size: what the gutters, the avatar and a readable title take.
const RESERVED_WIDTH = 230;
const AMOUNT_CHARACTER_WIDTH = 10;

function useUpdatedLabel({ updatedAt }, today) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const updatedDate = toCalendarDate(updatedAt);
  const dayCount = countDaysBetween(updatedDate, today);
  if (dayCount === 0) return t('history.today');
  if (dayCount === 1) return t('history.yesterday');
  return formatDate(updatedDate);
}

/** The total and the status move under the texts when they would leave the title too little room. */
export default function ProposalCard({ summary, today, ...cardProps }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const updatedLabel = useUpdatedLabel(summary, today);
  const expiryLabel = useExpiryLabel(summary, today);
  const total = useLabels().formatDisplayTotals(
    summary.displayTotals,
    summary.currency,
  );
  const title = summary.title.trim() || t('proposal.untitled');
  const clientName = summary.clientName.trim() || t('proposal.noClient');
  const isStacked = useIsNarrow(
    RESERVED_WIDTH + total.length * AMOUNT_CHARACTER_WIDTH,
  );
  const accessibleName = [
    title,
    clientName,
    total,
    t(`common.status.${summary.status}`),
    expiryLabel,
    summary.number,
    updatedLabel,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card aria-label={accessibleName} style={styles.card} {...cardProps}>
      {!isNarrow && <Avatar name={summary.clientName} />}
      <View style={[styles.content, !isStacked && styles.columns]}>
        <View style={[styles.texts, !isStacked && styles.textColumn]}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {clientName}
          </AppText>
          <AppText variant="footnote" color="onSurfaceVariant">
            {expiryLabel
              ? `${updatedLabel} · `
              : `${summary.number} · ${updatedLabel}`}
            {expiryLabel && (
              <AppText variant="badge" color="warning">
                {expiryLabel}
              </AppText>
            )}
          </AppText>
        </View>
        <View style={[styles.figures, isStacked && styles.figureRow]}>
          <AmountText style={isStacked && styles.stackedTotal}>
            {total}
          </AmountText>
          <StatusChip status={summary.status} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  content: { flex: 1, gap: SPACING.sm },
  columns: { flexDirection: 'row' },
  texts: { gap: SPACING.xxs },
  textColumn: { flex: 1 },
  figures: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  figureRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  stackedTotal: { flexGrow: 1 },
});
