import {
  selectIsPremium,
  selectSettings,
} from '../../src/store/slices/settingsSlice';
import { exportProposalPdf } from '../../src/store/thunks/exportThunks';
import {
  purchasePremium,
  refreshPremiumStatus,
  restorePremium,
} from '../../src/store/thunks/premiumThunks';
import { dumpDatabase } from '../support/databaseFaults';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import {
  createPremiumTestStore,
  createTestStore,
} from '../support/storeFixtures';

describe.each([
  ['refreshPremiumStatus', () => refreshPremiumStatus()],
  ['purchasePremium', () => purchasePremium('yearly')],
  ['restorePremium', () => restorePremium()],
])('%s', (_thunkName, createAction) => {
  test('caches the status and the time of a successful call', async () => {
    const getCurrentDate = jest.fn(() => new Date('2027-01-09T12:00:00Z'));
    const { store, services, runThunk } = await createTestStore(
      createFakeServices({ getCurrentDate }),
    );
    services.billing.setPremium(true);
    getCurrentDate.mockReturnValue(new Date('2027-02-01T08:00:00Z'));

    await runThunk(createAction());

    expect(selectSettings(store.getState())).toMatchObject({
      cachedIsPremium: true,
      premiumCheckedAt: '2027-02-01T08:00:00.000Z',
    });
  });

  test('keeps the cached status when the store is unavailable', async () => {
    const { store, services } = await createPremiumTestStore();
    services.billing.setUnavailable(true);

    const { error } = await store.dispatch(createAction());

    expect(error.code).toBe('STORE_UNAVAILABLE');
    expect(selectIsPremium(store.getState())).toBe(true);
  });
});

describe('a lapse above the free limits', () => {
  async function createStoreAboveLimits() {
    const testStore = await createPremiumTestStore();
    await testStore.addProfile();
    await testStore.addProfile({ name: 'Northline Workshops' });
    const [proposal] = await Promise.all(
      Array.from({ length: 4 }, () => testStore.addProposal()),
    );
    return { ...testStore, proposalId: proposal.id };
  }

  function expirePremium({ services, runThunk }) {
    services.billing.setPremium(false);
    return runThunk(refreshPremiumStatus());
  }

  test('changes only the cached status', async () => {
    const testStore = await createStoreAboveLimits();
    const rowsBefore = await dumpDatabase(testStore.services);

    await expirePremium(testStore);

    expect(await dumpDatabase(testStore.services)).toEqual({
      ...rowsBefore,
      settings: [{ ...rowsBefore.settings[0], cachedIsPremium: 0 }],
    });
  });

  test('keeps a proposal editable', async () => {
    const testStore = await createStoreAboveLimits();
    await expirePremium(testStore);

    const proposal = await testStore.editProposal(testStore.proposalId, {
      title: 'Renamed',
    });

    expect(proposal.title).toBe('Renamed');
  });

  test('keeps a proposal exportable', async () => {
    const testStore = await createStoreAboveLimits();
    await expirePremium(testStore);

    const { uri } = await testStore.runThunk(
      exportProposalPdf(testStore.proposalId),
    );

    expect(uri).toMatch(/PR-0001\.pdf$/);
  });

  test('blocks a new proposal', async () => {
    const testStore = await createStoreAboveLimits();
    await expirePremium(testStore);

    await expect(testStore.addProposal()).rejects.toMatchObject({
      code: 'FREE_LIMIT_REACHED',
    });
  });
});
