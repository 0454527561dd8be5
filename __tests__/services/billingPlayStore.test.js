import {
  STORE_UNAVAILABLE_ERROR,
  setUpPlayStoreBilling,
} from '../support/billingFixtures';

const INACTIVE_PURCHASES = [
  ['pending', { purchaseState: 2 }],
  ['in an unspecified state', { purchaseState: 0 }],
  ['suspended', { isSuspended: true }],
];

test('purchases with the offer token of the chosen base plan', async () => {
  const { billing, nativeModule } = setUpPlayStoreBilling();
  jest.spyOn(nativeModule, 'purchaseOffer');

  await billing.purchase('monthly');

  expect(nativeModule.purchaseOffer).toHaveBeenCalledWith(
    'monthly-offer-token',
  );
});

test.each([
  ['a promotional offer', { basePlanId: 'monthly', offerId: 'sale' }, 'P1M'],
  ['a weekly base plan', { basePlanId: 'weekly', offerId: null }, 'P1W'],
])('does not list %s', async (_description, identifiers, billingPeriod) => {
  const { billing, nativeModule } = setUpPlayStoreBilling();
  const basePlans = await nativeModule.getOffers('offerleaf.premium');
  const pricingPhases = [{ formattedPrice: '£1.99', billingPeriod }];
  jest
    .spyOn(nativeModule, 'getOffers')
    .mockResolvedValue([{ ...identifiers, pricingPhases }, ...basePlans]);

  const packages = await billing.getPackages();

  expect(packages.map(({ localizedPrice }) => localizedPrice)).toEqual([
    '£4.99',
    '£39.99',
  ]);
});

test('rejects an empty product list', async () => {
  const { billing, nativeModule } = setUpPlayStoreBilling();
  jest.spyOn(nativeModule, 'getOffers').mockResolvedValue([]);

  const packages = billing.getPackages();

  await expect(packages).rejects.toMatchObject(STORE_UNAVAILABLE_ERROR);
});

test.each([
  ['OK without a purchase', 0],
  ['BILLING_UNAVAILABLE', 3],
  ['ITEM_ALREADY_OWNED without an entitlement', 7],
  ['NETWORK_ERROR', 12],
])('rejects a purchase that ends in %s', async (_description, responseCode) => {
  const { billing, nativeModule } = setUpPlayStoreBilling();
  jest
    .spyOn(nativeModule, 'purchaseOffer')
    .mockResolvedValue({ responseCode, debugMessage: '', purchases: [] });

  const result = billing.purchase('monthly');

  await expect(result).rejects.toMatchObject(STORE_UNAVAILABLE_ERROR);
});

test('queries the purchases again after ITEM_ALREADY_OWNED', async () => {
  const { billing, nativeModule } = setUpPlayStoreBilling();
  jest.spyOn(nativeModule, 'purchaseOffer').mockImplementation(async () => {
    nativeModule.addPurchase();
    return { responseCode: 7, debugMessage: '', purchases: [] };
  });

  const result = await billing.purchase('monthly');

  expect(result).toEqual({ isPremium: true });
});

test.each(INACTIVE_PURCHASES)(
  'does not grant premium for a purchase that is %s',
  async (_description, purchase) => {
    const { billing, nativeModule } = setUpPlayStoreBilling();
    nativeModule.addPurchase(purchase);

    const status = await billing.getStatus();

    expect(status).toEqual({ isPremium: false });
  },
);

test.each([
  ...INACTIVE_PURCHASES,
  ['already acknowledged', { isAcknowledged: true }],
])(
  'does not acknowledge a purchase that is %s',
  async (_description, purchase) => {
    const { billing, nativeModule } = setUpPlayStoreBilling();
    nativeModule.addPurchase(purchase);
    jest.spyOn(nativeModule, 'acknowledgePurchase');

    await billing.getStatus();

    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  },
);
