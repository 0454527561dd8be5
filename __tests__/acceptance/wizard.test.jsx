import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../support/controls';
import { createTestServices, renderApp } from '../support/renderApp';
import { createTestStore } from '../support/storeFixtures';
import { getStepTab, launchAndEdit } from '../support/wizardScreens';

test('profile required: Next is enabled only after a profile is created inline', async () => {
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

test('draft resume: a draft left at step 3 reopens there with its data after a restart', async () => {
  const { addProfile, services } = await createTestStore(createTestServices());
  await addProfile();
  const { unmount } = await renderApp(services);
  await pressButton('Create a proposal');
  await pressButton('Next');
  await fillField('Project title', 'Website redesign');
  await fillField('Client name', 'Harbor Coffee Co.');
  await pressButton('Next');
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
