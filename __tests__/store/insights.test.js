/** @jest-environment ./__tests__/support/timeZoneEnvironment.js */
import { STATUS } from '../../src/domain/status';
import { loadInsights } from '../../src/store/thunks/insightThunks';
import { createSentHistory } from '../support/historyFixtures';
import { createLineItem, createTestStore } from '../support/storeFixtures';

const DEFAULT_REQUEST = { monthCount: 6, currency: null };

async function getInsights(entries, request) {
  const { runThunk } = await createSentHistory(entries);
  return runThunk(loadInsights({ ...DEFAULT_REQUEST, ...request }));
}

function listMonthAmounts({ months }) {
  return months.map(month => [
    month.startDate,
    month.wonAmount,
    month.lostAmount,
  ]);
}

beforeEach(() => globalThis.setTimeZone('Europe/London'));

describe('a small history', () => {
  const history = [
    {
      amount: 900000,
      sentAt: '2026-07-01T12:00',
      acceptedAt: '2026-07-31T12:00',
    },
    {
      amount: 120000,
      sentAt: '2026-07-28T12:00',
      acceptedAt: '2026-08-01T12:00',
    },
    {
      amount: 45000,
      sentAt: '2026-11-02T12:00',
      acceptedAt: '2026-11-12T12:00',
    },
    {
      amount: 30002,
      sentAt: '2026-11-27T12:00',
      acceptedAt: '2026-11-30T12:00',
    },
    {
      amount: 80000,
      sentAt: '2026-12-28T12:00',
      declinedAt: '2027-01-04T12:00',
    },
    { amount: 70000, currency: 'EUR', acceptedAt: '2026-12-10T12:00' },
    { amount: 55000, sentAt: '2026-12-15T12:00' },
  ];

  test('sums won and lost value in the month of the decision', async () => {
    expect(listMonthAmounts(await getInsights(history))).toEqual([
      ['2026-08-01', 120000, 0],
      ['2026-09-01', 0, 0],
      ['2026-10-01', 0, 0],
      ['2026-11-01', 75002, 0],
      ['2026-12-01', 0, 0],
      ['2027-01-01', 0, 80000],
    ]);
  });

  test.each([
    [
      { monthCount: 6 },
      {
        wonAmount: 195002,
        winRate: 75,
        averageWonAmount: 65001,
        averageDecisionDays: 6,
      },
    ],
    [
      { monthCount: 12 },
      {
        wonAmount: 1095002,
        winRate: 80,
        averageWonAmount: 273751,
        averageDecisionDays: 11,
      },
    ],
    [
      { currency: 'EUR' },
      {
        wonAmount: 70000,
        winRate: 100,
        averageWonAmount: 70000,
        averageDecisionDays: 0,
      },
    ],
  ])('%j gives %j', async (request, expectedFigures) => {
    expect(await getInsights(history, request)).toMatchObject(expectedFigures);
  });

  test.each([null, 'JPY'])(
    'currency %j selects the one with the most decisions',
    async currency => {
      expect(await getInsights(history, { currency })).toMatchObject({
        currency: 'GBP',
        currencies: ['GBP', 'EUR'],
      });
    },
  );
});

test.each([
  ['America/Los_Angeles', '2027-01-01T07:59:59.999Z', '2026-12-01'],
  ['America/Los_Angeles', '2027-01-01T08:00:00.000Z', '2027-01-01'],
  ['America/Los_Angeles', '2026-09-01T06:59:59.999Z', '2026-08-01'],
  ['America/Los_Angeles', '2026-09-01T07:00:00.000Z', '2026-09-01'],
  ['Pacific/Auckland', '2026-12-31T10:59:59.999Z', '2026-12-01'],
  ['Pacific/Auckland', '2026-12-31T11:00:00.000Z', '2027-01-01'],
  ['Pacific/Auckland', '2026-08-31T11:59:59.999Z', '2026-08-01'],
  ['Pacific/Auckland', '2026-07-31T12:00:00.000Z', '2026-08-01'],
])(
  'in %s, a decision at %s falls in the month of %s',
  async (timeZone, acceptedAt, expectedStartDate) => {
    globalThis.setTimeZone(timeZone);

    const { months } = await getInsights([{ acceptedAt }]);

    expect(months.filter(month => month.wonCount > 0)).toMatchObject([
      { startDate: expectedStartDate, wonAmount: 10000 },
    ]);
  },
);

test('all time runs from the first decision to the last', async () => {
  const { months } = await getInsights(
    [{ acceptedAt: '2025-03-31T12:00' }, { declinedAt: '2026-05-31T12:00' }],
    { monthCount: null },
  );

  expect(months[0].startDate).toBe('2025-03-01');
  expect(months.at(-1).startDate).toBe('2026-05-01');
});

test('all time has at least six months', async () => {
  const { months } = await getInsights([{ acceptedAt: '2027-01-02T12:00' }], {
    monthCount: null,
  });

  expect(months).toHaveLength(6);
});

test('there are no insights without a decision', async () => {
  expect(await getInsights([{ sentAt: '2027-01-02T12:00' }])).toBeNull();
});

test('a period without a decision has no rate and no averages', async () => {
  expect(await getInsights([{ acceptedAt: '2026-01-02T12:00' }])).toMatchObject(
    {
      wonAmount: 0,
      winRate: null,
      averageWonAmount: null,
      averageDecisionDays: null,
    },
  );
});

test('a recurring-only win counts in the win rate, and apart from the one-time value', async () => {
  const decidedAt = '2027-01-02T12:00';

  const insights = await getInsights([
    { amount: 50000, acceptedAt: decidedAt },
    { amount: 14400, billingPeriod: 'month', acceptedAt: decidedAt },
    { amount: 9900, billingPeriod: 'month', declinedAt: decidedAt },
  ]);

  expect(insights).toMatchObject({
    winRate: 67,
    wonAmount: 50000,
    averageWonAmount: 50000,
    recurringOnly: {
      proposalCount: 1,
      displayTotals: [{ amount: 14400, billingPeriod: 'month' }],
    },
  });
});

test('the won value includes the options that the client chose', async () => {
  const { addProposal, markProposal, runThunk } = await createTestStore();
  const option = createLineItem({ unitPrice: 2500, isOptional: true });
  const { id } = await addProposal({
    status: STATUS.SENT,
    lineItems: [createLineItem(), option],
  });
  await markProposal(id, STATUS.ACCEPTED, { selectedLineItemIds: [option.id] });

  const { wonAmount } = await runThunk(loadInsights(DEFAULT_REQUEST));

  expect(wonAmount).toBe(12500);
});
