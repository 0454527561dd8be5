import { PICKED_LOGO_URI } from '../../dev/fakes/createFakeServices';
import { deleteUnusedFiles } from '../../src/store/slices/startupSlice';
import { loadRetainedBackups } from '../../src/store/thunks/backupThunks';
import {
  dumpDeviceData,
  listProposalNumbers,
  restoreBytes,
  restoreFile,
  VERSION_1_BACKUP,
} from '../support/backupFixtures';
import { createTestStore } from '../support/storeFixtures';

// [service, method, the start of its first argument], in the order of a restore.
const STEPS = [
  ['fileStorage', 'openFile', ''],
  ['databaseDriver', 'createTemporaryDatabase', ''],
  ['logoStorage', 'listLogos', ''],
  ['logoStorage', 'writeLogo', ''],
  ['connection', 'runAsync', 'VACUUM'],
  ['fileStorage', 'createExportFile', ''],
  ['fileStorage', 'retainFile', ''],
  ['connection', 'runAsync', 'ATTACH'],
  ['connection', 'runAsync', 'INSERT OR IGNORE INTO issuedNumber'],
  ['connection', 'runAsync', 'DELETE FROM companyProfile'],
  ['connection', 'runAsync', 'INSERT INTO proposal'],
  ['connection', 'runAsync', 'INSERT INTO decision'],
  ['connection', 'runAsync', 'DELETE FROM template'],
  ['connection', 'runAsync', 'UPDATE settings'],
  ['connection', 'execAsync', 'COMMIT'],
];

/** Returns a store that has restored over PR-0001, and the `undoUri` that would bring it back. */
async function createRestoredStore() {
  const testStore = await createTestStore();
  await testStore.addProfile({ pickedLogoUri: PICKED_LOGO_URI });
  await testStore.addProposal({ status: 'Accepted' });
  await restoreBytes(testStore, VERSION_1_BACKUP);
  await testStore.runThunk(deleteUnusedFiles());
  const [{ uri }] = await testStore.runThunk(loadRetainedBackups());
  return { ...testStore, undoUri: uri };
}

/** Runs `interrupt` once in place of the step. */
async function interceptStep(
  services,
  [serviceName, methodName, argumentPrefix],
  interrupt,
) {
  const connection = await services.databaseDriver.open();
  const service = { ...services, connection }[serviceName];
  const method = service[methodName];
  const runStatement = jest.spyOn(connection.sqlDatabase, 'run');

  service[methodName] = (...callArguments) => {
    const isReadOnlyCommit =
      callArguments[0] === 'COMMIT' && runStatement.mock.calls.length === 0;
    if (
      isReadOnlyCommit ||
      !String(callArguments[0]).startsWith(argumentPrefix)
    )
      return method(...callArguments);
    service[methodName] = method;
    return interrupt();
  };
}

/** Starts the app again. A killed process loses its open transaction and its attached database. */
async function restartApp(services) {
  const connection = await services.databaseDriver.open();
  await Promise.allSettled([
    connection.execAsync('ROLLBACK'),
    connection.execAsync('DETACH backup'),
  ]);
  const testStore = await createTestStore(services);
  await testStore.runThunk(deleteUnusedFiles());
  return testStore;
}

/** A killed process never returns from the step, so none of its error handling runs. */
async function killDuringUndo(testStore, step) {
  let signalKill;
  const killSignal = new Promise(resolve => {
    signalKill = resolve;
  });
  await interceptStep(
    testStore.services,
    step,
    () => new Promise(() => signalKill()),
  );
  await Promise.race([restoreFile(testStore, testStore.undoUri), killSignal]);
  return restartApp(testStore.services);
}

describe.each(STEPS)('at %s.%s %s', (...step) => {
  test('a failure leaves the previous data whole', async () => {
    const testStore = await createRestoredStore();
    const { services, undoUri } = testStore;
    const expectedData = await dumpDeviceData(services);
    await interceptStep(services, step, () =>
      Promise.reject(new Error('Injected failure')),
    );

    const result = restoreFile(testStore, undoUri);

    await expect(result).rejects.toMatchObject({ message: 'Injected failure' });
    expect(await dumpDeviceData(services)).toMatchObject(expectedData);
    expect(await testStore.runThunk(loadRetainedBackups())).toMatchObject([
      { uri: undoUri },
    ]);
  });

  test('a kill loses neither the previous data nor the file being restored', async () => {
    const testStore = await createRestoredStore();
    const expectedData = await dumpDeviceData(testStore.services);

    const restartedStore = await killDuringUndo(testStore, step);

    expect(await dumpDeviceData(testStore.services)).toEqual(expectedData);
    await restoreFile(restartedStore, testStore.undoUri);
    expect(await listProposalNumbers(restartedStore)).toEqual(['PR-0001']);
  });
});

describe('after a failed transaction', () => {
  async function createStoreAfterFailure() {
    const testStore = await createTestStore();
    await interceptStep(
      testStore.services,
      ['connection', 'runAsync', 'INSERT INTO decision'],
      () => Promise.reject(new Error('Injected failure')),
    );
    await Promise.allSettled([restoreBytes(testStore, VERSION_1_BACKUP)]);
    return testStore;
  }

  test('foreign keys are enforced', async () => {
    const { selectRows } = await createStoreAfterFailure();

    expect(await selectRows('PRAGMA foreign_keys')).toEqual([
      { foreign_keys: 1 },
    ]);
  });

  test('a second attempt succeeds', async () => {
    const testStore = await createStoreAfterFailure();

    await restoreBytes(testStore, VERSION_1_BACKUP);

    expect(await listProposalNumbers(testStore)).toHaveLength(4);
  });
});
