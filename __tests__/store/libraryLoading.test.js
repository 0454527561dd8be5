import {
  loadLibraryPage,
  selectLibraryList,
} from '../../src/store/slices/librarySlice';
import {
  changeProposalStatus,
  finishProposal,
} from '../../src/store/slices/proposalsSlice';
import { loadAppData } from '../../src/store/slices/startupSlice';
import { exportProposalPdf } from '../../src/store/thunks/exportThunks';
import { createLibraryStore } from '../support/libraryFixtures';

let library;

beforeEach(async () => {
  library = await createLibraryStore();
  for (const clientName of ['Alder', 'Fern', 'Kiln'])
    await library.addToLibrary({ clientName });
});

function loadClientPage(offset) {
  return library.runThunk(
    loadLibraryPage({ listName: 'clients', offset, pageSize: 2 }),
  );
}

function getClientList() {
  const list = selectLibraryList(library.store.getState(), 'clients');
  return {
    names: list.records.map(client => client.clientName),
    isComplete: list.isComplete,
  };
}

test('is complete after a page that is not full', async () => {
  await loadClientPage(0);
  await loadClientPage(2);

  expect(getClientList()).toEqual({
    names: ['Kiln', 'Fern', 'Alder'],
    isComplete: true,
  });
});

test('ignores a page that was requested twice', async () => {
  await Promise.all([loadClientPage(0), loadClientPage(0)]);

  expect(getClientList()).toEqual({
    names: ['Kiln', 'Fern'],
    isComplete: false,
  });
});

test.each([
  ['a launch or a restore', () => loadAppData()],
  ['finishing a proposal', finishProposal],
  ['an export', exportProposalPdf],
  [
    'marking a proposal as sent',
    proposalId => changeProposalStatus({ proposalId, status: 'Sent' }),
  ],
])('holds no records after %s', async (_event, createAction) => {
  const { id } = await library.addProposal();
  await loadClientPage(0);

  await library.runThunk(createAction(id));

  expect(getClientList()).toEqual({ names: [], isComplete: false });
});
