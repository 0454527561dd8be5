import { AppError, ERROR_CODES } from '../../domain/errors';
import { INITIAL_SCHEMA } from './001-initialSchema';

/** SQL scripts in order. The script at index n takes `user_version` from n to n + 1. */
const MIGRATIONS = [INITIAL_SCHEMA];

export const SCHEMA_VERSION = MIGRATIONS.length;

export async function getSchemaVersion(connection) {
  const row = await connection.getFirstAsync('PRAGMA user_version');
  return row.user_version;
}

export async function runMigrations(connection, migrations = MIGRATIONS) {
  const storedVersion = await getSchemaVersion(connection);
  if (storedVersion > migrations.length) {
    throw new AppError(
      ERROR_CODES.DATABASE_TOO_NEW,
      `Database user_version=${storedVersion} exceeds supported version=${migrations.length}`,
    );
  }

  for (let version = storedVersion; version < migrations.length; version += 1) {
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(migrations[version]);
      await connection.execAsync(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
