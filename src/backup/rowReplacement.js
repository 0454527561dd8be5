import {
  getSettings,
  updateSettings,
} from '../database/repositories/settingsRepository';
import * as tablesByName from '../database/tables';
import { getSettingsAfterBackup } from '../domain/backupReminder';
import { AppError, ERROR_CODES } from '../domain/errors';

const MERGED_TABLE_NAMES = ['issuedNumber', 'settings'];
const REPLACED_TABLES = Object.values(tablesByName).filter(
  ({ name }) => !MERGED_TABLE_NAMES.includes(name),
);

async function replaceSettings(
  transaction,
  { settings, createdAt, isRetained },
) {
  const { cachedIsPremium, premiumCheckedAt } = await getSettings(transaction);
  await updateSettings(transaction, {
    ...settings,
    // A retained file never left the device, so it does not count as a backup.
    ...(!isRetained && getSettingsAfterBackup(createdAt)),
    cachedIsPremium,
    premiumCheckedAt,
  });
}

/** The backup's own schema, which validation checked against, may lack a foreign key. */
async function assertForeignKeys(transaction) {
  const violation = await transaction.getFirstAsync(
    'PRAGMA main.foreign_key_check',
  );
  if (violation) {
    throw new AppError(
      ERROR_CODES.BACKUP_INVALID_DATA,
      `A row of table=${violation.table} has no parent in table=${violation.parent}`,
    );
  }
}

async function copyRows(transaction, backup, reportProgress) {
  await transaction.runAsync(
    'INSERT OR IGNORE INTO issuedNumber SELECT * FROM backup.issuedNumber',
  );
  for (const [index, { name }] of REPLACED_TABLES.entries()) {
    await reportProgress(index / REPLACED_TABLES.length);
    await transaction.runAsync(`DELETE FROM ${name}`);
    await transaction.runAsync(
      `INSERT INTO ${name} SELECT * FROM backup.${name}`,
    );
  }
  await replaceSettings(transaction, backup);
  await assertForeignKeys(transaction);
}

/**
 * Replaces the live rows with those of `backup` in one transaction, but keeps the
 * issued numbers and the premium status.
 */
export async function replaceRows(connection, backup, reportProgress) {
  await backup.database.attachTo(connection, 'backup');
  try {
    // Only with foreign keys off and `SELECT *` does SQLite copy records and
    // index entries without decoding them, which is several times as fast.
    await connection.execAsync('PRAGMA foreign_keys = OFF');
    await connection.withTransactionAsync(() =>
      copyRows(connection, backup, reportProgress),
    );
  } finally {
    // A checkpoint can fail on a full disk, which does not undo the commit.
    await Promise.allSettled([
      connection.execAsync(
        'PRAGMA foreign_keys = ON; DETACH backup; PRAGMA wal_checkpoint(TRUNCATE)',
      ),
    ]);
  }
}
