import {
  createBackupBytes,
  editBackupDatabase,
  restoreBytes,
  VERSION_1_BACKUP,
} from '../support/backupFixtures';
import { createTestStore } from '../support/storeFixtures';

const rejectWithFullDisk = () => Promise.reject(new Error('Disk full'));

/** Returns a store whose temporary databases have `overrides`, and the set of those not yet deleted. */
async function createObservedStore(overrides) {
  const testStore = await createTestStore();
  const { databaseDriver } = testStore.services;
  const { createTemporaryDatabase } = databaseDriver;
  const undeletedDatabases = new Set();

  databaseDriver.createTemporaryDatabase = async () => {
    const database = await createTemporaryDatabase();
    undeletedDatabases.add(database);
    return {
      ...database,
      ...overrides,
      delete: async () => undeletedDatabases.delete(database),
    };
  };
  return { ...testStore, undeletedDatabases };
}

test('leaves none after a restore', async () => {
  const testStore = await createObservedStore();

  await restoreBytes(testStore, VERSION_1_BACKUP);

  expect(testStore.undeletedDatabases.size).toBe(0);
});

test('leaves none after a refusal', async () => {
  const testStore = await createObservedStore();
  const bytes = await editBackupDatabase('DELETE FROM settings');

  await Promise.allSettled([restoreBytes(testStore, bytes)]);

  expect(testStore.undeletedDatabases.size).toBe(0);
});

test('leaves none after a backup onto a full disk', async () => {
  const testStore = await createObservedStore({ copyFrom: rejectWithFullDisk });

  await Promise.allSettled([createBackupBytes(testStore)]);

  expect(testStore.undeletedDatabases.size).toBe(0);
});

test('does not call a backup damaged when the disk is too full to extract it', async () => {
  const testStore = await createObservedStore({ write: rejectWithFullDisk });

  const result = restoreBytes(testStore, VERSION_1_BACKUP);

  await expect(result).rejects.toMatchObject({ code: 'BACKUP_UNREADABLE' });
});
