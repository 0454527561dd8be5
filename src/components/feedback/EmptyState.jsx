import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import IconTile from '../layout/IconTile';
import AppText from '../text/AppText';
import PaperIllustration from './PaperIllustration';

/** Shows the paper illustration unless `icon` is given. `children` are its buttons. */
export default function EmptyState({ icon, tone, title, message, children }) {
  return (
    <View style={styles.container}>
      {icon ? (
        <IconTile icon={icon} size="xl" tone={tone} />
      ) : (
        <PaperIllustration />
      )}
      <View style={styles.column}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="onSurfaceVariant" align="center">
            {message}
          </AppText>
        )}
      </View>
      {children && <View style={styles.column}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  column: { width: '100%', maxWidth: 320, gap: SPACING.sm },
});
