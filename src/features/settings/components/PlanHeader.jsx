import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/buttons/Button';
import IconTile from '../../../components/layout/IconTile';
import AppText from '../../../components/text/AppText';
import { useServices } from '../../../contexts/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useRestorePremium } from '../../../hooks/useRestorePremium';
import { SPACING } from '../../../theme/metrics';

export default function PlanHeader({ isPremium }) {
  const { t } = useTranslation();
  const { billing, linking } = useServices();
  const [requestRestore, isRestoring] = useRestorePremium();
  const [openManagementPage] = useAsyncAction(
    () => linking.openUrl(billing.managementUrl),
    t('settings.plan.manageFailed'),
  );

  return (
    <View style={styles.header}>
      <View style={styles.status}>
        <IconTile icon={Crown} size="md" tone="premium" />
        <View style={styles.texts}>
          <AppText variant="heading" color="onSummary">
            {isPremium ? t('settings.plan.premium') : t('settings.plan.free')}
          </AppText>
          {isPremium && (
            <AppText variant="caption" color="onSummaryVariant">
              {t('settings.plan.active')}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.buttons}>
        {isPremium && (
          <Button
            variant="text"
            color="summaryFigure"
            label={t('settings.plan.manage')}
            onPress={openManagementPage}
          />
        )}
        <Button
          variant="text"
          color="summaryFigure"
          label={t('settings.plan.restore')}
          accessibilityHint={t('premium.restore.hint')}
          isLoading={isRestoring}
          onPress={requestRestore}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  status: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flexShrink: 1 },
  // The margin cancels the text buttons' padding, so that their labels align with the card's content.
  buttons: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    margin: -SPACING.sm,
  },
});
