import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { toCalendarDate } from './dates';

/** In calendar months, the current one included. null is all time. */
export const PERIOD_MONTH_COUNTS = [6, 12, null];

/** Returns the length of the all-time period, which is never less than the shortest period. */
export function countAllTimeMonths({ firstDecidedAt, lastDecidedAt }) {
  const monthCount =
    differenceInCalendarMonths(lastDecidedAt, firstDecidedAt) + 1;
  return Math.max(monthCount, PERIOD_MONTH_COUNTS[0]);
}

/**
 * Returns the local calendar months that end with the one of `timestamp`, oldest
 * first. `startAt` is an inclusive timestamp and `endAt` an exclusive one.
 */
export function listMonthRanges(monthCount, timestamp) {
  const getMonthStart = offset => startOfMonth(addMonths(timestamp, offset));
  return Array.from({ length: monthCount }, (_, index) => {
    const offset = index + 1 - monthCount;
    return {
      startDate: toCalendarDate(getMonthStart(offset)),
      startAt: getMonthStart(offset).toISOString(),
      endAt: getMonthStart(offset + 1).toISOString(),
    };
  });
}

/** Returns `sum` / `count` rounded half-up, or null when `count` is 0. */
export function calculateAverage(sum, count) {
  return count === 0 ? null : Math.round(sum / count);
}

/** Returns accepted of decided as a whole percentage, or null when nothing is decided. */
export function calculateWinRate(wonCount, lostCount) {
  return calculateAverage(100 * wonCount, wonCount + lostCount);
}
