import { deserializeDatabaseAsync } from 'expo-sqlite';

// Bytes 18 and 19 of the header are 2 in WAL mode, which an in-memory database
// cannot use: https://sqlite.org/c3ref/deserialize.html
const FORMAT_VERSION_START = 18;
const FORMAT_VERSION_END = 20;
const ROLLBACK_JOURNAL_VERSION = 1;

/** Modifies `bytes` in place, since an image can be hundreds of megabytes. */
function clearWalMode(bytes) {
  return bytes.fill(
    ROLLBACK_JOURNAL_VERSION,
    FORMAT_VERSION_START,
    FORMAT_VERSION_END,
  );
}

export async function serializeDatabase(connection) {
  return clearWalMode(await connection.serializeAsync());
}

export function deserializeDatabase(bytes) {
  return deserializeDatabaseAsync(clearWalMode(bytes));
}
