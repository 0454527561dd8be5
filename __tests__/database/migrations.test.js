import { createSqlJsDriver } from '../../dev/fakes/sqlJsDriver';
import { getSchemaVersion, runMigrations } from '../../src/database/migrations';

const CREATE_NOTES =
  "CREATE TABLE note (text); INSERT INTO note VALUES ('kept')";
const ADD_COLUMN = "ALTER TABLE note ADD COLUMN color DEFAULT 'gold'";

async function openVersionOne() {
  const connection = await createSqlJsDriver().open();
  await runMigrations(connection, [CREATE_NOTES]);
  return connection;
}

test('runs only the migrations after the stored version', async () => {
  const connection = await openVersionOne();

  await runMigrations(connection, [CREATE_NOTES, ADD_COLUMN]);

  expect(await connection.getAllAsync('SELECT * FROM note')).toEqual([
    { text: 'kept', color: 'gold' },
  ]);
});

test('rolls back a migration that fails halfway', async () => {
  const connection = await openVersionOne();

  await Promise.allSettled([
    runMigrations(connection, [CREATE_NOTES, `${ADD_COLUMN}; INVALID SQL`]),
  ]);

  expect(await getSchemaVersion(connection)).toBe(1);
  expect(await connection.getAllAsync('SELECT * FROM note')).toEqual([
    { text: 'kept' },
  ]);
});

test('refuses a database from a newer version', async () => {
  const connection = await openVersionOne();

  await expect(runMigrations(connection, [])).rejects.toMatchObject({
    code: 'DATABASE_TOO_NEW',
  });
});
