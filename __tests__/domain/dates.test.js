/** @jest-environment ./__tests__/support/timeZoneEnvironment.js */
import { formatCalendarDate } from '../../src/domain/dateFormats';
import {
  addCalendarDays,
  countDaysBetween,
  parseCalendarDate,
  toCalendarDate,
} from '../../src/domain/dates';

describe.each([
  ['America/Los_Angeles', '2027-04-01T01:00:00.000Z'],
  ['Pacific/Auckland', '2027-03-30T20:00:00.000Z'],
])('in %s', (timeZone, timestamp) => {
  beforeAll(() => globalThis.setTimeZone(timeZone));

  test(`${timestamp} falls on 31 March`, () => {
    expect(toCalendarDate(timestamp)).toBe('2027-03-31');
  });

  test('a calendar date survives a round trip through Date', () => {
    expect(toCalendarDate(parseCalendarDate('2027-03-31'))).toBe('2027-03-31');
  });

  test('a calendar date is formatted as the same day', () => {
    expect(formatCalendarDate('2027-03-31', 'PP', 'en-GB')).toBe('31 Mar 2027');
  });

  test('adding days ignores a daylight saving change', () => {
    expect(addCalendarDays('2027-03-10', 30)).toBe('2027-04-09');
  });

  test('counting days ignores a daylight saving change', () => {
    expect(countDaysBetween('2027-03-10', '2027-04-09')).toBe(30);
  });
});
