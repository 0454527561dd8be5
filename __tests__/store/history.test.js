import { createFakeBilling } from '../../dev/fakeBilling';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import {
  loadRemainingSummaries,
  selectSummaries,
} from '../../src/store/slices/historySlice';
import { deleteProposal } from '../../src/store/slices/proposalsSlice';
import { exportProposalPdf } from '../../src/store/thunks/exportThunks';
import { createTestStore } from '../support/storeFixtures';

/** Stores `proposalCount` proposals on a clock that advances at each reading, then restarts the store. */
async function launchWithProposals(proposalCount) {
  let elapsedSeconds = 0;
  const services = createFakeServices({
    billing: createFakeBilling({ isPremium: true }),
    getCurrentDate: () => new Date(2027, 0, 9, 12, 0, (elapsedSeconds += 1)),
  });
  const { addProposal } = await createTestStore(services);
  const proposals = [];
  while (proposals.length < proposalCount) proposals.push(await addProposal());
  return { ...(await createTestStore(services)), oldestProposal: proposals[0] };
}

const listNumbers = store =>
  selectSummaries(store.getState()).map(summary => summary.number);

test('loads only the first page at launch', async () => {
  const { store } = await launchWithProposals(32);

  expect(listNumbers(store)).toHaveLength(30);
});

test('appends the remaining summaries in order', async () => {
  const { runThunk, store } = await launchWithProposals(32);

  await runThunk(loadRemainingSummaries());

  expect(listNumbers(store).slice(29)).toEqual([
    'PR-0003',
    'PR-0002',
    'PR-0001',
  ]);
});

test('rebuilds the list once for several background pages', async () => {
  const { runThunk, store } = await launchWithProposals(531);
  const listLengths = new Set();
  store.subscribe(() => listLengths.add(listNumbers(store).length));

  await runThunk(loadRemainingSummaries());

  expect([...listLengths]).toEqual([30, 531]);
});

test('appends a page once when it is requested twice', async () => {
  const { runThunk, store } = await launchWithProposals(32);

  await Promise.all([
    runThunk(loadRemainingSummaries()),
    runThunk(loadRemainingSummaries()),
  ]);

  expect(listNumbers(store)).toHaveLength(32);
});

test('moves an edited proposal to the top', async () => {
  const { editProposal, oldestProposal, store } = await launchWithProposals(3);

  await editProposal(oldestProposal.id, { title: 'Booking app' });

  expect(listNumbers(store)).toEqual(['PR-0001', 'PR-0003', 'PR-0002']);
});

test('keeps the position of a proposal that was only paged through', async () => {
  const { editProposal, oldestProposal, store } = await launchWithProposals(3);

  await editProposal(oldestProposal.id, { wizardStep: 3 });

  expect(listNumbers(store)).toEqual(['PR-0003', 'PR-0002', 'PR-0001']);
});

test('changes neither the update time nor the status on export', async () => {
  const { getProposal, oldestProposal, runThunk } =
    await launchWithProposals(1);

  await runThunk(exportProposalPdf(oldestProposal.id));

  expect(await getProposal(oldestProposal.id)).toMatchObject({
    status: 'Draft',
    updatedAt: oldestProposal.updatedAt,
  });
});

test('removes a deleted proposal', async () => {
  const { oldestProposal, runThunk, store } = await launchWithProposals(2);

  await runThunk(deleteProposal(oldestProposal.id));

  expect(listNumbers(store)).toEqual(['PR-0002']);
});
