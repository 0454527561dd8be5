import { StyleSheet } from 'react-native';
import AppText from '../../../components/text/AppText';
import { SPACING } from '../../../theme/metrics';

export default function Footnote({ children }) {
  return (
    <AppText variant="caption" color="onSurfaceVariant" style={styles.text}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { paddingHorizontal: SPACING.xs } });
