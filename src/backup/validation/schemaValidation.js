import { runMigrations } from '../../database/migrations';
import { AppError, ERROR_CODES } from '../../domain/errors';
import { throwStorageError } from '../storageError';

// Not the text in sqlite_schema, which ALTER TABLE words differently across SQLite versions.
async function describeTables(connection) {
  const columns = await connection.getAllAsync(
    `SELECT tableInfo.name AS tableName, tableInfo.type AS tableType, strict,
            columnInfo.name, columnInfo.type, "notnull", pk, hidden
     FROM pragma_table_list AS tableInfo, pragma_table_xinfo(tableInfo.name) AS columnInfo
     WHERE tableName NOT GLOB 'sqlite_*' ORDER BY tableName, cid`,
  );
  return JSON.stringify(columns);
}

async function describeExpectedTables(databaseDriver) {
  const emptyDatabase = await databaseDriver.createTemporaryDatabase();
  try {
    const connection = await emptyDatabase.open();
    await runMigrations(connection);
    return await describeTables(connection);
  } finally {
    await emptyDatabase.delete();
  }
}

/**
 * Rejects unless `connection` has the tables that the migrations create. A restore
 * copies rows by column position, so a view or a reordered column could deliver
 * values other than the validated ones.
 */
export async function validateSchema(connection, databaseDriver) {
  const expectedTables =
    await describeExpectedTables(databaseDriver).catch(throwStorageError);
  if ((await describeTables(connection)) !== expectedTables) {
    throw new AppError(
      ERROR_CODES.BACKUP_INVALID_DATA,
      'The tables differ from those that the migrations create',
    );
  }
}
