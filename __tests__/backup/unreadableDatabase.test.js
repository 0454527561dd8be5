import { unzipSync } from 'fflate';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createSqlJsDriver } from '../../dev/fakes/sqlJsDriver';
import { createStore } from '../../src/store/createStore';
import { selectSummaries } from '../../src/store/slices/historySlice';
import {
  loadAppData,
  selectStartupStatus,
} from '../../src/store/slices/startupSlice';
import {
  loadRetainedBackups,
  openBackupFile,
  restoreOpenedBackup,
} from '../../src/store/thunks/backupThunks';
import {
  addPickedFile,
  createBackupBytes,
  listProposalNumbers,
  restoreBytes,
  VERSION_1_BACKUP,
} from '../support/backupFixtures';
import { createTestStore } from '../support/storeFixtures';

const DATABASE = unzipSync(VERSION_1_BACKUP)['offerleaf.db'];

async function launchApp(databaseDriver) {
  const services = createFakeServices({ databaseDriver });
  const store = createStore(services);
  await store.dispatch(loadAppData());
  return { store, services, runThunk: thunk => store.dispatch(thunk).unwrap() };
}

describe.each([
  ['a database that cannot be opened', DATABASE.slice().fill(7, 0, 100)],
  ['a database with a damaged page', DATABASE.slice().fill(7, 16384, 20480)],
])('%s', (_description, bytes) => {
  test('is replaced by the backup', async () => {
    const app = await launchApp(createSqlJsDriver(bytes));

    await restoreBytes(app, VERSION_1_BACKUP);

    expect(selectStartupStatus(app.store.getState())).toBe('ready');
    expect(
      await listProposalNumbers(await createTestStore(app.services)),
    ).toHaveLength(4);
  });

  test('is kept as a file', async () => {
    const databaseDriver = createSqlJsDriver(bytes);

    await restoreBytes(await launchApp(databaseDriver), VERSION_1_BACKUP);

    expect(databaseDriver.archivedConnections.size).toBe(1);
  });

  test('is not moved when the backup is refused', async () => {
    const databaseDriver = createSqlJsDriver(bytes);
    const app = await launchApp(databaseDriver);

    await Promise.allSettled([
      restoreBytes(app, VERSION_1_BACKUP.slice(0, -1)),
    ]);

    expect(databaseDriver.archivedConnections.size).toBe(0);
  });
});

test('retains the data for undo when the database opens after all', async () => {
  const databaseDriver = createSqlJsDriver();
  jest
    .spyOn(databaseDriver, 'open')
    .mockRejectedValueOnce(new Error('Disk full at launch'))
    .mockRejectedValueOnce(new Error('Disk full while checking the backup'));
  const app = await launchApp(databaseDriver);

  await restoreBytes(app, VERSION_1_BACKUP);

  expect(await app.runThunk(loadRetainedBackups())).toHaveLength(1);
});

describe('a database that opens but fails its integrity check', () => {
  /** Returns a store whose only proposal, PR-0001, has a line that violates a constraint. */
  async function createCorruptStore() {
    const testStore = await createTestStore();
    await testStore.addProposal();
    const connection = await testStore.services.databaseDriver.open();
    await connection.execAsync(`
      PRAGMA ignore_check_constraints = ON;
      UPDATE lineItem SET unitPrice = -1;
      PRAGMA ignore_check_constraints = OFF`);
    return testStore;
  }

  test('keeps its issued numbers', async () => {
    const testStore = await createCorruptStore();
    const emptyBackup = await createBackupBytes(await createTestStore());

    await restoreBytes(testStore, emptyBackup);

    expect(
      await testStore.selectRows('SELECT number FROM issuedNumber'),
    ).toEqual([{ number: 'PR-0001' }]);
  });

  test('stays in use when a logo of the backup cannot be written', async () => {
    const testStore = await createCorruptStore();
    jest
      .spyOn(testStore.services.logoStorage, 'writeLogo')
      .mockRejectedValue(new Error('Disk full'));

    await Promise.allSettled([restoreBytes(testStore, VERSION_1_BACKUP)]);

    expect(await listProposalNumbers(testStore)).toEqual(['PR-0001']);
  });

  test('is no longer listed when the restore fails after archiving it', async () => {
    const { store, services, runThunk } = await createCorruptStore();
    const uri = addPickedFile(services, VERSION_1_BACKUP);
    const backup = await runThunk(openBackupFile({ uri }));
    jest
      .spyOn(backup.database, 'attachTo')
      .mockRejectedValue(new Error('Disk full'));

    await store.dispatch(restoreOpenedBackup({ backup }));

    expect(selectSummaries(store.getState())).toEqual([]);
  });
});
