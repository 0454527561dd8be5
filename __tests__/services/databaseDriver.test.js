import { Directory } from 'expo-file-system';
import { deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { createDatabaseDriver } from '../../src/services/databaseDriver';
import { getDataDirectory } from '../../src/services/directories';
import { clearFileSystem, writeFile } from '../support/fileSystem';

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(),
  deserializeDatabaseAsync: jest.fn(),
}));

const dataDirectory = getDataDirectory('data');
const driver = createDatabaseDriver(dataDirectory);

const createWalImage = () => new Uint8Array(100).fill(2);
const listNames = directory => directory.list().map(({ name }) => name);

beforeEach(clearFileSystem);

test('opens a new connection to a file in the data directory', async () => {
  await driver.open();

  expect(openDatabaseAsync).toHaveBeenCalledWith(
    'offerleaf.db',
    { useNewConnection: true },
    'file:///mock/document/data/database',
  );
});

test('clears only the WAL header bytes of a serialized database', async () => {
  const connection = { serializeAsync: async () => createWalImage() };

  const bytes = await driver.serialize(connection);

  expect([...bytes.subarray(17, 21)]).toEqual([2, 1, 1, 2]);
});

test('clears the WAL header bytes before it deserializes', async () => {
  await driver.deserialize(createWalImage());

  const [bytes] = deserializeDatabaseAsync.mock.lastCall;
  expect([...bytes.subarray(17, 21)]).toEqual([2, 1, 1, 2]);
});

test('archives the database file with its -wal and -shm files', async () => {
  const fileNames = ['offerleaf.db', 'offerleaf.db-shm', 'offerleaf.db-wal'];
  for (const fileName of fileNames) {
    writeFile(dataDirectory, `database/${fileName}`, [1]);
  }

  await driver.archive('unreadable');

  expect(listNames(dataDirectory)).toEqual(['unreadable']);
  expect(listNames(new Directory(dataDirectory, 'unreadable'))).toEqual(
    fileNames,
  );
});

test('archives nothing when the database was never created', async () => {
  await expect(driver.archive('unreadable')).resolves.toBeUndefined();
});
