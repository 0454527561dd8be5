import { issuedNumberTable } from '../database/tables';
import { countRecords } from './recordCounts';
import { assertIntegrity } from './validation/databaseValidation';
import { isShortText } from './validation/valueRules';

/** Returns the live database's record counts, or null if it cannot be opened or is corrupt. */
export async function countDeviceRecords(database) {
  try {
    await database.open();
    return await database.runTransaction(async transaction => {
      await assertIntegrity(transaction);
      return countRecords(transaction);
    });
  } catch {
    return null;
  }
}

/** Damage to another table leaves the issued numbers readable. */
async function listReadableIssuedNumbers(database) {
  try {
    const records = await database.runTransaction(
      issuedNumberTable.selectRecords,
    );
    return records.filter(({ number }) => isShortText(number));
  } catch {
    return [];
  }
}

/** Keeps the unreadable database file under another name, and opens a new one with only its issued numbers. */
export async function archiveUnreadableDatabase({
  database,
  databaseDriver,
  getCurrentDate,
}) {
  const issuedNumbers = await listReadableIssuedNumbers(database);
  await database.close();
  await databaseDriver.archive(`unreadable-${getCurrentDate().getTime()}`);
  await database.open();
  await database.runTransaction(transaction =>
    issuedNumberTable.insertRecords(
      transaction,
      issuedNumbers,
      'ON CONFLICT DO NOTHING',
    ),
  );
}
