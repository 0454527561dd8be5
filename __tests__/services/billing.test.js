import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';
import {
  createFakeAppStoreModule,
  createFakePlayStoreModule,
} from '../../dev/fakes/fakeStoreBillingModule';
import { createStoreBilling } from '../../src/services/billing';
import { STORE_UNAVAILABLE_ERROR } from '../support/billingFixtures';

let mockNativeModule;

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('../../modules/store-billing', () => ({
  get storeBillingModule() {
    return mockNativeModule;
  },
}));

beforeEach(() => {
  mockNativeModule =
    Platform.OS === 'ios'
      ? createFakeAppStoreModule()
      : createFakePlayStoreModule();
});

test('lists the packages of the platform’s store', async () => {
  const packages = await createStoreBilling().getPackages();

  expect(packages[0]).toMatchObject(
    Platform.select({
      ios: { id: 'offerleaf.premium.monthly', title: 'Premium Monthly' },
      android: { id: 'monthly', title: 'Premium' },
    }),
  );
});

test('links to the subscription page of the platform’s store', () => {
  const { managementUrl } = createStoreBilling();

  expect(managementUrl).toBe(
    Platform.select({
      ios: 'https://apps.apple.com/account/subscriptions',
      android: 'https://play.google.com/store/account/subscriptions',
    }),
  );
});

test('treats a network without internet access as offline', async () => {
  getNetworkStateAsync.mockResolvedValue({
    isConnected: true,
    isInternetReachable: false,
  });

  const status = createStoreBilling().getStatus();

  await expect(status).rejects.toThrow(
    'getStatus failed: isInternetReachable=false',
  );
});

test.each(['getPackages', 'purchase', 'restore', 'getStatus'])(
  '%s rejects when the native module is missing',
  async callName => {
    mockNativeModule = null;

    const result = createStoreBilling()[callName]('monthly');

    await expect(result).rejects.toMatchObject({
      ...STORE_UNAVAILABLE_ERROR,
      message: `${callName} failed: the native module StoreBilling is not linked`,
    });
  },
);
