import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import CardSegment from '../../../../components/layout/CardSegment';
import Divider from '../../../../components/layout/Divider';
import SectionLabel from '../../../../components/layout/SectionLabel';
import LineItemSummary from '../../../../components/proposal/LineItemSummary';
import StructuredText from '../../../../components/proposal/StructuredText';
import { useLabels } from '../../../../components/proposal/useLabels';
import { isRecurringOnly } from '../../../../domain/totals';
import { SPACING } from '../../../../theme/metrics';

/** `section` is given for the first line of a section, and `isLast` for a line that ends its card. */
function LineItemSegment({
  lineItem,
  section,
  isSelected,
  isLast,
  proposal,
  totals,
}) {
  const labels = useLabels();
  const { currency } = proposal;
  return (
    <CardSegment isLast={isLast} style={styles.segment}>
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
        <LineItemSummary
          lineItem={lineItem}
          pricing={proposal}
          isSelected={isSelected}
          hasOptionNote={isSelected}
        />
        {Boolean(lineItem.details) && (
          <StructuredText isSecondary text={lineItem.details} />
        )}
      </View>
    </CardSegment>
  );
}

export default memo(LineItemSegment);

const styles = StyleSheet.create({
  segment: { paddingHorizontal: SPACING.lg },
  section: { paddingTop: SPACING.md, paddingHorizontal: 0 },
  line: { gap: SPACING.xs, paddingVertical: SPACING.md },
});
