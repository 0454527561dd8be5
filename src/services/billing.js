import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';
import { storeBillingModule } from '../../modules/store-billing';
import { createAppStoreAdapter } from './billingAppStore';
import { createPlayStoreAdapter } from './billingPlayStore';
import { createBillingService } from './billingService';

/** The `billing` service of this phone's app store. */
export function createStoreBilling() {
  return createBillingService({
    nativeModule: storeBillingModule,
    createAdapter:
      Platform.OS === 'ios' ? createAppStoreAdapter : createPlayStoreAdapter,
    getNetworkState: getNetworkStateAsync,
  });
}
