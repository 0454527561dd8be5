import { createSqlJsDriver } from '../../dev/fakes/sqlJsDriver';
import { createDatabase } from '../../src/database/database';

async function openDatabase() {
  const database = createDatabase(createSqlJsDriver());
  await database.open();
  return database;
}

const insertNumber = (transaction, number) =>
  transaction.runAsync('INSERT INTO issuedNumber VALUES (?)', [number]);
const listNumbers = transaction =>
  transaction.getAllAsync('SELECT number FROM issuedNumber');

test('rolls back a failed transaction without affecting an overlapping one', async () => {
  const database = await openDatabase();

  await Promise.allSettled([
    database.runTransaction(async transaction => {
      await insertNumber(transaction, 'PR-0001');
      throw new Error('Callback failed');
    }),
    database.runTransaction(transaction =>
      insertNumber(transaction, 'PR-0002'),
    ),
  ]);

  expect(await database.runTransaction(listNumbers)).toEqual([
    { number: 'PR-0002' },
  ]);
});

test('enforces foreign keys', async () => {
  const database = await openDatabase();

  const result = database.runTransaction(transaction =>
    transaction.runAsync(
      "INSERT INTO revision VALUES ('revision', 'missing', 1, '2027-01-09', '{}')",
    ),
  );

  await expect(result).rejects.toThrow('FOREIGN KEY constraint failed');
});

test('opens on a retry after the driver failed', async () => {
  const databaseDriver = createSqlJsDriver();
  jest
    .spyOn(databaseDriver, 'open')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  const database = createDatabase(databaseDriver);
  await Promise.allSettled([database.open()]);

  await database.open();

  expect(await database.runTransaction(listNumbers)).toEqual([]);
});
