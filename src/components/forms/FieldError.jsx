import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { useAnnouncement } from '../feedback/useAnnouncement';
import AppText from '../text/AppText';
import Icon from '../text/Icon';

export default function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon icon={CircleAlert} size="sm" color="error" />
      <AppText
        role="alert"
        variant="caption"
        color="error"
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  message: { flex: 1, marginTop: -1 },
});
