import {
  backupDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
} from 'expo-sqlite';
import { createInMemoryDatabase } from '../createInMemoryDatabase';

// Bytes 18 and 19 of the header are 2 in WAL mode, which an in-memory database
// cannot use: https://sqlite.org/c3ref/deserialize.html
const FORMAT_VERSION_RANGE = [18, 20];
const ROLLBACK_JOURNAL_VERSION = 1;

const SYNCHRONOUS_OFF = 0;

async function openChunks(chunks) {
  if (chunks.length === 0)
    return openDatabaseAsync(':memory:', { useNewConnection: true });
  const bytes = new Uint8Array(await new Blob(chunks).arrayBuffer());
  return deserializeDatabaseAsync(
    bytes.fill(ROLLBACK_JOURNAL_VERSION, ...FORMAT_VERSION_RANGE),
  );
}

/** Vacuums a copy in memory, since rewriting a browser's file is slow. */
async function copyToBytes(liveConnection) {
  const copy = await openChunks([await liveConnection.serializeAsync()]);
  try {
    await copy.execAsync('VACUUM');
    return await copy.serializeAsync();
  } finally {
    await copy.closeAsync();
  }
}

async function attachDatabase(liveConnection, source, schemaName) {
  await liveConnection.execAsync(`ATTACH ':memory:' AS ${schemaName}`);
  await backupDatabaseAsync({
    sourceDatabase: source,
    destDatabase: liveConnection,
    destDatabaseName: schemaName,
  });
}

/** In memory, since a page cannot read or write SQLite's files. */
async function createTemporaryDatabase() {
  return createInMemoryDatabase({ openChunks, copyToBytes, attachDatabase });
}

async function configureConnection(connection) {
  // Without shared memory, WAL needs an exclusive lock before the first read.
  await connection.execAsync('PRAGMA locking_mode = EXCLUSIVE');

  // expo-sqlite returns an open connection again, and `synchronous` cannot be set during its transaction.
  const { synchronous } = await connection.getFirstAsync('PRAGMA synchronous');
  if (synchronous === SYNCHRONOUS_OFF) return;

  // Browser file access is slow.
  await connection.execAsync(`PRAGMA synchronous = ${SYNCHRONOUS_OFF}`);
}

/** Real expo-sqlite. A browser cannot rename its file, so `archive` moves on to a new one. */
export function createBrowserDatabaseDriver(storageName) {
  const storageKey = `${storageName}/archiveCount`;
  const getArchiveCount = () => Number(localStorage.getItem(storageKey));

  return {
    async open() {
      const connection = await openDatabaseAsync(
        `${storageName}-${getArchiveCount()}.db`,
      );
      await configureConnection(connection);
      return connection;
    },
    createTemporaryDatabase,
    async archive() {
      localStorage.setItem(storageKey, getArchiveCount() + 1);
    },
  };
}
