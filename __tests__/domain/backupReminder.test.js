import { isBackupReminderDue } from '../../src/domain/backupReminder';

const TODAY = '2027-01-31';
const toTimestamp = calendarDate =>
  calendarDate && new Date(`${calendarDate}T12:00`).toISOString();

test.each([
  ['no change since the backup', false, null, null],
  ['a change 30 days old', false, '2027-01-01', null],
  ['a change 31 days old', true, '2026-12-31', null],
  ['a dismissal 30 days old', false, '2026-06-01', '2027-01-01'],
  ['a dismissal 31 days old', true, '2026-06-01', '2026-12-31'],
])(
  'with %s, due is %s',
  (_description, expected, changeDate, dismissalDate) => {
    const settings = {
      firstChangeSinceBackupAt: toTimestamp(changeDate),
      backupReminderDismissedAt: toTimestamp(dismissalDate),
    };

    expect(isBackupReminderDue(settings, TODAY)).toBe(expected);
  },
);
