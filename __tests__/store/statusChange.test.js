import { createLineItem, createTestStore } from '../support/storeFixtures';

const NOW = new Date(2027, 0, 9, 12).toISOString();

test.each([
  ['Draft', 'Sent', null],
  ['Sent', 'Accepted', NOW],
  ['Sent', 'Declined', NOW],
  ['Accepted', 'Declined', NOW],
  ['Declined', 'Accepted', NOW],
  ['Accepted', 'Sent', null],
  ['Declined', 'Sent', null],
])('marks a %s proposal as %s', async (initialStatus, status, decidedAt) => {
  const { addProposal, markProposal } = await createTestStore();
  const { id } = await addProposal({ status: initialStatus });

  const proposal = await markProposal(id, status);

  expect(proposal).toMatchObject({
    status,
    sentAt: NOW,
    decidedAt,
    revisionCount: 1,
  });
});

test.each([
  ['Draft', 'Accepted'],
  ['Draft', 'Declined'],
  ['Sent', 'Sent'],
  ['Sent', 'Draft'],
])('refuses to mark a %s proposal as %s', async (initialStatus, status) => {
  const { addProposal, markProposal } = await createTestStore();
  const { id } = await addProposal({ status: initialStatus });

  await expect(markProposal(id, status)).rejects.toMatchObject({
    code: 'INVALID_STATUS_TRANSITION',
  });
});

test('lists what is missing when an incomplete draft is marked as sent', async () => {
  const { addProposal, markProposal } = await createTestStore();
  const { id } = await addProposal({ clientName: '', lineItems: [] });

  await expect(markProposal(id, 'Sent')).rejects.toMatchObject({
    code: 'PROPOSAL_INCOMPLETE',
    details: { issues: [{ field: 'clientName' }, { field: 'lineItems' }] },
  });
});

test('resets the wizard step when the proposal is sent', async () => {
  const { addProposal } = await createTestStore();

  const proposal = await addProposal({ wizardStep: 4, status: 'Sent' });

  expect(proposal.wizardStep).toBe(1);
});

describe('an acceptance with a chosen option', () => {
  async function acceptWithOption() {
    const testStore = await createTestStore();
    const option = createLineItem({
      id: 'option',
      unitPrice: 2500,
      isOptional: true,
    });
    const { id } = await testStore.addProposal({
      status: 'Sent',
      lineItems: [createLineItem(), option],
    });
    await testStore.markProposal(id, 'Accepted', {
      selectedLineItemIds: ['option'],
    });
    return { ...testStore, proposalId: id };
  }

  test('sets the stored total', async () => {
    const { getProposal, proposalId } = await acceptWithOption();

    expect(await getProposal(proposalId)).toMatchObject({
      total: 12500,
      selectedLineItemIds: ['option'],
    });
  });

  test('stops counting when the decision is corrected', async () => {
    const { markProposal, proposalId } = await acceptWithOption();

    const proposal = await markProposal(proposalId, 'Sent');

    expect(proposal).toMatchObject({ total: 10000, selectedLineItemIds: [] });
  });

  test('stops counting after an edit of the text', async () => {
    const { editProposal, getProposal, proposalId } = await acceptWithOption();

    await editProposal(proposalId, { notes: 'Starts in March' });

    expect(await getProposal(proposalId)).toMatchObject({
      total: 10000,
      selectedLineItemIds: [],
    });
  });
});
