import { runMigrations } from './migrations';

/**
 * Returns the live database: one connection behind one queue. expo-sqlite lets
 * unrelated queries join an open transaction, so nothing may bypass the queue.
 */
export function createDatabase(databaseDriver) {
  let connection = null;
  let queueTail = Promise.resolve();

  function enqueueTask(task) {
    const result = queueTail.then(task);
    queueTail = Promise.allSettled([result]);
    return result;
  }

  async function openConnection() {
    const newConnection = await databaseDriver.open();
    try {
      // Neither pragma takes effect inside a transaction.
      await newConnection.execAsync(
        'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON',
      );
      await runMigrations(newConnection);
      return newConnection;
    } catch (error) {
      await newConnection.closeAsync();
      throw error;
    }
  }

  return {
    open: () =>
      enqueueTask(async () => {
        connection ??= await openConnection();
      }),

    close: () =>
      enqueueTask(async () => {
        await connection?.closeAsync();
        connection = null;
      }),

    /** Runs `callback(transaction)` alone and returns its result. A rejection rolls it back. */
    runTransaction: callback =>
      enqueueTask(async () => {
        let result;
        await connection.withTransactionAsync(async () => {
          result = await callback(connection);
        });
        return result;
      }),

    /**
     * Runs `callback(connection)` alone but outside a transaction, which VACUUM
     * and ATTACH require, and returns its result.
     */
    runExclusiveTask: callback => enqueueTask(() => callback(connection)),
  };
}
