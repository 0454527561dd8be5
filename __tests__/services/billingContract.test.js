import { createFakeBilling } from '../../dev/fakeBilling';
import {
  STORE_UNAVAILABLE_ERROR,
  setUpAppStoreBilling,
  setUpPlayStoreBilling,
} from '../support/billingFixtures';

function setUpFakeBilling({
  isPremium = false,
  isOffline = false,
  purchaseOutcome = 'purchased',
} = {}) {
  const billing = createFakeBilling({ isPremium });
  billing.setUnavailable(isOffline);
  billing.setPurchaseOutcome(purchaseOutcome);
  return { billing };
}

describe.each([
  ['the fake', setUpFakeBilling, 'monthly', 'yearly'],
  [
    'the App Store',
    setUpAppStoreBilling,
    'offerleaf.premium.monthly',
    'offerleaf.premium.yearly',
  ],
  ['Google Play', setUpPlayStoreBilling, 'monthly', 'yearly'],
])('billing contract of %s', (_name, setUpBilling, monthlyId, yearlyId) => {
  test('lists the monthly package, then the yearly one', async () => {
    const { billing } = setUpBilling();

    const packages = await billing.getPackages();

    expect(packages).toEqual([
      {
        id: monthlyId,
        title: expect.any(String),
        localizedPrice: '£4.99',
        period: 'month',
      },
      {
        id: yearlyId,
        title: expect.any(String),
        localizedPrice: '£39.99',
        period: 'year',
      },
    ]);
  });

  test('has an HTTPS subscription management URL', () => {
    const { billing } = setUpBilling();

    expect(billing.managementUrl).toMatch(/^https:\/\/.+\/subscriptions$/);
  });

  test.each([
    ['getStatus', false],
    ['getStatus', true],
    ['restore', false],
    ['restore', true],
  ])('%s reports isPremium=%s', async (callName, isPremium) => {
    const { billing } = setUpBilling({ isPremium });

    const status = await billing[callName]();

    expect(status).toEqual({ isPremium });
  });

  test.each([
    ['purchased', { isPremium: true }],
    ['cancelled', { isPremium: false }],
    ['pending', { isPremium: false, isPending: true }],
  ])(
    'a purchase that ends as %s resolves %j',
    async (purchaseOutcome, expected) => {
      const { billing } = setUpBilling({ purchaseOutcome });

      const result = await billing.purchase(yearlyId);

      expect(result).toEqual(expected);
    },
  );

  test.each([
    ['purchased', true],
    ['cancelled', false],
    ['pending', false],
  ])(
    'a purchase that ends as %s leaves isPremium=%s',
    async (purchaseOutcome, isPremium) => {
      const { billing } = setUpBilling({ purchaseOutcome });
      await billing.purchase(monthlyId);

      const status = await billing.getStatus();

      expect(status).toEqual({ isPremium });
    },
  );

  test.each(['cancelled', 'pending'])(
    'a %s purchase keeps an existing entitlement',
    async purchaseOutcome => {
      const { billing } = setUpBilling({ isPremium: true, purchaseOutcome });

      const result = await billing.purchase(yearlyId);

      expect(result).toEqual({ isPremium: true });
    },
  );

  test('rejects the purchase of an unknown package', async () => {
    const { billing } = setUpBilling();

    const result = billing.purchase('lifetime');

    await expect(result).rejects.toMatchObject(STORE_UNAVAILABLE_ERROR);
  });

  test.each(['purchase', 'restore', 'getStatus'])(
    '%s rejects for a free user who is offline',
    async callName => {
      const { billing } = setUpBilling({ isOffline: true });

      const result = billing[callName](monthlyId);

      await expect(result).rejects.toMatchObject(STORE_UNAVAILABLE_ERROR);
    },
  );
});
