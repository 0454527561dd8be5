import { screen, userEvent } from '@testing-library/react-native';
import { pressButton } from './controls';
import { renderApp } from './renderApp';
import { createScreenStore } from './screenFixtures';

export function getStepTab(stepName) {
  return screen.getByRole('tab', { name: new RegExp(`, ${stepName}$`) });
}

export async function pressStep(stepName) {
  await userEvent.press(getStepTab(stepName));
}

/** Launches the app and opens the wizard on the proposal with `number`. */
export async function launchAndEdit(
  services,
  { number = 'PR-0001', isSent = false } = {},
) {
  const app = await renderApp(services);
  await pressButton(new RegExp(number));
  await pressButton('Edit');
  if (isSent) await pressButton('Edit');
  await screen.findAllByRole('tab');
  return app;
}

/** Stores an exportable proposal with `fields`, and opens the wizard on it. */
export async function renderWizard(fields = {}, testStore) {
  testStore ??= await createScreenStore();
  const { id, number } = await testStore.addProposal(fields);
  const app = await launchAndEdit(testStore.services, {
    number,
    isSent: Boolean(fields.status),
  });
  return { ...app, getStoredProposal: () => testStore.getProposal(id) };
}
