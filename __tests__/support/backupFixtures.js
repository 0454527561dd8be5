import { unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  createSqlJsDriver,
  serializeDatabase,
} from '../../dev/fakes/sqlJsDriver';
import {
  createBackupFile,
  openBackupFile,
  restoreOpenedBackup,
} from '../../src/store/thunks/backupThunks';
import { dumpDatabase } from './databaseFaults';

/** Proposals Q/2027/0001 to 0004 of two profiles, with every feature in use. */
export const VERSION_1_BACKUP = new Uint8Array(
  readFileSync(path.join(__dirname, '../backup/fixtures/format-version-1.zip')),
);

/** Puts `bytes` where a file picker would find them, and returns their URI. */
export function addPickedFile({ fileStorage }, bytes, fileName = 'backup.zip') {
  const uri = `file:///downloads/${fileName}`;
  fileStorage.bytesByUri.set(uri, bytes);
  return uri;
}

export async function createBackupBytes({ runThunk, services }) {
  const { uri } = await runThunk(createBackupFile());
  return services.fileStorage.bytesByUri.get(uri);
}

export async function restoreFile({ runThunk }, uri) {
  const backup = await runThunk(openBackupFile({ uri }));
  try {
    await runThunk(restoreOpenedBackup({ backup }));
  } finally {
    await backup.close();
  }
}

export function restoreBytes(testStore, bytes) {
  return restoreFile(testStore, addPickedFile(testStore.services, bytes));
}

/** Returns the version 1 backup with `changedFiles`, by path, added or replaced. */
export function replaceBackupFiles(changedFiles) {
  return zipSync(
    { ...unzipSync(VERSION_1_BACKUP), ...changedFiles },
    { level: 0 },
  );
}

/** Returns the version 1 backup after running `sql` on its database. */
export async function editBackupDatabase(sql) {
  const driver = createSqlJsDriver(unzipSync(VERSION_1_BACKUP)['offerleaf.db']);
  const connection = await driver.open();
  await connection.execAsync(`DROP TRIGGER rejectRevisionUpdate; ${sql}`);
  return replaceBackupFiles({
    'offerleaf.db': serializeDatabase(connection),
  });
}

export async function listProposalNumbers({ selectRows }) {
  const rows = await selectRows('SELECT number FROM proposal ORDER BY number');
  return rows.map(({ number }) => number);
}

/** Returns every table's rows and every logo's data URI. */
export async function dumpDeviceData(services) {
  const logos = {};
  for (const logoName of await services.logoStorage.listLogos()) {
    logos[logoName] = await services.logoStorage.readLogoDataUri(logoName);
  }
  return { tables: await dumpDatabase(services), logos };
}
