import { unzipSync } from 'fflate';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createSqlJsDriver } from '../../dev/fakes/sqlJsDriver';
import { createStore } from '../../src/store/createStore';
import {
  loadAppData,
  selectStartupStatus,
} from '../../src/store/slices/startupSlice';
import { loadRetainedBackups } from '../../src/store/thunks/backupThunks';
import {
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
