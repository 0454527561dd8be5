import {
  getSchemaVersion,
  runMigrations,
  SCHEMA_VERSION,
} from '../database/migrations';
import { getSettings } from '../database/repositories/settingsRepository';
import { AppError, ERROR_CODES } from '../domain/errors';
import { readArchive } from './archiveReader';
import { countDeviceRecords } from './deviceData';
import { renameConflictingLogos } from './logoRestoration';
import { splitProgress } from './progress';
import { countRecords } from './recordCounts';
import { listRetainedBackups } from './retainedBackups';
import { throwStorageError } from './storageError';
import { validateDatabase } from './validation/databaseValidation';
import { validateSchema } from './validation/schemaValidation';

async function migrateDatabase(connection) {
  const schemaVersion = await getSchemaVersion(connection);
  if (schemaVersion > SCHEMA_VERSION) {
    throw new AppError(
      ERROR_CODES.BACKUP_TOO_NEW,
      `user_version=${schemaVersion} exceeds ${SCHEMA_VERSION}`,
    );
  }
  // The first migration would turn any SQLite file into a valid, empty backup.
  if (schemaVersion < 1) {
    throw new Error(`Unexpected user_version=${schemaVersion}`);
  }
  await runMigrations(connection);
}

async function extractArchive(uri, { database, services, reportProgress }) {
  const file = await services.fileStorage
    .openFile(uri)
    .catch(throwStorageError);
  const read = (offset, length) =>
    file.read(offset, length).catch(throwStorageError);
  const writeDatabase = chunk => database.write(chunk).catch(throwStorageError);
  try {
    return await readArchive({ ...file, read }, writeDatabase, reportProgress);
  } finally {
    await file.close();
  }
}

async function loadBackup(uri, { database, services, reportProgress }) {
  const [reportExtraction, reportValidation] = splitProgress(
    reportProgress,
    [1, 1],
  );
  const { createdAt, logos } = await extractArchive(uri, {
    database,
    services,
    reportProgress: reportExtraction,
  });

  const connection = await database.open();
  await migrateDatabase(connection);
  await validateSchema(connection, services.databaseDriver);
  const renamedLogos = await renameConflictingLogos(
    connection,
    logos,
    services,
  );
  // Validation comes last, since a trigger in the file could change rows on any
  // write. On a phone, SQLite checks the two databases on separate threads.
  const [deviceRecordCounts] = await Promise.all([
    countDeviceRecords(services.database),
    validateDatabase(connection, reportValidation),
  ]);
  return {
    createdAt,
    deviceRecordCounts,
    recordCounts: await countRecords(connection),
    settings: await getSettings(connection),
    logos: renamedLogos,
  };
}

/**
 * Extracts, migrates and validates the whole file in a temporary `database`, and
 * changes none of the device's data. `deviceRecordCounts` is null if that data is
 * unreadable. The caller must `close` the returned backup.
 */
export async function openBackup(uri, services, reportProgress) {
  const retainedBackups = await listRetainedBackups(services.fileStorage);
  const database = await services.databaseDriver.createTemporaryDatabase();
  try {
    return {
      ...(await loadBackup(uri, { database, services, reportProgress })),
      database,
      isRetained: retainedBackups.some(retained => retained.uri === uri),
      close: () => database.delete(),
    };
  } catch (error) {
    await database.delete();
    if (error instanceof AppError) throw error;
    // The zip, JSON and SQLite parsers each throw their own errors on damaged bytes.
    throw new AppError(ERROR_CODES.BACKUP_CORRUPT, error.message);
  }
}
