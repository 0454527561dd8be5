import { screen } from '@testing-library/react-native';
import { dumpDatabase } from '../support/databaseFaults';
import { renderApp } from '../support/renderApp';

test('1. a fresh install shows the empty history with a create button, and has no profiles', async () => {
  const { services } = await renderApp();

  expect(
    screen.getByRole('heading', { name: 'No proposals yet' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Create a proposal' }),
  ).toBeEnabled();
  expect((await dumpDatabase(services)).companyProfile).toEqual([]);
});
