import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS } from '../../theme/metrics';

/** One row's part of a card that spans the rows of a virtualized list. */
export default function CardSegment({ isFirst, isLast, style, children }) {
  const styles = useStyles();

  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        style,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  segment: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
