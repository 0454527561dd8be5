import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Divider from '../../../components/layout/Divider';
import SummaryCard from '../../../components/layout/SummaryCard';
import StatusChip from '../../../components/proposal/StatusChip';
import { useLabels } from '../../../components/proposal/useLabels';
import AmountText from '../../../components/text/AmountText';
import AppText from '../../../components/text/AppText';
import { useFormatter } from '../../../contexts/FormatterContext';
import { isRecurringOnly } from '../../../domain/totals';
import { useExpiryLabel } from '../../../hooks/useExpiryLabel';
import { useToday } from '../../../hooks/useToday';
import { SPACING } from '../../../theme/metrics';

/** `date` is the calendar date that `dateLabel` names. Without `status` there is no status chip. */
export default function ProposalSummary({
  proposal,
  totals,
  status,
  dateLabel,
  date,
}) {
  const { t } = useTranslation();
  const labels = useLabels();
  const { formatDate } = useFormatter();
  const expiryLabel = useExpiryLabel(proposal, useToday());
  const { currency, validUntil } = proposal;
  const hasDeposit =
    totals.installmentAmounts.length > 1 && !isRecurringOnly(totals);

  const fields = [
    { label: dateLabel, value: formatDate(date) },
    validUntil && {
      label: expiryLabel ?? t('proposal.fields.validUntil'),
      value: formatDate(validUntil),
    },
    hasDeposit && {
      label: t('detail.deposit'),
      value: labels.formatAmount(totals.installmentAmounts[0], currency),
    },
  ].filter(Boolean);

  return (
    <SummaryCard style={styles.card}>
      <View style={styles.header}>
        <AppText
          variant="overline"
          color="onSummaryVariant"
          numberOfLines={1}
          style={styles.client}
        >
          {proposal.clientName.trim() || t('proposal.noClient')}
        </AppText>
        {Boolean(status) && <StatusChip status={status} />}
      </View>
      <AppText role="heading" variant="title" color="onSummary">
        {proposal.title.trim() || t('proposal.untitled')}
      </AppText>
      <AmountText variant="display" color="summaryFigure">
        {labels.formatTotal(totals, currency)}
      </AmountText>
      {labels.listRecurringNotes(proposal, totals).map(note => (
        <AppText key={note} variant="caption" color="onSummaryVariant">
          {note}
        </AppText>
      ))}
      <Divider color="summaryDivider" style={styles.divider} />
      <View style={styles.fields}>
        {fields.map(({ label, value }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}, ${value}`}
            style={styles.field}
          >
            <AppText variant="overline" color="onSummaryVariant">
              {label}
            </AppText>
            <AppText color="onSummary">{value}</AppText>
          </View>
        ))}
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  // The status chip moves above a client name that needs the full width.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  client: { maxWidth: '100%' },
  divider: { marginVertical: SPACING.sm },
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
  },
  field: { minWidth: '29%', maxWidth: '100%' },
});
