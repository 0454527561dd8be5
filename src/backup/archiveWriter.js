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

function createBytesEntry(path, bytes) {
  return {
    path,
    size: bytes.length,
    // A copy, not a view: the chunk goes to native code as it is.
    read: (offset, length) => bytes.slice(offset, offset + length),
  };
}

/** A damaged logo file is left out, which documents treat like any missing logo. */
async function createLogoEntries(connection, logoStorage) {
  const entries = [];
  for (const logoName of await logoStorage.listLogos()) {
    if (!(await isLogoReferenced(connection, logoName))) continue;
    const bytes = await logoStorage.readLogo(logoName);
    if (isLogoImage(bytes))
      entries.push(createBytesEntry(LOGO_DIRECTORY + logoName, bytes));
  }
  return entries;
}

/** Writes the live database and its logos to a new file, and returns `{ uri, createdAt }`. */
export async function writeArchive(connection, services, reportProgress) {
  const { databaseDriver, logoStorage, getCurrentDate, appVersion } = services;
  const createdAt = getCurrentDate().toISOString();
  const databaseCopy = await databaseDriver.createTemporaryDatabase();
  try {
    const entries = [
      createBytesEntry(
        MANIFEST_PATH,
        encodeManifest({ createdAt, appVersion }),
      ),
      { path: DATABASE_PATH, ...(await databaseCopy.copyFrom(connection)) },
      ...(await createLogoEntries(connection, logoStorage)),
    ];
    assertWithinSizeLimit(
      sumBy(entries, ({ size }) => size + MAX_ENTRY_OVERHEAD),
      ERROR_CODES.DATABASE_TOO_LARGE,
    );

    const uri = await writeExportFile(
      { baseName: 'backup', extension: 'zip' },
      services,
      file => writeZip(file, entries, reportProgress),
    );
    return { uri, createdAt };
  } finally {
    await databaseCopy.delete();
  }
}
