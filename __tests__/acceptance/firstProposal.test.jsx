import { screen } from '@testing-library/react-native';
import { PICKED_LOGO_URI } from '../../dev/fakes/createFakeServices';
import { fillField, fillFields, pressButton } from '../support/controls';
import { dumpDatabase } from '../support/databaseFaults';
import { findShownJob, renderDetail } from '../support/proposalScreens';
import { renderApp } from '../support/renderApp';
import { addItem } from '../support/renderItemsStep';
import { createScreenStore } from '../support/screenFixtures';
import { createLineItem } from '../support/storeFixtures';
import { getStepTab, launchAndEdit } from '../support/wizardScreens';

/** Launches the app with one profile, and completes steps 1 and 2 of a new proposal. */
async function startProposal(profileFields) {
  const { addProfile, services } = await createScreenStore();
  await addProfile(profileFields);
  const app = await renderApp(services);
  await pressButton('Create a proposal');
  await pressButton('Next');
  await fillFields({
    'Project title': 'Website redesign',
    'Client name': 'Harbor Coffee Co.',
  });
  await pressButton('Next');
  await screen.findByLabelText('Scope');
  return app;
}

test('1. Empty start: a fresh install has an empty history, a create button and no profiles', async () => {
  const { services } = await renderApp();

  expect(
    screen.getByRole('heading', { name: 'No proposals yet' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Create a proposal' }),
  ).toBeEnabled();
  expect((await dumpDatabase(services)).companyProfile).toEqual([]);
});

test('2. Profile required: Next is enabled only after a profile is created inline', async () => {
  await renderApp();
  await pressButton('Create a proposal');
  await fillField('Company name', 'Northline Studio');
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();

  await pressButton('Create profile');

  expect(
    await screen.findByRole('radio', { name: /^Northline Studio/ }),
  ).toBeChecked();
  expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
});

test('3. Totals: two lines at 20% tax give the subtotal, tax and total', async () => {
  await startProposal({ defaultTaxRate: '20' });
  await pressButton('Next');

  await addItem({ Quantity: '2', 'Unit price': '150.00' });
  await addItem({ Quantity: '1', 'Unit price': '100.00', Discount: '10' });

  expect(screen.getByLabelText('Subtotal, £390.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tax 20%, £78.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total, £468.00')).toBeOnTheScreen();
});

test('4. Draft resume: a draft left at step 3 reopens there with its data after a restart', async () => {
  const { services, unmount } = await startProposal();
  await fillField('Scope', 'Twelve page layouts');
  await screen.findByText('PR-0001 · Draft saved');
  unmount();

  await launchAndEdit(services);

  expect(getStepTab('Scope')).toBeSelected();
  expect(screen.getByLabelText('Scope')).toHaveDisplayValue(
    'Twelve page layouts',
  );
  await pressButton('Back');
  expect(screen.getByLabelText('Project title')).toHaveDisplayValue(
    'Website redesign',
  );
  expect(screen.getByLabelText('Client name')).toHaveDisplayValue(
    'Harbor Coffee Co.',
  );
});

test('5. PDF export: the PDF has the logo, sender, client, items, totals and terms, and is named by number', async () => {
  const testStore = await createScreenStore();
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

test('6. Share flow: sharing a draft and confirming marks it Sent and sets sentAt', async () => {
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
