import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { useIsNarrow } from '../layout/useIsNarrow';

/** Puts fields in equal columns, or stacks them at large text sizes. */
export default function FieldRow({ children }) {
  const isNarrow = useIsNarrow();
  return (
    <View style={[styles.fields, !isNarrow && styles.row]}>
      {Children.toArray(children).map(field => (
        <View key={field.key} style={!isNarrow && styles.column}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
