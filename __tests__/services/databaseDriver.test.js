import { Directory, File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { createDatabaseDriver } from '../../src/services/databaseDriver';
import {
  getDataDirectory,
  getExportsDirectory,
} from '../../src/services/directories';
import {
  clearFileSystem,
  readByteValues,
  writeFile,
} from '../support/fileSystem';

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(),
}));

const dataDirectory = getDataDirectory('data');
const driver = createDatabaseDriver(dataDirectory);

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

describe('a temporary database', () => {
  function getOpenedUri() {
    const [fileName, , directoryUri] = openDatabaseAsync.mock.lastCall;
    return new File(directoryUri, fileName).uri;
  }

  beforeEach(() => {
    openDatabaseAsync.mockResolvedValue({
      getFirstAsync: async () => ({ file: getOpenedUri() }),
      closeAsync: jest.fn(),
    });
  });

  test('opens the bytes that were written', async () => {
    const database = await driver.createTemporaryDatabase();
    await database.write(Uint8Array.of(1, 2));
    await database.write(Uint8Array.of(3));

    await database.open();

    expect(readByteValues(getOpenedUri())).toEqual([1, 2, 3]);
  });

  test('reads the file that SQLite copied into it', async () => {
    const database = await driver.createTemporaryDatabase();
    const liveConnection = {
      runAsync: (_sql, [uri]) => new File(uri).write(Uint8Array.of(1, 2, 3)),
    };

    const { size, read } = await database.copyFrom(liveConnection);

    expect([...(await read(1, size - 1))]).toEqual([2, 3]);
  });

  test('leaves no file when deleted', async () => {
    const database = await driver.createTemporaryDatabase();
    await database.open();

    await database.delete();

    expect(listNames(getExportsDirectory())).toEqual([]);
  });
});

test('archives the database file with its -wal and -shm files', async () => {
  const fileNames = ['offerleaf.db', 'offerleaf.db-shm', 'offerleaf.db-wal'];
  for (const fileName of fileNames) {
    writeFile(dataDirectory, `database/${fileName}`, [1]);
  }

  await driver.archive('unreadable');

  expect(listNames(dataDirectory)).toEqual(['unreadable']);
  expect(
    listNames(new Directory(dataDirectory, 'unreadable/database')),
  ).toEqual(fileNames);
});

test('archives nothing when the database was never created', async () => {
  await expect(driver.archive('unreadable')).resolves.toBeUndefined();
});
