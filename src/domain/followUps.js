import { addCalendarDays, countDaysBetween, parseCalendarDate } from './dates';
import { STATUS } from './status';

const EXPIRY_WARNING_DAYS = 3;
const NO_REPLY_DAYS = 7;

/**
 * Returns `{ remainingDayCount }` for a Sent proposal that expires soon or has
 * expired, and otherwise null. The count is 0 on the last valid day.
 */
export function getExpiryWarning({ status, validUntil }, today) {
  if (status !== STATUS.SENT || !validUntil) return null;
  const remainingDayCount = countDaysBetween(today, validUntil);
  return remainingDayCount <= EXPIRY_WARNING_DAYS
    ? { remainingDayCount }
    : null;
}

/** A Sent proposal needs a follow-up when `validUntil` <= `maxValidUntil` or `sentAt` < `sentBefore`. */
export function getFollowUpThresholds(today) {
  const firstRecentDate = addCalendarDays(today, 1 - NO_REPLY_DAYS);
  return {
    maxValidUntil: addCalendarDays(today, EXPIRY_WARNING_DAYS),
    sentBefore: parseCalendarDate(firstRecentDate).toISOString(),
  };
}
