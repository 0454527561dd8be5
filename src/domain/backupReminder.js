import { countDaysBetween, toCalendarDate } from './dates';

const REMINDER_DELAY_DAYS = 30;

/** True when no backup holds a change older than the delay. A dismissal restarts the delay. */
export function isBackupReminderDue(
  { firstChangeSinceBackupAt, backupReminderDismissedAt },
  today,
) {
  if (!firstChangeSinceBackupAt) return false;
  const startDate = toCalendarDate(
    backupReminderDismissedAt ?? firstChangeSinceBackupAt,
  );
  return countDaysBetween(startDate, today) > REMINDER_DELAY_DAYS;
}

/** Returns the settings changes for data that a backup from `createdAt` holds in full. */
export function getSettingsAfterBackup(createdAt) {
  return {
    lastBackupAt: createdAt,
    firstChangeSinceBackupAt: null,
    backupReminderDismissedAt: null,
  };
}
