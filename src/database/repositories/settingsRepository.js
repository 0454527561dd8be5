import { settingsTable } from '../tables';

const SETTINGS_ROW_ID = 1;

export function getSettings(transaction) {
  return settingsTable.getRecord(transaction, SETTINGS_ROW_ID);
}

export async function updateSettings(transaction, changes) {
  await settingsTable.updateRecord(transaction, SETTINGS_ROW_ID, changes);
  return getSettings(transaction);
}

/** Records when the data first differed from the last backup, for the backup reminder. */
export async function recordDataChange(transaction, timestamp) {
  await transaction.runAsync(
    'UPDATE settings SET firstChangeSinceBackupAt = ? WHERE firstChangeSinceBackupAt IS NULL',
    [timestamp],
  );
}
