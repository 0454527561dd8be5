import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

// A calendar date is a 'YYYY-MM-DD' string in the device's time zone. It never
// passes through UTC. A timestamp is an ISO 8601 string in UTC.

/** Returns the local calendar date of a Date or a timestamp. */
export function toCalendarDate(dateOrTimestamp) {
  return formatISO(dateOrTimestamp, { representation: 'date' });
}

/** Returns the local start of `calendarDate` as a Date. */
export function parseCalendarDate(calendarDate) {
  return parseISO(calendarDate);
}

export function addCalendarDays(calendarDate, dayCount) {
  return toCalendarDate(addDays(parseCalendarDate(calendarDate), dayCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(
    parseCalendarDate(endDate),
    parseCalendarDate(startDate),
  );
}
