import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';

/** The last button takes the spare width. Buttons that do not fit side by side stack at full width. */
export default function ButtonRow({ children }) {
  const buttons = Children.toArray(children);
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <View
          key={button.key}
          style={[styles.cell, index === buttons.length - 1 && styles.lastCell]}
        >
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
  },
  cell: { maxWidth: '100%', flexGrow: 1 },
  lastCell: { flexGrow: 100 },
});
