import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import AppText from './AppText';
import Icon from './Icon';

/** A muted remark under a card or a list, with an optional `icon`. */
export default function Footnote({ icon, children }) {
  return (
    <View style={styles.row}>
      {icon && <Icon icon={icon} size="sm" color="onSurfaceVariant" />}
      <AppText variant="caption" color="onSurfaceVariant" style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  text: { flexShrink: 1, marginTop: -1 },
});
