import { StyleSheet } from 'react-native';
import CardSegment from '../../../../components/layout/CardSegment';
import Divider from '../../../../components/layout/Divider';
import TotalsSummary from '../../../../components/proposal/TotalsSummary';
import AppText from '../../../../components/text/AppText';
import { SPACING } from '../../../../theme/metrics';

/** The bottom of the items card. `children` precede the totals. */
export default function TotalsSegment({ proposal, totals, children }) {
  return (
    <CardSegment isLast style={styles.segment}>
      <Divider />
      {children}
      <TotalsSummary proposal={proposal} totals={totals} />
      {Boolean(proposal.taxNote) && (
        <AppText variant="caption" color="onSurfaceVariant">
          {proposal.taxNote}
        </AppText>
      )}
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  segment: { gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
});
