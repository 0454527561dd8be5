import { screen, userEvent } from '@testing-library/react-native';
import { pressButton } from './controls';
import { createTestServices, renderApp } from './renderApp';
import { createTestStore } from './storeFixtures';

export function getStepTab(stepName) {
  return screen.getByRole('tab', { name: new RegExp(`, ${stepName}$`) });
}

export async function pressStep(stepName) {
  await userEvent.press(getStepTab(stepName));
}

/** Launches the app and opens the wizard on proposal PR-0001. */
export async function launchAndEdit(services, { isSent = false } = {}) {
  const app = await renderApp(services);
  await pressButton(/PR-0001/);
  await pressButton('Edit');
  if (isSent) await pressButton('Edit');
  await screen.findAllByRole('tab');
  return app;
}

/** Stores an exportable proposal with `fields`, and opens the wizard on it. */
export async function renderWizard(fields = {}, testStore) {
  testStore ??= await createTestStore(createTestServices());
  const { id } = await testStore.addProposal(fields);
  const app = await launchAndEdit(testStore.services, {
    isSent: Boolean(fields.status),
  });
  return { ...app, getStoredProposal: () => testStore.getProposal(id) };
}
