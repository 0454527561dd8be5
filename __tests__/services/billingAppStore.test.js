import {
  STORE_UNAVAILABLE_ERROR,
  setUpAppStoreBilling,
} from '../support/billingFixtures';

test('purchases the product of the chosen package', async () => {
  const { billing, nativeModule } = setUpAppStoreBilling();
  jest.spyOn(nativeModule, 'purchaseProduct');

  await billing.purchase('offerleaf.premium.yearly');

  expect(nativeModule.purchaseProduct).toHaveBeenCalledWith(
    'offerleaf.premium.yearly',
  );
});

test.each(['unverified', 'unknown'])(
  'rejects a purchase whose result is %s',
  async purchaseResult => {
    const { billing, nativeModule } = setUpAppStoreBilling();
    jest
      .spyOn(nativeModule, 'purchaseProduct')
      .mockResolvedValue(purchaseResult);

    const result = billing.purchase('offerleaf.premium.yearly');

    await expect(result).rejects.toMatchObject(STORE_UNAVAILABLE_ERROR);
  },
);

test('grants a verified purchase that the entitlements do not list yet', async () => {
  const { billing, nativeModule } = setUpAppStoreBilling();
  jest.spyOn(nativeModule, 'getCurrentEntitlements').mockResolvedValue([]);

  const result = await billing.purchase('offerleaf.premium.yearly');

  expect(result).toEqual({ isPremium: true });
});

test.each([
  ['an unverified transaction', { isVerified: false }],
  ['another product', { productId: 'offerleaf.tip' }],
])('does not grant premium for %s', async (_description, transaction) => {
  const { billing, nativeModule } = setUpAppStoreBilling();
  nativeModule.addPurchase(transaction);

  const status = await billing.getStatus();

  expect(status).toEqual({ isPremium: false });
});

test('leaves an unverified transaction unfinished', async () => {
  const { billing, nativeModule } = setUpAppStoreBilling();
  nativeModule.addPurchase({ isVerified: false });

  await billing.getStatus();

  expect(nativeModule.countUnfinishedPurchases()).toBe(1);
});

test('restores a purchase that appears only after a sync', async () => {
  const { billing, nativeModule } = setUpAppStoreBilling();
  jest
    .spyOn(nativeModule, 'syncTransactions')
    .mockImplementation(async () => nativeModule.addPurchase());

  const result = await billing.restore();

  expect(result).toEqual({ isPremium: true });
});

test('does not sync, which prompts for sign-in, to read the status', async () => {
  const { billing, nativeModule } = setUpAppStoreBilling();
  jest.spyOn(nativeModule, 'syncTransactions');

  await billing.getStatus();

  expect(nativeModule.syncTransactions).not.toHaveBeenCalled();
});
