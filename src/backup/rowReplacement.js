import {
  getSettings,
  updateSettings,
} from '../database/repositories/settingsRepository';
import {
  decisionTable,
  issuedNumberTable,
  lineItemTable,
  profileTable,
  proposalTable,
  revisionTable,
  savedClientTable,
  savedLineItemTable,
  templateTable,
} from '../database/tables';
import { getSettingsAfterBackup } from '../domain/backupReminder';
import { forEachRowBatch } from './rowBatches';

/** The tables whose rows a restore replaces, each after those that it refers to. */
const REPLACED_TABLES = [
  profileTable,
  proposalTable,
  lineItemTable,
  revisionTable,
  decisionTable,
  savedClientTable,
  savedLineItemTable,
  templateTable,
];

/**
 * The batch crosses between the connections as one JSON string, which SQLite
 * builds and parses off the JavaScript thread.
 */
async function copyRowBatch(
  source,
  transaction,
  { table, clause, parameters },
) {
  const { name, columnNames } = table;
  const { rowsJson } = await source.getFirstAsync(
    `SELECT json_group_array(json_array(${columnNames})) AS rowsJson
     FROM (SELECT ${columnNames} FROM ${name} ${clause})`,
    parameters,
  );
  const insertCommand =
    table === issuedNumberTable ? 'INSERT OR IGNORE' : 'INSERT';
  await transaction.runAsync(
    `${insertCommand} INTO ${name} (${columnNames})
     SELECT ${columnNames.map((_name, index) => `value ->> ${index}`)} FROM json_each(?)`,
    [rowsJson],
  );
}

async function replaceSettings(
  transaction,
  { connection, createdAt, isRetained },
) {
  const { cachedIsPremium, premiumCheckedAt } = await getSettings(transaction);
  await updateSettings(transaction, {
    ...(await getSettings(connection)),
    // A retained file never left the device, so it does not count as a backup.
    ...(!isRetained && getSettingsAfterBackup(createdAt)),
    cachedIsPremium,
    premiumCheckedAt,
  });
}

/** Replaces the live rows with those of `backup`, but keeps the issued numbers and the premium status. */
export async function replaceRows(transaction, backup, reportProgress) {
  for (const { name } of [...REPLACED_TABLES].reverse()) {
    await transaction.runAsync(`DELETE FROM ${name}`);
  }
  await forEachRowBatch(
    backup.connection,
    { tables: [issuedNumberTable, ...REPLACED_TABLES], reportProgress },
    batch => copyRowBatch(backup.connection, transaction, batch),
  );
  await replaceSettings(transaction, backup);
}
