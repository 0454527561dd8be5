import { screen } from '@testing-library/react-native';
import { pressButton } from './controls';
import { renderApp } from './renderApp';
import { createScreenStore } from './screenFixtures';

/** Starts the app with premium and one profile per entry of `profiles`. The first is the default. */
export async function openProfileList(profiles = []) {
  const testStore = await createScreenStore({ isPremium: true });
  for (const fields of profiles) await testStore.addProfile(fields);
  await renderApp(testStore.services);
  await pressButton('Company profiles');
  return testStore;
}

export async function openNewProfile() {
  const testStore = await openProfileList();
  await pressButton('Add');
  return testStore;
}

export async function openStoredProfile(fields) {
  const testStore = await openProfileList([fields]);
  await pressButton(/^Northline Studio/);
  return testStore;
}

export async function saveProfile() {
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Company profiles' });
}
