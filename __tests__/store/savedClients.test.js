import {
  deleteLibraryRecord,
  updateSavedClient,
} from '../../src/store/slices/librarySlice';
import {
  deleteProposal,
  finishProposal,
} from '../../src/store/slices/proposalsSlice';
import { exportProposalPdf } from '../../src/store/thunks/exportThunks';
import { createLibraryStore } from '../support/libraryFixtures';

let library;

beforeEach(async () => {
  library = await createLibraryStore();
});

async function updateNewestClient(changes) {
  const [{ id: recordId }] = await library.listRecords('clients');
  return library.runThunk(updateSavedClient({ recordId, changes }));
}

test('saves nothing from a draft that is still being typed', async () => {
  await library.addProposal({ clientName: 'Harb' });

  expect(await library.listRecords('clients')).toEqual([]);
  expect(await library.listRecords('lineItems')).toEqual([]);
});

test.each([
  ['finished', finishProposal],
  ['exported', exportProposalPdf],
])(
  'keeps the client and items of a proposal that is %s and then deleted',
  async (_event, createAction) => {
    const { id } = await library.addProposal();

    await library.runThunk(createAction(id));
    await library.runThunk(deleteProposal(id));

    expect(await library.listRecords('clients')).toMatchObject([
      { clientName: 'Harbor Coffee Co.' },
    ]);
    expect(await library.listRecords('lineItems')).toMatchObject([
      { description: 'Design', unitPrice: 10000 },
    ]);
  },
);

test('treats names that differ in case and spacing as one client', async () => {
  for (const clientName of ['ACME Ltd', 'acme ltd ', 'Acme Ltd'])
    await library.addToLibrary({ clientName });

  expect(await library.listRecords('clients')).toMatchObject([
    { clientName: 'Acme Ltd' },
  ]);
});

test('takes the fields that a later proposal fills in and keeps the rest', async () => {
  await library.addToLibrary({
    clientEmail: 'old@harbor.example',
    clientAddress: '4 Quay Street',
  });

  await library.addToLibrary({
    clientEmail: 'new@harbor.example',
    clientAddress: ' ',
  });

  expect(await library.listRecords('clients')).toMatchObject([
    { clientEmail: 'new@harbor.example', clientAddress: '4 Quay Street' },
  ]);
});

test('lists the most recently used client first', async () => {
  for (const clientName of ['Alder', 'Fern', 'Kiln', 'Fern'])
    await library.addToLibrary({ clientName });

  const clients = await library.listRecords('clients');

  expect(clients.map(client => client.clientName)).toEqual([
    'Fern',
    'Kiln',
    'Alder',
  ]);
});

test('leaves a proposal as it is when its saved client is edited', async () => {
  const proposal = await library.addProposal({ status: 'Sent' });

  await updateNewestClient({ clientName: 'Harbor Roasters' });

  expect(await library.getProposal(proposal.id)).toEqual(proposal);
});

test('matches later proposals against the new name of a renamed client', async () => {
  await library.addToLibrary({ clientName: 'Harbour' });
  await updateNewestClient({ clientName: 'Harbor' });

  await library.addToLibrary({ clientName: 'Harbor' });

  expect(await library.listRecords('clients')).toHaveLength(1);
});

test('rejects a rename to the name of another client', async () => {
  await library.addToLibrary({ clientName: 'Acme Ltd' });
  await library.addToLibrary({ clientName: 'Fern Bikes' });

  await expect(
    updateNewestClient({ clientName: 'ACME LTD' }),
  ).rejects.toMatchObject({ code: 'NAME_IN_USE' });
});

test('accepts a rename that changes only the case', async () => {
  await library.addToLibrary({ clientName: 'acme ltd' });

  await updateNewestClient({ clientName: 'Acme Ltd' });

  expect(await library.listRecords('clients')).toMatchObject([
    { clientName: 'Acme Ltd' },
  ]);
});

test('does not save a deleted client again when its proposal is exported unchanged', async () => {
  const proposal = await library.addProposal({ status: 'Sent' });
  const [{ id: recordId }] = await library.listRecords('clients');
  await library.runThunk(
    deleteLibraryRecord({ listName: 'clients', recordId }),
  );

  await library.runThunk(exportProposalPdf(proposal.id));

  expect(await library.listRecords('clients')).toEqual([]);
});
