import {
  createProposal,
  deleteProposal,
  duplicateProposal,
} from '../../src/store/slices/proposalsSlice';
import {
  createPremiumTestStore,
  createTestStore,
} from '../support/storeFixtures';

const LIMIT_ERROR = { code: 'FREE_LIMIT_REACHED' };

async function addThreeProposals({ addProposal }) {
  await addProposal();
  await addProposal();
  return addProposal();
}

test('lets only three of four concurrent creations through', async () => {
  const { addProfile, runThunk } = await createTestStore();
  const profileId = await addProfile();

  const results = await Promise.allSettled(
    [1, 2, 3, 4].map(() => runThunk(createProposal(profileId))),
  );

  expect(results.map(result => result.reason?.code)).toEqual([
    undefined,
    undefined,
    undefined,
    'FREE_LIMIT_REACHED',
  ]);
});

test('refuses a duplicate at the limit', async () => {
  const testStore = await createTestStore();
  const { id } = await addThreeProposals(testStore);

  await expect(testStore.runThunk(duplicateProposal(id))).rejects.toMatchObject(
    LIMIT_ERROR,
  );
});

test('refuses a second profile', async () => {
  const { addProfile } = await createTestStore();
  await addProfile();

  await expect(addProfile()).rejects.toMatchObject(LIMIT_ERROR);
});

test('frees a slot when a proposal is deleted', async () => {
  const testStore = await createTestStore();
  const { id } = await addThreeProposals(testStore);

  await testStore.runThunk(deleteProposal(id));

  expect(await testStore.addProposal()).toMatchObject({ number: 'PR-0004' });
});

test('has no limit with premium', async () => {
  const testStore = await createPremiumTestStore();
  await addThreeProposals(testStore);

  expect(await testStore.addProposal()).toMatchObject({ number: 'PR-0004' });
});
