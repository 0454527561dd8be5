import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import AppText from './AppText';

/** A list item with a hanging indent. */
export default function BulletText({ children, ...textProps }) {
  return (
    <View style={styles.row}>
      <AppText aria-hidden {...textProps}>
        •
      </AppText>
      <AppText style={styles.text} {...textProps}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
