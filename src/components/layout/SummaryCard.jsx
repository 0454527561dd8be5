import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS } from '../../theme/metrics';
import Card from './Card';

/** Its content uses the roles onSummary, onSummaryVariant, summaryFigure and summaryDivider. */
export default function SummaryCard({ style, ...cardProps }) {
  const styles = useStyles();
  return <Card style={[styles.card, style]} {...cardProps} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    borderColor: colors.summary,
    borderRadius: RADIUS.summaryCard,
    backgroundColor: colors.summary,
  },
}));
