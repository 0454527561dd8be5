import { AppError, ERROR_CODES } from '../domain/errors';
import { sumBy } from '../domain/objects';
import { isLogoName } from '../domain/profile';
import {
  assertWithinSizeLimit,
  DATABASE_PATH,
  isLogoImage,
  LOGO_DIRECTORY,
  MANIFEST_PATH,
} from './backupFormat';
import { decodeManifest } from './manifest';
import { listZipEntries } from './zip/zipDirectory';
import { readZipEntry, streamZipEntry } from './zip/zipEntryReader';

function assertSafePath({ path }) {
  // Some cloud drives add a directory entry named '/', which is harmless.
  const isAbsolute = /^(\/.|[A-Z]:\/)/i.test(path);
  if (isAbsolute || path.split('/').includes('..')) {
    throw new AppError(
      ERROR_CODES.BACKUP_UNSAFE_PATH,
      `path=${path} leaves the archive`,
    );
  }
}

async function listEntries(file) {
  if (file.size === 0) {
    throw new AppError(ERROR_CODES.BACKUP_EMPTY, 'The file has size=0');
  }
  assertWithinSizeLimit(file.size, ERROR_CODES.BACKUP_TOO_LARGE);
  const entries = await listZipEntries(file);
  entries.forEach(assertSafePath);
  assertWithinSizeLimit(
    sumBy(entries, entry => entry.size),
    ERROR_CODES.BACKUP_TOO_LARGE,
  );
  return entries;
}

/** A backup that was unzipped and zipped again has its files in an enclosing directory. */
function findManifestEntry(entries) {
  const manifestEntries = entries.filter(
    ({ path }) => path.split('/').at(-1) === MANIFEST_PATH,
  );
  if (manifestEntries.length === 1) return manifestEntries[0];

  const isNested =
    entries.filter(({ path }) => path.endsWith(`/${DATABASE_PATH}`)).length >
      1 || entries.some(({ path }) => /\.zip$/i.test(path));
  throw new AppError(
    isNested ? ERROR_CODES.BACKUP_NESTED : ERROR_CODES.BACKUP_FOREIGN,
    `Expected one ${MANIFEST_PATH}: manifestCount=${manifestEntries.length}`,
  );
}

function findDatabaseEntry(entries, path) {
  const entry = entries.find(candidate => candidate.path === path);
  if (!entry) {
    throw new AppError(
      ERROR_CODES.BACKUP_TRUNCATED,
      `No entry has path=${path}`,
    );
  }
  return entry;
}

/** Other files in the directory, such as .DS_Store, are skipped. */
async function readLogos(file, entries, logoDirectory) {
  const logos = new Map();
  for (const entry of entries) {
    const logoName = entry.path.slice(logoDirectory.length);
    if (!entry.path.startsWith(logoDirectory) || !isLogoName(logoName))
      continue;

    const bytes = await readZipEntry(file, entry);
    if (!isLogoImage(bytes)) {
      throw new AppError(
        ERROR_CODES.BACKUP_INVALID_DATA,
        `logoName=${logoName} is not a PNG image of a logo's size`,
      );
    }
    logos.set(logoName, bytes);
  }
  return logos;
}

/**
 * Passes the database's bytes to `writeDatabase(chunk)`, and returns
 * `{ createdAt, logos }`. `logos` maps each name to its bytes.
 */
export async function readArchive(file, writeDatabase, reportProgress) {
  const entries = await listEntries(file);
  // The manifest comes first, since a newer format may have other entries.
  const manifestEntry = findManifestEntry(entries);
  const { createdAt } = decodeManifest(await readZipEntry(file, manifestEntry));

  const rootDirectory = manifestEntry.path.slice(0, -MANIFEST_PATH.length);
  const databaseEntry = findDatabaseEntry(
    entries,
    rootDirectory + DATABASE_PATH,
  );
  const logos = await readLogos(file, entries, rootDirectory + LOGO_DIRECTORY);
  await streamZipEntry(file, databaseEntry, writeDatabase, reportProgress);
  return { createdAt, logos };
}
