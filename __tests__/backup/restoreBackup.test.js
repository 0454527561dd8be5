import { PICKED_LOGO_URI } from '../../dev/fakes/createFakeServices';
import { NORTHLINE_LOGO_DATA_URI } from '../../dev/samples/northlineLogo';
import { selectSummaries } from '../../src/store/slices/historySlice';
import { deleteProposal } from '../../src/store/slices/proposalsSlice';
import { selectIsPremium } from '../../src/store/slices/settingsSlice';
import { openBackupFile } from '../../src/store/thunks/backupThunks';
import {
  addPickedFile,
  createBackupBytes,
  listProposalNumbers,
  restoreBytes,
  VERSION_1_BACKUP,
} from '../support/backupFixtures';
import {
  createLineItem,
  createPremiumTestStore,
  createTestStore,
} from '../support/storeFixtures';

async function restoreIntoFreshInstall(source) {
  const destination = await createTestStore();
  await restoreBytes(destination, await createBackupBytes(source));
  return destination;
}

test('reports the counts of both sides before anything is replaced', async () => {
  const { services, addProposal, runThunk } = await createTestStore();
  await addProposal();
  const uri = addPickedFile(services, VERSION_1_BACKUP);

  const backup = await runThunk(openBackupFile({ uri }));

  expect(backup).toMatchObject({
    recordCounts: { proposals: 4, profiles: 2, templates: 1 },
    deviceRecordCounts: { proposals: 1, profiles: 1, templates: 0 },
  });
});

test('replaces the history on screen', async () => {
  const testStore = await createTestStore();
  await testStore.addProposal();

  await restoreBytes(testStore, VERSION_1_BACKUP);

  expect(
    selectSummaries(testStore.store.getState()).map(({ number }) => number),
  ).toEqual(['Q/2027/0004', 'Q/2027/0003', 'Q/2027/0002', 'Q/2027/0001']);
});

test('does not reuse a number that was deleted before the backup', async () => {
  const source = await createTestStore();
  await source.addProposal();
  await source.addProposal();
  await source.runThunk(deleteProposal((await source.addProposal()).id));
  const destination = await restoreIntoFreshInstall(source);

  await destination.addProposal();

  expect(await listProposalNumbers(destination)).toEqual([
    'PR-0001',
    'PR-0002',
    'PR-0004',
  ]);
});

test('does not reuse a number that was issued after the backup', async () => {
  const testStore = await createTestStore();
  await testStore.addProposal();
  const bytes = await createBackupBytes(testStore);
  await testStore.addProposal();
  await restoreBytes(testStore, bytes);

  await testStore.addProposal();

  expect(await listProposalNumbers(testStore)).toEqual(['PR-0001', 'PR-0003']);
});

test('does not import premium status', async () => {
  const source = await createPremiumTestStore();

  const { store } = await restoreIntoFreshInstall(source);

  expect(selectIsPremium(store.getState())).toBe(false);
});

test('keeps the premium status of the device', async () => {
  const destination = await createPremiumTestStore();

  await restoreBytes(
    destination,
    await createBackupBytes(await createTestStore()),
  );

  expect(selectIsPremium(destination.store.getState())).toBe(true);
});

test('blocks a new proposal when the restored ones exceed the free limit', async () => {
  const testStore = await createTestStore();

  await restoreBytes(testStore, VERSION_1_BACKUP);

  await expect(testStore.addProposal()).rejects.toMatchObject({
    code: 'FREE_LIMIT_REACHED',
  });
});

test('keeps the text of a draft as it was typed', async () => {
  const typedText = {
    title: 'T'.repeat(121),
    clientName: '',
    clientEmail: 'maya@',
    scope: 'S'.repeat(20001),
  };
  const source = await createTestStore();
  const { id } = await source.addProposal(typedText);

  const destination = await restoreIntoFreshInstall(source);

  expect(await destination.getProposal(id)).toMatchObject(typedText);
});

test('restores a table of several batches', async () => {
  const source = await createTestStore();
  const proposal = await source.addProposal({
    lineItems: Array.from({ length: 500 }, (_value, index) =>
      createLineItem({ unitPrice: index }),
    ),
  });

  const destination = await restoreIntoFreshInstall(source);

  expect(await destination.getProposal(proposal.id)).toEqual(proposal);
});

test('deletes the lines of a restored proposal with it', async () => {
  const source = await createTestStore();
  const { id } = await source.addProposal();
  const { runThunk, selectRows } = await restoreIntoFreshInstall(source);

  await runThunk(deleteProposal(id));

  expect(await selectRows('SELECT id FROM lineItem')).toEqual([]);
});

test('restores data that contains zip signatures', async () => {
  const notes = 'PK\x07\x08 PK\x03\x04 PK\x01\x02 PK\x05\x06';
  const source = await createTestStore();
  const { id } = await source.addProposal({ notes });

  const destination = await restoreIntoFreshInstall(source);

  expect(await destination.getProposal(id)).toMatchObject({ notes });
});

describe('a logo name that holds another image on the device', () => {
  async function createStoreWithLogo(logoDataUri) {
    const testStore = await createTestStore();
    await testStore.services.logoStorage.importLogo(logoDataUri, 'logo.png');
    await testStore.addProfile({ logoUri: 'logo.png' });
    await testStore.addProposal({ status: 'Sent' });
    return testStore;
  }

  async function restoreConflictingLogo() {
    const source = await createStoreWithLogo(NORTHLINE_LOGO_DATA_URI);
    const destination = await createStoreWithLogo(PICKED_LOGO_URI);
    await restoreBytes(destination, await createBackupBytes(source));
    return destination;
  }

  test('is not overwritten', async () => {
    const { services } = await restoreConflictingLogo();

    expect(await services.logoStorage.readLogoDataUri('logo.png')).toBe(
      PICKED_LOGO_URI,
    );
  });

  test.each([
    ['companyProfile', 'logoUri'],
    ['proposal', "senderSnapshot ->> 'logoUri'"],
    ['revision', "snapshot ->> '$.sender.logoUri'"],
  ])('is replaced in the restored %s', async (tableName, expression) => {
    const { services, selectRows } = await restoreConflictingLogo();

    const [{ logoName }] = await selectRows(
      `SELECT ${expression} AS logoName FROM ${tableName}`,
    );
    expect(await services.logoStorage.readLogoDataUri(logoName)).toBe(
      NORTHLINE_LOGO_DATA_URI,
    );
  });
});
