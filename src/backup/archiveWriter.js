import { isLogoReferenced } from '../database/repositories/profileRepository';
import { ERROR_CODES } from '../domain/errors';
import { sumBy } from '../domain/objects';
import {
  assertWithinSizeLimit,
  DATABASE_PATH,
  isLogoImage,
  LOGO_DIRECTORY,
  MANIFEST_PATH,
} from './backupFormat';
import { writeExportFile } from './exportFile';
import { encodeManifest } from './manifest';
import { writeZip } from './zip/zipWriter';

/** An upper bound on the zip headers of one entry, in bytes. */
const MAX_ENTRY_OVERHEAD = 512;

async function createDatabaseEntry(connection, databaseDriver) {
  // Without it the image would still hold the text of deleted records.
  await connection.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
  const bytes = await databaseDriver.serialize(connection);
  return { path: DATABASE_PATH, bytes };
}

/** A damaged logo file is left out, which documents treat like any missing logo. */
async function createLogoEntries(connection, logoStorage) {
  const entries = [];
  for (const logoName of await logoStorage.listLogos()) {
    if (!(await isLogoReferenced(connection, logoName))) continue;
    const bytes = await logoStorage.readLogo(logoName);
    if (isLogoImage(bytes))
      entries.push({ path: LOGO_DIRECTORY + logoName, bytes });
  }
  return entries;
}

/** Writes the live database and its logos to a new file, and returns `{ uri, createdAt }`. */
export async function writeArchive(connection, services, reportProgress) {
  const { databaseDriver, logoStorage, getCurrentDate, appVersion } = services;
  const createdAt = getCurrentDate().toISOString();
  const entries = [
    { path: MANIFEST_PATH, bytes: encodeManifest({ createdAt, appVersion }) },
    await createDatabaseEntry(connection, databaseDriver),
    ...(await createLogoEntries(connection, logoStorage)),
  ];
  assertWithinSizeLimit(
    sumBy(entries, ({ bytes }) => bytes.length + MAX_ENTRY_OVERHEAD),
    ERROR_CODES.DATABASE_TOO_LARGE,
  );

  const uri = await writeExportFile(
    { baseName: 'backup', extension: 'zip' },
    services,
    file => writeZip(file, entries, reportProgress),
  );
  return { uri, createdAt };
}
