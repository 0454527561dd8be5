import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../support/controls';
import { injectWriteFailure } from '../../support/databaseFaults';
import { createScreenStore } from '../../support/screenFixtures';
import { renderWizard } from '../../support/wizardScreens';

const SAVE_LABEL = /^Save for future proposals/;

async function renderTermsStep(profileFields, proposalFields) {
  const testStore = await createScreenStore();
  await testStore.addProfile(profileFields);
  await renderWizard({ wizardStep: 5, ...proposalFields }, testStore);
  return testStore;
}

test.each([
  ['Terms', { terms: 'By transfer', paymentDetails: null }],
  ['Payment details', { terms: null, paymentDetails: 'By transfer' }],
])('fills the next proposal with saved %s', async (label, expectedFields) => {
  const { addProposal } = await renderTermsStep();
  await fillField(label, 'By transfer\n');

  await pressButton(`Save for future proposals, ${label}`);

  expect(await addProposal()).toMatchObject(expectedFields);
});

test('keeps terms out of the next proposal unless they are saved', async () => {
  const { addProposal } = await renderTermsStep();
  await fillField('Terms', 'Net 60');

  await pressButton('Preview PDF');
  await screen.findByTestId('pdf-view');

  expect((await addProposal()).terms).toBeNull();
});

test('removes the offer once the text is saved', async () => {
  await renderTermsStep({}, { terms: 'Net 60' });

  await pressButton(SAVE_LABEL);

  expect(screen.getByText('Saved to your company profile')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: SAVE_LABEL })).toBeNull();
});

test.each([
  ['blank terms', null],
  ['the profile’s own terms', 'Net 14'],
  ['terms of 20,001 characters', 'x'.repeat(20001)],
])('does not offer to save %s', async (_description, terms) => {
  await renderTermsStep({ defaultTerms: 'Net 14' }, { terms });

  expect(screen.queryByRole('button', { name: SAVE_LABEL })).toBeNull();
});

test('Undo restores the terms that were replaced', async () => {
  const { addProposal } = await renderTermsStep(
    { defaultTerms: 'Net 14' },
    { terms: 'Net 60' },
  );
  await pressButton(SAVE_LABEL);

  await pressButton('Undo');

  expect((await addProposal()).terms).toBe('Net 14');
});

test('shows a failed save and keeps the offer', async () => {
  const { services } = await renderTermsStep({}, { terms: 'Net 60' });
  await injectWriteFailure(services);

  await pressButton(SAVE_LABEL);

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  expect(screen.getByRole('button', { name: SAVE_LABEL })).toBeOnTheScreen();
});
