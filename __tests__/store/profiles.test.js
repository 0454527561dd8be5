import { PICKED_LOGO_URI } from '../../dev/fakes/createFakeServices';
import {
  deleteProfile,
  deleteUnusedLogos,
  selectProfiles,
  updateProfile,
} from '../../src/store/slices/profilesSlice';
import { exportProposalPdf } from '../../src/store/thunks/exportThunks';
import { createPremiumTestStore } from '../support/storeFixtures';

function listDefaultNames(store) {
  return selectProfiles(store.getState())
    .filter(profile => profile.isDefault)
    .map(profile => profile.name);
}

describe('the default profile', () => {
  async function createTwoProfiles() {
    const testStore = await createPremiumTestStore();
    const firstId = await testStore.addProfile({ name: 'First' });
    const secondId = await testStore.addProfile({ name: 'Second' });
    return { ...testStore, firstId, secondId };
  }

  test('is the first one created', async () => {
    const { store } = await createTwoProfiles();

    expect(listDefaultNames(store)).toEqual(['First']);
  });

  test.each([
    [
      'another is set as default',
      ({ secondId }) =>
        updateProfile({ profileId: secondId, changes: { isDefault: true } }),
    ],
    [
      'its mark is removed',
      ({ firstId }) =>
        updateProfile({ profileId: firstId, changes: { isDefault: false } }),
    ],
    ['it is deleted', ({ firstId }) => deleteProfile(firstId)],
  ])('changes when %s', async (_description, createAction) => {
    const { store, runThunk, ...profileIds } = await createTwoProfiles();

    await runThunk(createAction(profileIds));

    expect(listDefaultNames(store)).toEqual(['Second']);
  });
});

test('refuses to delete a profile in use, with the proposal count', async () => {
  const { addProposal, runThunk } = await createPremiumTestStore();
  const { profileId } = await addProposal();
  await addProposal();

  await expect(runThunk(deleteProfile(profileId))).rejects.toMatchObject({
    code: 'PROFILE_IN_USE',
    details: { count: 2 },
  });
});

describe('a logo that was removed from its profile', () => {
  async function createProfileWithLogo() {
    const testStore = await createPremiumTestStore();
    const profileId = await testStore.addProfile({
      pickedLogoUri: PICKED_LOGO_URI,
    });
    const removeLogo = () =>
      testStore.runThunk(
        updateProfile({ profileId, changes: { logoUri: null } }),
      );
    return { ...testStore, removeLogo };
  }

  test('is deleted when nothing refers to it', async () => {
    const { removeLogo, runThunk, services } = await createProfileWithLogo();
    await removeLogo();

    await runThunk(deleteUnusedLogos());

    expect(await services.logoStorage.listLogos()).toHaveLength(0);
  });

  test('is kept while a sender snapshot refers to it', async () => {
    const { addProposal, removeLogo, runThunk, services } =
      await createProfileWithLogo();
    const { id } = await addProposal();
    await runThunk(exportProposalPdf(id));
    await removeLogo();

    await runThunk(deleteUnusedLogos());

    expect(await services.logoStorage.listLogos()).toHaveLength(1);
  });

  test('is kept while only a revision refers to it', async () => {
    const { addProposal, removeLogo, runThunk, services } =
      await createProfileWithLogo();
    const { id } = await addProposal({ status: 'Sent' });
    await removeLogo();
    await runThunk(exportProposalPdf(id));

    await runThunk(deleteUnusedLogos());

    expect(await services.logoStorage.listLogos()).toHaveLength(1);
  });
});
