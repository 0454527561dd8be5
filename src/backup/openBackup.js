import {
  getSchemaVersion,
  runMigrations,
  SCHEMA_VERSION,
} from '../database/migrations';
import { AppError, ERROR_CODES } from '../domain/errors';
import { readArchive } from './archiveReader';
import { countDeviceRecords } from './deviceData';
import { renameConflictingLogos } from './logoRestoration';
import { splitProgress } from './progress';
import { countRecords } from './recordCounts';
import { listRetainedBackups } from './retainedBackups';
import { validateDatabase } from './validation/databaseValidation';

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

async function loadBackup(file, services, reportProgress) {
  const [reportReading, reportValidation] = splitProgress(
    reportProgress,
    [1, 1],
  );
  const { createdAt, databaseBytes, logos } = await readArchive(
    file,
    reportReading,
  );

  const connection = await services.databaseDriver.deserialize(databaseBytes);
  try {
    await migrateDatabase(connection);
    const renamedLogos = await renameConflictingLogos(
      connection,
      logos,
      services,
    );
    // Last, since a trigger in the file could change rows on any write.
    await validateDatabase(connection, reportValidation);
    return {
      createdAt,
      recordCounts: await countRecords(connection),
      logos: renamedLogos,
      connection,
      close: () => connection.closeAsync(),
    };
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}

/** A read can fail on an intact backup, such as one in cloud storage while offline. */
function throwReadError(error) {
  throw new AppError(ERROR_CODES.BACKUP_UNREADABLE, error.message);
}

async function readBackupFile(uri, services, reportProgress) {
  const file = await services.fileStorage.openFile(uri).catch(throwReadError);
  const read = (offset, length) =>
    file.read(offset, length).catch(throwReadError);
  try {
    return await loadBackup({ ...file, read }, services, reportProgress);
  } catch (error) {
    if (error instanceof AppError) throw error;
    // The zip, JSON and SQLite parsers each throw their own errors on damaged bytes.
    throw new AppError(ERROR_CODES.BACKUP_CORRUPT, error.message);
  } finally {
    await file.close();
  }
}

/**
 * Reads, migrates and validates the whole file in memory, and changes nothing on
 * the device. `deviceRecordCounts` is null if the device's data is unreadable.
 * The caller must `close` the returned backup.
 */
export async function openBackup(uri, services, reportProgress) {
  const retainedBackups = await listRetainedBackups(services.fileStorage);
  return {
    ...(await readBackupFile(uri, services, reportProgress)),
    isRetained: retainedBackups.some(retained => retained.uri === uri),
    deviceRecordCounts: await countDeviceRecords(services.database),
  };
}
