import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import AppText from '../text/AppText';
import AmountRow from './AmountRow';
import { useLabels } from './useLabels';

/** `totals` is the `calculateTotals` result for `proposal`. */
export default function TotalsSummary({ proposal, totals, hasLargeTotal }) {
  const { t } = useTranslation();
  const labels = useLabels();
  return (
    <View style={styles.rows}>
      {labels
        .listBreakdownRows(proposal, totals)
        .map(({ label, value }, index) => (
          <AmountRow key={index} label={label} value={value} />
        ))}
      <AmountRow
        isTotal
        label={t('labels.total')}
        value={labels.formatTotal(totals, proposal.currency)}
        valueVariant={hasLargeTotal ? 'title' : 'bodyStrong'}
      />
      {labels.listRecurringNotes(proposal, totals).map(note => (
        <AppText
          key={note}
          variant="caption"
          color="onSurfaceVariant"
          align="right"
        >
          {note}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.xxs },
});
