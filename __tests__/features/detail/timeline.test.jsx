import { screen } from '@testing-library/react-native';
import { createSampleSignature } from '../../../dev/samples/signature';
import { pressButton } from '../../support/controls';
import { injectReadFailure } from '../../support/databaseFaults';
import {
  findShownJob,
  getSharedJob,
  openDetail,
  storeProposal,
} from '../../support/proposalScreens';
import { createLineItem } from '../../support/storeFixtures';

async function storeSignedProposal() {
  const fixture = await storeProposal({ status: 'Sent' });
  await fixture.markProposal(fixture.proposalId, 'Accepted', {
    signature: createSampleSignature(),
  });
  return fixture;
}

/** Opens a draft of £250.00 whose first revision was signed at £100.00. */
async function renderRevisedDraft() {
  const { services, proposalId, editProposal } = await storeSignedProposal();
  await editProposal(proposalId, {
    lineItems: [createLineItem({ unitPrice: 25000 })],
  });
  await openDetail(services);
  return services;
}

test('opens a revision as it was sent', async () => {
  const services = await renderRevisedDraft();

  await pressButton('Revision 1 sent, 9 Jan 2027 · £100.00');

  const { html } = await findShownJob(services);
  expect(html).toContain('£100.00');
  expect(html).not.toContain('£250.00');
});

test('offers no design or document options for a revision', async () => {
  const services = await renderRevisedDraft();

  await pressButton(/^Revision 1 sent/);

  await findShownJob(services);
  expect(screen.queryByRole('radio')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Document options' })).toBeNull();
});

test('opens a signature as the signed copy', async () => {
  const services = await renderRevisedDraft();

  await pressButton(/^Signed by Maya Okafor/);

  expect((await findShownJob(services)).html).toContain('Maya Okafor');
});

test('shares the signed copy after an edit', async () => {
  const services = await renderRevisedDraft();

  await pressButton('Share signed copy');

  expect(getSharedJob(services).html).toMatch(/£100\.00.+Maya Okafor/s);
});

test('does not offer to mark a draft Sent after sharing an earlier revision', async () => {
  const services = await renderRevisedDraft();
  await pressButton(/^Revision 1 sent/);
  await findShownJob(services);

  await pressButton('Share');

  expect(services.fileSharing.shareFile).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Did you send it?')).toBeNull();
});

test('keeps a signature, with the date of the correction, when the decision is corrected', async () => {
  const { services } = await storeSignedProposal();
  await openDetail(services);

  await pressButton('Change status');
  await pressButton(/^Mark declined/);

  expect(
    await screen.findByText('Status changed on 9 Jan 2027'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Signed by Maya Okafor')).toBeOnTheScreen();
});

test('shows the events on Retry after a failed read', async () => {
  const { services } = await storeProposal({ status: 'Sent' });
  await injectReadFailure(services, 'FROM decision');
  await openDetail(services);
  await screen.findByText('The timeline couldn’t be loaded.');

  await pressButton('Retry');

  expect(await screen.findByText('Revision 1 sent')).toBeOnTheScreen();
});
