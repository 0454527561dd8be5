import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import Chip from './Chip';

/**
 * One choice among `options`, each `{ value, label, count }`. The chips wrap, or
 * with `isScrollable` scroll sideways through the screen gutter.
 */
export default function ChipGroup({
  label,
  options,
  value,
  onChange,
  isScrollable,
  isCompact,
}) {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.row,
        isCompact && styles.compact,
        isScrollable ? styles.gutter : styles.wrapping,
      ]}
    >
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          count={option.count}
          isCompact={isCompact}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!isScrollable) return chips;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: SPACING.sm },
  compact: { columnGap: SPACING.xs },
  wrapping: { flexWrap: 'wrap' },
  gutter: { paddingHorizontal: SPACING.lg },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
});
