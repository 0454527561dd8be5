import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../../../components/feedback/Badge';
import Card from '../../../../components/layout/Card';
import Divider from '../../../../components/layout/Divider';
import SectionLabel from '../../../../components/layout/SectionLabel';
import LineItemSummary from '../../../../components/proposal/LineItemSummary';
import StructuredText from '../../../../components/proposal/StructuredText';
import { useLabels } from '../../../../components/proposal/useLabels';
import AppText from '../../../../components/text/AppText';
import { listLineTaxLabels } from '../../../../document/sections/pricing/lineLabels';
import { isRecurringOnly } from '../../../../domain/totals';
import { SPACING } from '../../../../theme/metrics';

/** One segment of the items card. `section` is given for the first line of a section. */
export default function LineItemRow({
  lineItem,
  section,
  isSelected,
  proposal,
  totals,
}) {
  const { t } = useTranslation();
  const labels = useLabels();
  const { currency } = proposal;
  const hasOwnTaxRate = Boolean(lineItem.taxRate ?? lineItem.secondTaxRate);
  return (
    <Card style={styles.segment}>
      <Divider />
      {section && (
        <SectionLabel
          title={section.title}
          value={
            !isRecurringOnly(totals) &&
            labels.formatAmount(totals.sectionSubtotals[section.id], currency)
          }
          style={styles.section}
        />
      )}
      <View style={styles.line}>
        {isSelected && (
          <Badge
            tone="success"
            label={t('document.selectedOption')}
            style={styles.badge}
          />
        )}
        <LineItemSummary
          lineItem={lineItem}
          currency={currency}
          isSelected={isSelected}
        />
        {hasOwnTaxRate && (
          <AppText variant="caption" color="onSurfaceVariant">
            {listLineTaxLabels(lineItem, { proposal, labels, t }).join(' + ')}
          </AppText>
        )}
        {Boolean(lineItem.details) && (
          <StructuredText isSecondary text={lineItem.details} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  segment: {
    paddingVertical: 0,
    borderTopWidth: 0,
    borderBottomWidth: 0,
    borderRadius: 0,
  },
  section: { paddingTop: SPACING.md, paddingHorizontal: 0 },
  line: { gap: SPACING.xs, paddingVertical: SPACING.md },
  badge: { alignSelf: 'flex-start' },
});
