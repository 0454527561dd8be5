import { Buffer } from 'node:buffer';
import initSqlJs from 'sql.js';
import { attachDatabase, copyDatabase } from '../../src/services/databaseFiles';
import { createInMemoryDatabase } from '../createInMemoryDatabase';

/** Wraps a sql.js database in the part of expo-sqlite's API that the app calls. */
function createConnection(sqlDatabase) {
  async function getAllAsync(sql, parameters = []) {
    const statement = sqlDatabase.prepare(sql, parameters);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    sqlDatabase,
    getAllAsync,
    async getFirstAsync(sql, parameters) {
      const [row = null] = await getAllAsync(sql, parameters);
      return row;
    },
    async execAsync(sql) {
      sqlDatabase.exec(sql);
    },
    async runAsync(sql, parameters = []) {
      sqlDatabase.run(sql, parameters);
      return { changes: sqlDatabase.getRowsModified() };
    },
    async withTransactionAsync(task) {
      try {
        await this.execAsync('BEGIN');
        await task();
        await this.execAsync('COMMIT');
      } catch (error) {
        await this.execAsync('ROLLBACK');
        throw error;
      }
    },
    async closeAsync() {
      sqlDatabase.close();
    },
  };
}

async function openDatabase(bytes) {
  const { Database } = await initSqlJs();
  return createConnection(new Database(bytes));
}

async function copyToBytes(liveConnection) {
  const copy = await openDatabase();
  try {
    await copyDatabase(liveConnection, copy);
    return serializeDatabase(copy);
  } finally {
    await copy.closeAsync();
  }
}

/** sql.js keeps its databases in one virtual file system, so the phone's statements work on them. */
async function createTemporaryDatabase() {
  return createInMemoryDatabase({
    openChunks: chunks => openDatabase(Buffer.concat(chunks)),
    copyToBytes,
    attachDatabase,
  });
}

/**
 * Returns a `databaseDriver` on real SQLite, in memory. Its database outlives
 * `closeAsync`, as a file does, so opening it again is an app restart.
 */
export function createSqlJsDriver(initialBytes) {
  const archivedConnections = new Map();
  let liveBytes = initialBytes;
  let liveConnection = null;

  return {
    async open() {
      liveConnection ??= {
        ...(await openDatabase(liveBytes)),
        async closeAsync() {},
      };
      return liveConnection;
    },
    createTemporaryDatabase,
    archivedConnections,
    async archive(archiveName) {
      archivedConnections.set(archiveName, liveConnection);
      liveBytes = undefined;
      liveConnection = null;
    },
  };
}

/** Returns the bytes of a connection's database file, for fixtures and benchmarks. */
export function serializeDatabase({ sqlDatabase }) {
  const bytes = sqlDatabase.export();
  // `export` reopens the database, which resets its pragmas.
  sqlDatabase.exec('PRAGMA foreign_keys = ON');
  return bytes;
}
