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
    open: () => openDatabaseAsync(`${storageName}-${getArchiveCount()}.db`),
    serialize: serializeDatabase,
    deserialize: deserializeDatabase,
    async archive() {
      localStorage.setItem(storageKey, getArchiveCount() + 1);
    },
  };
}
