import {
  calculateAverage,
  calculateWinRate,
  countAllTimeMonths,
  listMonthRanges,
} from '../../domain/insights';
import { sumBy } from '../../domain/objects';
import { STATUS } from '../../domain/status';
import { proposalTable } from '../tables';
import { countFollowUps } from './followUpRepository';

// A proposal's value is its one-time `total`. One with only recurring prices has
// no known duration, so its amounts are summed per billing period and kept apart.
// Sums use SQLite's total(), which cannot overflow as sum() can.

/** Returns the count and the `displayTotals` of the recurring-only proposals that satisfy `condition`. */
async function sumRecurringOnly(transaction, condition, parameters) {
  // `total = 0` is answered by the index, so the JSON of other rows is never read.
  const clause = `WHERE ${condition} AND total = 0 AND displayTotals ->> '$[0].billingPeriod' IS NOT NULL`;
  return {
    proposalCount: await proposalTable.countRecords(transaction, {
      clause,
      parameters,
    }),
    displayTotals: await transaction.getAllAsync(
      `SELECT value ->> 'billingPeriod' AS billingPeriod, total(value ->> 'amount') AS amount
       FROM proposal, json_each(displayTotals) ${clause}
       GROUP BY billingPeriod ORDER BY billingPeriod`,
      parameters,
    ),
  };
}

/** Returns the Sent proposals' value in the currency that most of them use. Without any, it is a zero with no `currency`. */
async function getAwaitingValue(transaction) {
  const [mainGroup, ...otherGroups] = await transaction.getAllAsync(
    `SELECT currency, total(total) AS amount FROM proposal WHERE status = 'Sent'
     GROUP BY currency ORDER BY count(*) DESC, max(sentAt) DESC, currency`,
    [],
  );
  const oneTimeTotal = { amount: mainGroup?.amount ?? 0, billingPeriod: null };
  if (!mainGroup)
    return { displayTotals: [oneTimeTotal], otherCurrencyCount: 0 };

  const { displayTotals: recurringTotals } = await sumRecurringOnly(
    transaction,
    "status = 'Sent' AND currency = ?",
    [mainGroup.currency],
  );
  const isRecurringOnly = mainGroup.amount === 0 && recurringTotals.length > 0;
  return {
    currency: mainGroup.currency,
    displayTotals: isRecurringOnly
      ? recurringTotals
      : [oneTimeTotal, ...recurringTotals],
    otherCurrencyCount: otherGroups.length,
  };
}

function countProposalsWithStatus(transaction, status) {
  return proposalTable.countRecords(transaction, {
    clause: 'WHERE status = ?',
    parameters: [status],
  });
}

/** Returns the figures of the summary card on the history screen. */
export async function getHistoryOverview(transaction, today) {
  return {
    awaiting: await getAwaitingValue(transaction),
    winRate: calculateWinRate(
      await countProposalsWithStatus(transaction, STATUS.ACCEPTED),
      await countProposalsWithStatus(transaction, STATUS.DECLINED),
    ),
    followUpCount: await countFollowUps(transaction, today),
  };
}

/** Returns one row per currency, the one with the most decisions first. */
function listDecidedCurrencies(transaction) {
  return transaction.getAllAsync(
    `SELECT currency, min(decidedAt) AS firstDecidedAt, max(decidedAt) AS lastDecidedAt
     FROM proposal WHERE status IN ('Accepted', 'Declined')
     GROUP BY currency ORDER BY count(*) DESC, currency`,
    [],
  );
}

/** The month boundaries come from JavaScript, so they follow the same time zone as every date shown. */
function sumDecisionsByMonth(transaction, currency, monthRanges) {
  return transaction.getAllAsync(
    `SELECT month.value ->> 'startDate' AS startDate,
       count(*) FILTER (WHERE status = 'Accepted') AS wonCount,
       count(*) FILTER (WHERE status = 'Declined') AS lostCount,
       total(total) FILTER (WHERE status = 'Accepted') AS wonAmount,
       total(total) FILTER (WHERE status = 'Declined') AS lostAmount,
       total(max(unixepoch(decidedAt) - unixepoch(sentAt), 0)) / 86400 AS decisionDays
     FROM json_each(?) AS month
     LEFT JOIN proposal ON status IN ('Accepted', 'Declined') AND currency = ?
       AND decidedAt >= month.value ->> 'startAt' AND decidedAt < month.value ->> 'endAt'
     GROUP BY month.key ORDER BY month.key`,
    [JSON.stringify(monthRanges), currency],
  );
}

async function getPeriodFigures(transaction, currency, monthRanges) {
  const months = await sumDecisionsByMonth(transaction, currency, monthRanges);
  const recurringOnly = await sumRecurringOnly(
    transaction,
    "status = 'Accepted' AND currency = ? AND decidedAt >= ? AND decidedAt < ?",
    [currency, monthRanges[0].startAt, monthRanges.at(-1).endAt],
  );
  const sumMonths = field => sumBy(months, month => month[field]);
  const wonCount = sumMonths('wonCount');
  const lostCount = sumMonths('lostCount');
  const wonAmount = sumMonths('wonAmount');
  const decidedCount = wonCount + lostCount;
  return {
    months,
    decidedCount,
    wonAmount,
    recurringOnly,
    winRate: calculateWinRate(wonCount, lostCount),
    averageWonAmount: calculateAverage(
      wonAmount,
      wonCount - recurringOnly.proposalCount,
    ),
    averageDecisionDays: calculateAverage(
      sumMonths('decisionDays'),
      decidedCount,
    ),
  };
}

/**
 * Returns the figures of the proposals decided in the last `monthCount` months
 * (null: all time) in `currency` (null: the most used), or null when no proposal is decided.
 */
export async function getInsights(transaction, request, { timestamp }) {
  const currencyRows = await listDecidedCurrencies(transaction);
  if (currencyRows.length === 0) return null;

  const currencyRow =
    currencyRows.find(row => row.currency === request.currency) ??
    currencyRows[0];
  const { currency, lastDecidedAt } = currencyRow;
  const monthRanges = request.monthCount
    ? listMonthRanges(request.monthCount, timestamp)
    : listMonthRanges(countAllTimeMonths(currencyRow), lastDecidedAt);
  return {
    currency,
    currencies: currencyRows.map(row => row.currency),
    ...(await getPeriodFigures(transaction, currency, monthRanges)),
  };
}
