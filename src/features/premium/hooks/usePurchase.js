import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { showSuccessToast } from '../../../components/feedback/toasts';
import { useServices } from '../../../contexts/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { purchasePremium } from '../../../store/thunks/premiumThunks';

/** In display order. The first period that the store offers is preselected. */
const PERIODS = ['year', 'month'];

async function loadPackages(billing) {
  const packages = await billing.getPackages();
  return PERIODS.flatMap(period =>
    packages.filter(storePackage => storePackage.period === period),
  );
}

/** `packages` is null while it loads, and empty if the store is unavailable. */
export function usePurchase() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { billing, haptics } = useServices();
  const [packages, setPackages] = useState(null);
  const [chosenPackage, selectPackage] = useState(null);
  const [isAwaitingApproval, setIsAwaitingApproval] = useState(false);
  const selectedPackage = chosenPackage ?? packages?.[0];

  useEffect(() => {
    loadPackages(billing).then(setPackages, () => setPackages([]));
  }, [billing]);

  const [requestPurchase, isPurchasing] = useAsyncAction(async () => {
    if (!selectedPackage) {
      // The user has not seen a price yet, so this attempt only loads the packages.
      setPackages(await loadPackages(billing));
      return;
    }
    const { isPremium, isPending } = await dispatch(
      purchasePremium(selectedPackage.id),
    ).unwrap();
    if (isPending) setIsAwaitingApproval(true);
    if (isPremium) {
      haptics.notifySuccess();
      showSuccessToast(t('premium.paywall.purchased'));
    }
  });

  return {
    packages,
    selectedPackage,
    selectPackage,
    requestPurchase,
    isPurchasing,
    isAwaitingApproval,
  };
}
