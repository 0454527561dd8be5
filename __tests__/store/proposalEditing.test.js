import {
  deleteProposal,
  finishProposal,
  updateDocumentOptions,
} from '../../src/store/slices/proposalsSlice';
import { dumpDatabase } from '../support/databaseFaults';
import { createLineItem, createTestStore } from '../support/storeFixtures';

test('stores the text of a draft as typed, even when it is invalid', async () => {
  const { addProposal } = await createTestStore();
  const content = {
    title: 'x'.repeat(500),
    clientName: "O'Neil & Sons ",
    clientEmail: 'hello@',
    notes: '&amp; $& $$ ?1',
  };

  const proposal = await addProposal(content);

  expect(proposal).toMatchObject(content);
});

test('stores added, changed, reordered and removed lines', async () => {
  const { addProposal, editProposal, getProposal } = await createTestStore();
  const [first, second, third] = ['First', 'Second', 'Third'].map(description =>
    createLineItem({ description }),
  );
  const { id } = await addProposal({ lineItems: [first, second, third] });
  const lineItems = [
    third,
    { ...first, unitPrice: 12000 },
    createLineItem({ description: 'Fourth' }),
  ];

  await editProposal(id, { lineItems });

  expect(await getProposal(id)).toMatchObject({ lineItems });
});

test('recalculates the stored totals when the tax rate changes', async () => {
  const { addProposal, editProposal, getProposal } = await createTestStore();
  const { id } = await addProposal();

  await editProposal(id, { taxRate: '20' });

  expect(await getProposal(id)).toMatchObject({
    subtotal: 10000,
    taxTotal: 2000,
    total: 12000,
  });
});

test('refuses a total above the amount limit', async () => {
  const { addProposal, editProposal } = await createTestStore();
  const { id } = await addProposal({
    lineItems: [createLineItem({ unitPrice: 1e14 })],
  });

  await expect(editProposal(id, { taxRate: '20' })).rejects.toMatchObject({
    code: 'AMOUNT_TOO_LARGE',
  });
});

test.each(['Sent', 'Accepted', 'Declined'])(
  'makes a %s proposal a draft at the first change',
  async status => {
    const { addProposal, editProposal, getProposal } = await createTestStore();
    const { id } = await addProposal({ status });

    await editProposal(id, { title: 'Another title' });

    expect(await getProposal(id)).toMatchObject({
      status: 'Draft',
      sentAt: null,
      decidedAt: null,
    });
  },
);

test('leaves a sent proposal as it is when the saved values are equal', async () => {
  const { addProposal, editProposal, getProposal } = await createTestStore();
  const proposal = await addProposal({ status: 'Sent' });

  await editProposal(proposal.id, {
    wizardStep: 4,
    title: proposal.title,
    notes: '',
    lineItems: proposal.lineItems,
  });

  expect(await getProposal(proposal.id)).toEqual(proposal);
});

test('keeps the status when the document options change', async () => {
  const { addProposal, getProposal, runThunk } = await createTestStore();
  const { id } = await addProposal({ status: 'Sent' });

  await runThunk(
    updateDocumentOptions({ proposalId: id, changes: { hasCoverPage: true } }),
  );

  expect(await getProposal(id)).toMatchObject({
    status: 'Sent',
    documentOptions: { hasCoverPage: true },
  });
});

test('resets the wizard step when the proposal is finished', async () => {
  const { addProposal, runThunk } = await createTestStore();
  const { id } = await addProposal({ wizardStep: 5 });

  const proposal = await runThunk(finishProposal(id));

  expect(proposal.wizardStep).toBe(1);
});

test('deletes the lines, revisions and decisions with the proposal', async () => {
  const { addProposal, runThunk, services } = await createTestStore();
  const { id } = await addProposal({ status: 'Accepted' });

  await runThunk(deleteProposal(id));

  expect(await dumpDatabase(services)).toMatchObject({
    proposal: [],
    lineItem: [],
    revision: [],
    decision: [],
  });
});
