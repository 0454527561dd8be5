import { StyleSheet } from 'react-native';
import CardSegment from '../../../../components/layout/CardSegment';
import { SPACING } from '../../../../theme/metrics';
import CardHeading from './CardHeading';

/** The top of a card of line items. */
export default function HeadingSegment({ children, ...headingProps }) {
  return (
    <CardSegment isFirst style={styles.segment}>
      <CardHeading {...headingProps} />
      {children}
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  segment: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.md },
});
