import { Directory } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { deserializeDatabase, serializeDatabase } from './databaseImage';

const DATABASE_FILE_NAME = 'offerleaf.db';

export function createDatabaseDriver(dataDirectory) {
  const getDatabaseDirectory = () => new Directory(dataDirectory, 'database');

  return {
    async open() {
      return openDatabaseAsync(
        DATABASE_FILE_NAME,
        // A cached connection would still refer to the file that `archive` renamed.
        { useNewConnection: true },
        getDatabaseDirectory().uri,
      );
    },
    serialize: serializeDatabase,
    deserialize: deserializeDatabase,
    async archive(archiveName) {
      // Renaming the directory moves the file with its -wal and -shm atomically.
      const databaseDirectory = getDatabaseDirectory();
      if (databaseDirectory.exists) databaseDirectory.rename(archiveName);
    },
  };
}
