import { STATUS } from '../../src/domain/status';
import { loadHistoryOverview } from '../../src/store/thunks/insightThunks';
import { createSentHistory } from '../support/historyFixtures';

const DECIDED_AT = '2027-01-05T12:00';

async function getOverview(entries) {
  const { runThunk } = await createSentHistory(entries);
  return runThunk(loadHistoryOverview('2027-01-09'));
}

test('a history of drafts has no figures', async () => {
  expect(await getOverview([{ status: STATUS.DRAFT }])).toEqual({
    awaiting: {
      displayTotals: [{ amount: 0, billingPeriod: null }],
      otherCurrencyCount: 0,
    },
    winRate: null,
    followUpCount: 0,
  });
});

test('the awaiting value counts only Sent proposals', async () => {
  const { awaiting } = await getOverview([
    { amount: 12000 },
    { amount: 3050 },
    { amount: 70000, status: STATUS.DRAFT },
    { amount: 80000, acceptedAt: DECIDED_AT },
  ]);

  expect(awaiting.displayTotals).toMatchObject([{ amount: 15050 }]);
});

test('the awaiting value is in the currency with the most Sent proposals', async () => {
  const { awaiting } = await getOverview([
    { amount: 100, currency: 'USD' },
    { amount: 200, currency: 'USD' },
    { amount: 900000, currency: 'EUR' },
    { amount: 800000, currency: 'GBP' },
  ]);

  expect(awaiting).toMatchObject({
    currency: 'USD',
    displayTotals: [{ amount: 300 }],
    otherCurrencyCount: 2,
  });
});

test('recurring-only amounts are summed per billing period', async () => {
  const { awaiting } = await getOverview([
    { amount: 9600, billingPeriod: 'year' },
    { amount: 14400, billingPeriod: 'month' },
    { amount: 600, billingPeriod: 'month' },
    { amount: 0 },
  ]);

  expect(awaiting.displayTotals).toEqual([
    { amount: 15000, billingPeriod: 'month' },
    { amount: 9600, billingPeriod: 'year' },
  ]);
});

test('the win rate is accepted of decided, in every currency', async () => {
  const { winRate } = await getOverview([
    { acceptedAt: DECIDED_AT },
    { declinedAt: DECIDED_AT },
    { declinedAt: DECIDED_AT, currency: 'EUR' },
    { status: STATUS.SENT },
  ]);

  expect(winRate).toBe(33);
});
