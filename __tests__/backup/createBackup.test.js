import { strFromU8, unzipSync } from 'fflate';
import { PICKED_LOGO_URI } from '../../dev/fakes/createFakeServices';
import { updateProfile } from '../../src/store/slices/profilesSlice';
import { deleteProposal } from '../../src/store/slices/proposalsSlice';
import { createBackupFile } from '../../src/store/thunks/backupThunks';
import { createBackupBytes } from '../support/backupFixtures';
import { createTestStore } from '../support/storeFixtures';

async function createStoreWithLogo() {
  const testStore = await createTestStore();
  const profileId = await testStore.addProfile({
    pickedLogoUri: PICKED_LOGO_URI,
  });
  const [logoName] = await testStore.services.logoStorage.listLogos();
  return { ...testStore, profileId, logoName };
}

async function listBackupPaths(testStore) {
  return Object.keys(unzipSync(await createBackupBytes(testStore)));
}

test('names the file by its date', async () => {
  const { runThunk } = await createTestStore();

  const { uri } = await runThunk(createBackupFile());

  expect(uri).toMatch(/\/offerleaf-backup-2027-01-09\.zip$/);
});

test('holds a manifest, the database and the logos', async () => {
  const testStore = await createStoreWithLogo();

  expect(await listBackupPaths(testStore)).toEqual([
    'manifest.json',
    'offerleaf.db',
    `logos/${testStore.logoName}`,
  ]);
});

test('leaves out a logo that was removed', async () => {
  const testStore = await createStoreWithLogo();
  const { profileId, runThunk } = testStore;
  await runThunk(updateProfile({ profileId, changes: { logoUri: null } }));

  expect(await listBackupPaths(testStore)).toEqual([
    'manifest.json',
    'offerleaf.db',
  ]);
});

test('leaves out a damaged logo file, which a restore would refuse', async () => {
  const testStore = await createStoreWithLogo();
  await testStore.services.logoStorage.writeLogo(
    testStore.logoName,
    new Uint8Array(3),
  );

  expect(await listBackupPaths(testStore)).toEqual([
    'manifest.json',
    'offerleaf.db',
  ]);
});

test('holds no text of a deleted proposal', async () => {
  const testStore = await createTestStore();
  const { id } = await testStore.addProposal({ notes: 'Confidential' });
  await testStore.runThunk(deleteProposal(id));

  const bytes = await createBackupBytes(testStore);

  expect(
    strFromU8(unzipSync(bytes)['offerleaf.db']).includes('Confidential'),
  ).toBe(false);
});

test('refuses data over the size that a restore accepts', async () => {
  const { services, runThunk } = await createTestStore();
  jest
    .spyOn(services.databaseDriver, 'createTemporaryDatabase')
    .mockResolvedValue({
      copyFrom: async () => ({ size: 200_000_000 }),
      delete: jest.fn(),
    });

  await expect(runThunk(createBackupFile())).rejects.toMatchObject({
    code: 'DATABASE_TOO_LARGE',
    details: { maxMegabytes: 200 },
  });
});

test('refuses a row that a restore would refuse', async () => {
  const { addProfile, runThunk } = await createTestStore();
  await addProfile({ brandColor: 'red' });

  await expect(runThunk(createBackupFile())).rejects.toMatchObject({
    code: 'DATABASE_CORRUPT',
  });
});
