import { screen } from '@testing-library/react-native';
import { createAccount } from './accountFixtures';
import { pressButton } from './controls';
import { renderApp } from './renderApp';

/** Starts a premium account with one profile per entry of `profiles`. The first is the default. */
export async function openProfileList(profiles = []) {
  const account = await createAccount({ isPremium: true });
  for (const fields of profiles) await account.addProfile(fields);
  await renderApp(account.services);
  await pressButton('Company profiles');
  return account;
}

export async function openNewProfile() {
  const account = await openProfileList();
  await pressButton('Add');
  return account;
}

export async function openStoredProfile(fields) {
  const account = await openProfileList([fields]);
  await pressButton(/^Northline Studio/);
  return account;
}

export async function saveProfile() {
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Company profiles' });
}
