import { useFocusEffect } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../../components/buttons/Button';
import Notice from '../../../components/feedback/Notice';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import { useRestorePremium } from '../../../hooks/useRestorePremium';
import { selectIsPremium } from '../../../store/slices/settingsSlice';
import { SPACING } from '../../../theme/metrics';
import PackageList from '../components/PackageList';
import PremiumBenefits from '../components/PremiumBenefits';
import PurchaseTerms from '../components/PurchaseTerms';
import { usePurchase } from '../hooks/usePurchase';

export default function PaywallScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isPremium = useSelector(selectIsPremium);
  const purchase = usePurchase();
  const [requestRestore, isRestoring] = useRestorePremium();

  // Premium can come from a purchase, a restore or a status refresh.
  // `useFreeLimit` resumes the blocked action once this screen has closed.
  useFocusEffect(
    useCallback(() => {
      if (isPremium) navigation.goBack();
    }, [isPremium, navigation]),
  );

  return (
    <Screen
      onClose={navigation.goBack}
      headerActions={
        <Button
          variant="text"
          label={t('premium.restore.action')}
          accessibilityHint={t('premium.restore.hint')}
          isLoading={isRestoring}
          isDisabled={purchase.isPurchasing}
          onPress={requestRestore}
        />
      }
    >
      <ScrollBody>
        <PremiumBenefits recordType={route.params?.recordType} />
        <PackageList
          packages={purchase.packages}
          selectedPackage={purchase.selectedPackage}
          isDisabled={purchase.isPurchasing}
          onSelect={purchase.selectPackage}
        />
        {/* A fixed footer would show Purchase before the prices on a small screen. */}
        <View style={styles.purchaseControls}>
          {purchase.isAwaitingApproval && (
            <Notice
              tone="warning"
              icon={Clock}
              message={t('premium.paywall.pending')}
            />
          )}
          <Button
            label={t('premium.paywall.purchase')}
            isLoading={purchase.isPurchasing}
            isDisabled={!purchase.packages || isRestoring}
            onPress={purchase.requestPurchase}
          />
          <PurchaseTerms selectedPackage={purchase.selectedPackage} />
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  purchaseControls: {
    marginTop: 'auto',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
  },
});
