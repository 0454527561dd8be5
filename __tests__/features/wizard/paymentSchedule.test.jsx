import { screen } from '@testing-library/react-native';
import { updateDocumentOptions } from '../../../src/store/slices/proposalsSlice';
import { fillField, pressButton } from '../../support/controls';
import { createScreenStore } from '../../support/screenFixtures';
import { createLineItem } from '../../support/storeFixtures';
import { launchAndEdit, renderWizard } from '../../support/wizardScreens';

function renderSchedule(percents) {
  const installments = percents.map((percent, index) => ({
    label: `Phase ${index + 1}`,
    percent,
  }));
  return renderWizard({ wizardStep: 5, installments });
}

test('shows a preset’s amounts, which add up to the total', async () => {
  await renderWizard({
    wizardStep: 5,
    lineItems: [createLineItem({ unitPrice: 10001 })],
  });
  await pressButton(/^Add a payment schedule/);

  await pressButton(/^50 \/ 50/);

  expect(screen.getByText('£50.01')).toBeOnTheScreen();
  expect(screen.getByText('£50.00')).toBeOnTheScreen();
});

test('labels a preset in the document’s language', async () => {
  const { addProposal, runThunk, services } = await createScreenStore();
  const { id } = await addProposal({ wizardStep: 5 });
  await runThunk(
    updateDocumentOptions({ proposalId: id, changes: { language: 'fr' } }),
  );
  await launchAndEdit(services);
  await pressButton(/^Add a payment schedule/);

  await pressButton(/^30 \/ 70/);

  expect(screen.getByLabelText('Payment 1')).toHaveDisplayValue(
    'À la commande',
  );
});

test('blocks Preview PDF while the percentages do not sum to 100', async () => {
  await renderSchedule(['30', '70']);

  await fillField('Percent for payment 2', '60');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'These payments add up to 90%, not 100%.',
  );
  expect(screen.getByRole('button', { name: 'Preview PDF' })).toBeDisabled();
});

test('reopens an invalid percentage as it was typed, with its error', async () => {
  await renderSchedule(['30', '70']);
  await fillField('Percent for payment 2', '700');
  await pressButton('Close');

  await pressButton('Edit');

  expect(await screen.findByText('The maximum is 100%.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Percent for payment 2')).toHaveDisplayValue(
    '700',
  );
});

test('gives a new payment the remaining percentage', async () => {
  await renderSchedule(['62.5']);

  await pressButton('Add payment');

  expect(screen.getByLabelText('Percent for payment 2')).toHaveDisplayValue(
    '37.5',
  );
  expect(screen.getByText('£37.50')).toBeOnTheScreen();
});

test('stores the rows that remain after one is removed', async () => {
  const { getStoredProposal } = await renderSchedule(['20', '30', '50']);

  await pressButton('Remove payment 2');
  await fillField('Percent for payment 2', '80');
  await pressButton('Back');

  expect((await getStoredProposal()).installments).toEqual([
    { label: 'Phase 1', percent: '20' },
    { label: 'Phase 3', percent: '80' },
  ]);
});

test('removes the schedule after a confirmation', async () => {
  await renderSchedule(['30', '70']);
  await pressButton('Remove');

  await pressButton('Remove');

  expect(await screen.findByText('Add a payment schedule')).toBeOnTheScreen();
});

test('offers no thirteenth payment', async () => {
  await renderSchedule(Array(11).fill('8'));

  await pressButton('Add payment');

  expect(screen.queryByRole('button', { name: 'Add payment' })).toBeNull();
  expect(
    screen.getByText('A schedule can have up to 12 payments.'),
  ).toBeOnTheScreen();
});

test('is not offered when everything recurs', async () => {
  await renderWizard({
    wizardStep: 5,
    lineItems: [createLineItem({ billingPeriod: 'month' })],
  });

  expect(screen.queryByText(/payment schedule/i)).toBeNull();
});
