import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import AppText from '../text/AppText';

export default function LoadingState({ message }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={message ?? t('common.loading')}
      style={styles.container}
    >
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      {Boolean(message) && (
        <AppText color="onSurfaceVariant" align="center">
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
});
