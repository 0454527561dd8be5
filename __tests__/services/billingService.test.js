import {
  STORE_UNAVAILABLE_ERROR,
  setUpAppStoreBilling,
  setUpPlayStoreBilling,
} from '../support/billingFixtures';

const STORES = [
  {
    storeName: 'App Store',
    setUpBilling: setUpAppStoreBilling,
    packageId: 'offerleaf.premium.monthly',
    nativeCalls: {
      list: 'getProducts',
      purchase: 'purchaseProduct',
      status: 'getCurrentEntitlements',
      finish: 'finishTransaction',
    },
  },
  {
    storeName: 'Google Play',
    setUpBilling: setUpPlayStoreBilling,
    packageId: 'monthly',
    nativeCalls: {
      list: 'getOffers',
      purchase: 'purchaseOffer',
      status: 'getPurchases',
      finish: 'acknowledgePurchase',
    },
  },
];

const ONE_HOUR_MS = 3_600_000;

function delayNativeCall(nativeModule, callName) {
  const originalCall = nativeModule[callName];
  jest.spyOn(nativeModule, callName).mockImplementation(async (...args) => {
    await new Promise(resolve => setTimeout(resolve, ONE_HOUR_MS));
    return originalCall(...args);
  });
}

function rejectNativeCallOnce(nativeModule, callName) {
  jest
    .spyOn(nativeModule, callName)
    .mockRejectedValueOnce(new Error('Service disconnected'));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(STORES)(
  '$storeName',
  ({ setUpBilling, packageId, nativeCalls }) => {
    test('keeps premium offline when the store has it cached', async () => {
      const { billing } = setUpBilling({ isPremium: true, isOffline: true });

      const status = await billing.getStatus();

      expect(status).toEqual({ isPremium: true });
    });

    test('does not open the payment dialog for a subscriber', async () => {
      const { billing, nativeModule } = setUpBilling({ isPremium: true });
      const nativePurchase = jest.spyOn(nativeModule, nativeCalls.purchase);

      await billing.purchase(packageId);

      expect(nativePurchase).not.toHaveBeenCalled();
    });

    test.each([
      ['getPackages', nativeCalls.list],
      ['purchase', nativeCalls.purchase],
      ['restore', nativeCalls.status],
      ['getStatus', nativeCalls.status],
    ])('%s rejects when %s fails', async (callName, nativeCallName) => {
      const { billing, nativeModule } = setUpBilling();
      rejectNativeCallOnce(nativeModule, nativeCallName);

      const result = billing[callName](packageId);

      await expect(result).rejects.toMatchObject({
        ...STORE_UNAVAILABLE_ERROR,
        message: `${callName} failed: Service disconnected`,
      });
    });

    test('reports the status after a failed purchase', async () => {
      const { billing, nativeModule } = setUpBilling();
      rejectNativeCallOnce(nativeModule, nativeCalls.purchase);
      await Promise.allSettled([billing.purchase(packageId)]);

      const status = await billing.getStatus();

      expect(status).toEqual({ isPremium: false });
    });

    describe('slow calls', () => {
      test.each([
        ['getPackages', nativeCalls.list],
        ['purchase', nativeCalls.list],
        ['restore', nativeCalls.status],
        ['getStatus', nativeCalls.status],
      ])('%s times out after 15 s in %s', async (callName, nativeCallName) => {
        const { billing, nativeModule } = setUpBilling();
        const onError = jest.fn();
        delayNativeCall(nativeModule, nativeCallName);

        billing[callName](packageId).catch(onError);
        await jest.advanceTimersByTimeAsync(15_000);

        expect(onError).toHaveBeenCalledWith(
          expect.objectContaining(STORE_UNAVAILABLE_ERROR),
        );
      });

      test('the payment dialog has no timeout', async () => {
        const { billing, nativeModule } = setUpBilling();
        delayNativeCall(nativeModule, nativeCalls.purchase);

        const result = billing.purchase(packageId);
        await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

        expect(await result).toEqual({ isPremium: true });
      });

      test('a status requested during a purchase includes it', async () => {
        const { billing, nativeModule } = setUpBilling();
        delayNativeCall(nativeModule, nativeCalls.purchase);
        billing.purchase(packageId);

        const status = billing.getStatus();
        await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

        expect(await status).toEqual({ isPremium: true });
      });

      test('a purchase succeeds when finishing it times out', async () => {
        const { billing, nativeModule } = setUpBilling();
        const onResult = jest.fn();
        delayNativeCall(nativeModule, nativeCalls.finish);

        billing.purchase(packageId).then(onResult);
        await jest.advanceTimersByTimeAsync(15_000);

        expect(onResult).toHaveBeenCalledWith({ isPremium: true });
      });
    });

    describe('finishing transactions', () => {
      test('finishes a new purchase', async () => {
        const { billing, nativeModule } = setUpBilling();

        await billing.purchase(packageId);

        expect(nativeModule.countUnfinishedPurchases()).toBe(0);
      });

      test('finishes a purchase completed while the app was closed', async () => {
        const { billing, nativeModule } = setUpBilling();
        nativeModule.addPurchase();

        await billing.getStatus();

        expect(nativeModule.countUnfinishedPurchases()).toBe(0);
      });

      test('finishes a purchase approved while the app is open', async () => {
        const { nativeModule } = setUpBilling();
        nativeModule.addPurchase();

        await nativeModule.emitEvent('onTransactionsUpdated');

        expect(nativeModule.countUnfinishedPurchases()).toBe(0);
      });

      test('retries a failed attempt at the next status check', async () => {
        const { billing, nativeModule } = setUpBilling();
        rejectNativeCallOnce(nativeModule, nativeCalls.finish);
        await billing.purchase(packageId);

        await billing.getStatus();

        expect(nativeModule.countUnfinishedPurchases()).toBe(0);
      });
    });
  },
);
