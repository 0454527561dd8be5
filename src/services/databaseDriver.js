import { Directory, FileMode } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { attachDatabase, copyDatabase } from './databaseFiles';
import {
  allocateExportFile,
  deleteIfExists,
  ensureDirectory,
} from './directories';

const DATABASE_FILE_NAME = 'offerleaf.db';

function openDatabase(directory) {
  return openDatabaseAsync(
    DATABASE_FILE_NAME,
    // A cached connection would still refer to the file that `archive` moved.
    { useNewConnection: true },
    directory.uri,
  );
}

/**
 * Returns an empty database file in the cache, so that a backup is never held in
 * memory. Fill it once, with `write` or `copyFrom`, and `delete` it afterwards.
 */
async function createTemporaryDatabase() {
  const file = allocateExportFile(DATABASE_FILE_NAME);
  file.create();
  const handle = file.open(FileMode.ReadWrite);
  let connection = null;

  async function open() {
    connection ??= await openDatabase(file.parentDirectory);
    return connection;
  }

  async function read(offset, length) {
    handle.offset = offset;
    return handle.readBytes(length);
  }

  return {
    open,
    write: async bytes => handle.writeBytes(bytes),
    async copyFrom(liveConnection) {
      await copyDatabase(liveConnection, await open());
      return { size: file.size, read };
    },
    async attachTo(liveConnection, schemaName) {
      await attachDatabase(liveConnection, await open(), schemaName);
    },
    async delete() {
      await connection?.closeAsync();
      handle.close();
      deleteIfExists(file.parentDirectory);
    },
  };
}

export function createDatabaseDriver(dataDirectory) {
  const getDatabaseDirectory = () => new Directory(dataDirectory, 'database');

  return {
    open: async () => openDatabase(getDatabaseDirectory()),
    createTemporaryDatabase,
    async archive(archiveName) {
      const databaseDirectory = getDatabaseDirectory();
      if (!databaseDirectory.exists) return;

      // This moves the file with its -wal and -shm atomically. On Android 7,
      // `rename` would create an empty directory and leave the files in place.
      await databaseDirectory.move(
        ensureDirectory(new Directory(dataDirectory, archiveName)),
      );
    },
  };
}
