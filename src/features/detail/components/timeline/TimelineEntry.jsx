import { StyleSheet, View } from 'react-native';
import Divider from '../../../../components/layout/Divider';
import IconTile from '../../../../components/layout/IconTile';
import ListRow from '../../../../components/layout/ListRow';
import { SPACING } from '../../../../theme/metrics';

/** A ListRow with `children` under it, beside an icon that a line joins to the next row's. */
export default function TimelineEntry({
  icon,
  tone,
  isLast,
  children,
  ...rowProps
}) {
  return (
    <View style={styles.row}>
      <View>
        <IconTile icon={icon} tone={tone} />
        {!isLast && <Divider isVertical style={styles.connector} />}
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>
        <ListRow style={styles.listRow} {...rowProps} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  connector: { flex: 1, alignSelf: 'center', marginVertical: SPACING.xs },
  // The negative margin centers the first two lines of text on the icon.
  content: { flex: 1, marginTop: -SPACING.sm },
  spaced: { paddingBottom: SPACING.md },
  listRow: { paddingVertical: SPACING.xs },
});
