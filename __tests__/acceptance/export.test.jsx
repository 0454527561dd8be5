import { screen } from '@testing-library/react-native';
import { PICKED_LOGO_URI } from '../../dev/fakes/createFakeServices';
import { pressButton } from '../support/controls';
import { findShownJob, renderDetail } from '../support/proposalScreens';
import { createTestServices } from '../support/renderApp';
import { createLineItem, createTestStore } from '../support/storeFixtures';

test('5. the PDF has the logo, sender, client, items, totals and terms, and is named by number', async () => {
  const testStore = await createTestStore(createTestServices());
  await testStore.addProfile({
    pickedLogoUri: PICKED_LOGO_URI,
    defaultTaxRate: '20',
  });
  const lineItems = [createLineItem({ description: 'Research workshop' })];
  await renderDetail({ lineItems, terms: 'Due in 14 days' }, testStore);

  await pressButton('Preview PDF');

  const { html, fileName } = await findShownJob(testStore.services);
  expect(html).toContain(PICKED_LOGO_URI);
  expect(html).toContain('Northline Studio');
  expect(html).toContain('Harbor Coffee Co.');
  expect(html).toContain('Research workshop');
  expect(html).toMatch(/Subtotal.+£100\.00.+£20\.00.+Total.+£120\.00/s);
  expect(html).toContain('Due in 14 days');
  expect(fileName).toBe('PR-0001.pdf');
});

test('6. sharing a draft and confirming marks it Sent and sets sentAt', async () => {
  const { services, getStoredProposal } = await renderDetail();
  services.getCurrentDate.mockReturnValue(new Date('2027-01-10T09:30:00Z'));

  await pressButton('Share');
  await screen.findByRole('heading', { name: 'Did you send it?' });
  await pressButton('Mark as sent');

  await screen.findByText('Revision 1 sent');
  expect(services.fileSharing.shareFile).toHaveBeenCalledTimes(1);
  expect(await getStoredProposal()).toMatchObject({
    status: 'Sent',
    sentAt: '2027-01-10T09:30:00.000Z',
  });
});
