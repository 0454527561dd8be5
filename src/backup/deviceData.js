import { countRecords } from './recordCounts';
import { assertIntegrity } from './validation/databaseValidation';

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

/** Keeps the unreadable database file under another name, and opens an empty one. */
export async function archiveUnreadableDatabase({
  database,
  databaseDriver,
  getCurrentDate,
}) {
  await database.close();
  await databaseDriver.archive(`unreadable-${getCurrentDate().getTime()}`);
  await database.open();
}
