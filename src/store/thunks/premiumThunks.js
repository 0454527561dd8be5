import { createThunk } from '../createThunk';
import { saveSettings } from '../slices/settingsSlice';

/**
 * Returns a thunk that caches and returns the result of
 * `requestStatus(billing, argument)`. A rejection leaves the cache as it is.
 */
function createBillingThunk(type, requestStatus) {
  return createThunk(type, async (argument, { dispatch, extra: services }) => {
    const status = await requestStatus(services.billing, argument);
    await dispatch(
      saveSettings({
        cachedIsPremium: status.isPremium,
        premiumCheckedAt: services.getCurrentDate().toISOString(),
      }),
    ).unwrap();
    return status;
  });
}

export const refreshPremiumStatus = createBillingThunk(
  'premium/refreshStatus',
  billing => billing.getStatus(),
);

/** Takes a package id and returns `{ isPremium, isPending }`. Neither is true after a cancellation. */
export const purchasePremium = createBillingThunk(
  'premium/purchase',
  (billing, packageId) => billing.purchase(packageId),
);

export const restorePremium = createBillingThunk('premium/restore', billing =>
  billing.restore(),
);
