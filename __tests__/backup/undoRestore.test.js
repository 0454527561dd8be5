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

/** Index 0 is the newest retained backup. */
async function restoreRetainedBackup(testStore, index) {
  const retainedBackups = await testStore.runThunk(loadRetainedBackups());
  await restoreFile(testStore, retainedBackups[index].uri);
}

test('brings back the replaced rows, settings and logos after a restart', async () => {
  const testStore = await createTestStore();
  await testStore.addProfile({ pickedLogoUri: PICKED_LOGO_URI });
  await testStore.addProposal({ status: 'Accepted' });
  const expectedData = await dumpDeviceData(testStore.services);
  delete expectedData.tables.issuedNumber;
  await restoreBytes(testStore, VERSION_1_BACKUP);
  await testStore.runThunk(deleteUnusedFiles());

  await restoreRetainedBackup(testStore, 0);

  expect(await dumpDeviceData(testStore.services)).toMatchObject(expectedData);
});

test('can undo an undo', async () => {
  const testStore = await createTestStore();
  await restoreBytes(testStore, VERSION_1_BACKUP);
  await restoreRetainedBackup(testStore, 0);

  await restoreRetainedBackup(testStore, 0);

  expect(await listProposalNumbers(testStore)).toHaveLength(4);
});

test('keeps the original data through a second restore', async () => {
  const testStore = await createTestStore();
  await testStore.addProposal();
  await restoreBytes(testStore, VERSION_1_BACKUP);
  await restoreBytes(testStore, VERSION_1_BACKUP);

  await restoreRetainedBackup(testStore, 1);

  expect(await listProposalNumbers(testStore)).toEqual(['PR-0001']);
});

test('retains the data of the last three restores', async () => {
  const testStore = await createTestStore();

  for (let index = 0; index < 4; index += 1) {
    await restoreBytes(testStore, VERSION_1_BACKUP);
  }

  const retainedBackups = await testStore.runThunk(loadRetainedBackups());
  expect(retainedBackups.map(file => file.sequenceNumber)).toEqual([4, 3, 2]);
});
