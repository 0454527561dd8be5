import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import LoadingState from '../../../components/feedback/LoadingState';
import Notice from '../../../components/feedback/Notice';
import { SPACING } from '../../../theme/metrics';
import PackageCard from './PackageCard';

export default function PackageList({
  packages,
  selectedPackage,
  isDisabled,
  onSelect,
}) {
  const { t } = useTranslation();
  if (!packages) return <LoadingState message={t('premium.paywall.loading')} />;
  if (packages.length === 0) {
    return <Notice tone="warning" message={t('premium.paywall.unavailable')} />;
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('premium.paywall.plans')}
      style={styles.list}
    >
      {packages.map(storePackage => (
        <PackageCard
          key={storePackage.id}
          storePackage={storePackage}
          isSelected={storePackage === selectedPackage}
          isDisabled={isDisabled}
          onPress={() => onSelect(storePackage)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
});
