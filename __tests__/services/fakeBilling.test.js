import { createFakeBilling } from '../../dev/fakeBilling';
import { STORE_UNAVAILABLE_ERROR } from '../support/billingFixtures';

test.each(['getPackages', 'purchase', 'restore', 'getStatus'])(
  '%s rejects while the fake is unavailable',
  async callName => {
    const billing = createFakeBilling({ isPremium: true });
    billing.setUnavailable(true);

    const result = billing[callName]('monthly');

    await expect(result).rejects.toMatchObject(STORE_UNAVAILABLE_ERROR);
  },
);

test('setPremium simulates a lapsed subscription', async () => {
  const billing = createFakeBilling({ isPremium: true });

  billing.setPremium(false);

  expect(await billing.getStatus()).toEqual({ isPremium: false });
});

describe('a paused call', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('stays unsettled', async () => {
    const billing = createFakeBilling();
    const onSettled = jest.fn();
    billing.pauseCalls();

    billing.purchase('monthly').finally(onSettled);
    await jest.runAllTimersAsync();

    expect(onSettled).not.toHaveBeenCalled();
  });

  test('resolves after resumeCalls', async () => {
    const billing = createFakeBilling();
    billing.pauseCalls();
    const result = billing.purchase('monthly');

    billing.resumeCalls();

    expect(await result).toEqual({ isPremium: true });
  });
});
