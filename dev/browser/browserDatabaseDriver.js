import { openDatabaseAsync } from 'expo-sqlite';
import {
  deserializeDatabase,
  serializeDatabase,
} from '../../src/services/databaseImage';

/** Real expo-sqlite. A browser cannot rename its file, so `archive` moves on to a new one. */
export function createBrowserDatabaseDriver(storageName) {
  const storageKey = `${storageName}/archiveCount`;
  const getArchiveCount = () => Number(localStorage.getItem(storageKey));

  return {
    async open() {
      const connection = await openDatabaseAsync(
        `${storageName}-${getArchiveCount()}.db`,
      );
      // Browser file access is slow, and without shared memory WAL needs an exclusive lock.
      await connection.execAsync(
        'PRAGMA locking_mode = EXCLUSIVE; PRAGMA synchronous = OFF',
      );
      return connection;
    },
    serialize: serializeDatabase,
    deserialize: deserializeDatabase,
    async archive() {
      localStorage.setItem(storageKey, getArchiveCount() + 1);
    },
  };
}
