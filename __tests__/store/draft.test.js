import {
  changeDraft,
  openDraft,
  saveDraft,
  selectDraft,
  selectDraftTotals,
  selectHasSaveFailed,
  selectHasUnsavedChanges,
} from '../../src/store/slices/draftSlice';
import { injectWriteFailure } from '../support/databaseFaults';
import { createLineItem, createTestStore } from '../support/storeFixtures';

async function openNewDraft() {
  const testStore = await createTestStore();
  const proposal = await testStore.addProposal();
  testStore.store.dispatch(openDraft(proposal));
  return { ...testStore, proposalId: proposal.id };
}

test('has nothing unsaved after a save', async () => {
  const { store } = await openNewDraft();
  store.dispatch(
    changeDraft({ title: 'Booking app', lineItems: [createLineItem()] }),
  );

  await store.dispatch(saveDraft());

  expect(selectHasUnsavedChanges(store.getState())).toBe(false);
});

test('saves a change that was typed during the previous save', async () => {
  const { getProposal, proposalId, store } = await openNewDraft();
  store.dispatch(changeDraft({ title: 'Booking' }));
  const firstSave = store.dispatch(saveDraft());
  await Promise.resolve();
  store.dispatch(changeDraft({ title: 'Booking app' }));
  await firstSave;

  await store.dispatch(saveDraft());

  expect(await getProposal(proposalId)).toMatchObject({ title: 'Booking app' });
});

test('saves a value that was typed again while a different one was being saved', async () => {
  const { getProposal, proposalId, store } = await openNewDraft();
  const pendingSaves = [];
  for (const title of ['Booking', 'Booking app']) {
    store.dispatch(changeDraft({ title }));
    pendingSaves.push(store.dispatch(saveDraft()));
    await Promise.resolve();
  }
  store.dispatch(changeDraft({ title: 'Booking' }));
  await Promise.all(pendingSaves);

  await store.dispatch(saveDraft());

  expect(await getProposal(proposalId)).toMatchObject({ title: 'Booking' });
});

test('does not recalculate the totals when text changes', async () => {
  const { store } = await openNewDraft();
  const totals = selectDraftTotals(store.getState());

  store.dispatch(changeDraft({ notes: 'Starts in March' }));

  expect(selectDraftTotals(store.getState())).toBe(totals);
});

describe('after a failed save', () => {
  async function failToSaveTitle() {
    const testStore = await openNewDraft();
    testStore.store.dispatch(changeDraft({ title: 'Booking app' }));
    await injectWriteFailure(testStore.services);
    await testStore.store.dispatch(saveDraft());
    return testStore;
  }

  test('reports the failure and keeps what was typed', async () => {
    const { store } = await failToSaveTitle();

    expect(selectHasSaveFailed(store.getState())).toBe(true);
    expect(selectDraft(store.getState()).title).toBe('Booking app');
  });

  test('stores the change with the next save', async () => {
    const { getProposal, proposalId, store } = await failToSaveTitle();

    await store.dispatch(saveDraft());

    expect(await getProposal(proposalId)).toMatchObject({
      title: 'Booking app',
    });
  });
});
