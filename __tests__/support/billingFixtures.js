import {
  createFakeAppStoreModule,
  createFakePlayStoreModule,
} from '../../dev/fakes/fakeStoreBillingModule';
import { createAppStoreAdapter } from '../../src/services/billingAppStore';
import { createPlayStoreAdapter } from '../../src/services/billingPlayStore';
import { createBillingService } from '../../src/services/billingService';

export const STORE_UNAVAILABLE_ERROR = {
  name: 'AppError',
  code: 'STORE_UNAVAILABLE',
};

export function setUpAppStoreBilling(options = {}) {
  return setUpBilling(
    createFakeAppStoreModule(options),
    createAppStoreAdapter,
    options,
  );
}

export function setUpPlayStoreBilling(options = {}) {
  return setUpBilling(
    createFakePlayStoreModule(options),
    createPlayStoreAdapter,
    options,
  );
}

function setUpBilling(
  nativeModule,
  createAdapter,
  { isPremium = false, isOffline = false },
) {
  if (isPremium) {
    nativeModule.addPurchase();
  }
  const billing = createBillingService({
    nativeModule,
    createAdapter,
    getNetworkState: async () => ({ isInternetReachable: !isOffline }),
  });
  return { billing, nativeModule };
}
