import { screen, userEvent } from '@testing-library/react-native';
import {
  createAccount,
  createAccountAtFreeLimit,
  renderAppAtFreeLimit,
} from '../support/accountFixtures';
import { pressButton } from '../support/controls';
import { dumpDatabase } from '../support/databaseFaults';
import { runRowAction } from '../support/historyScreen';
import { renderApp } from '../support/renderApp';

test('free proposal limit: opens the paywall at three proposals, and creates one after a deletion', async () => {
  const { selectRows } = await renderAppAtFreeLimit();

  await pressButton('New proposal');

  expect(
    await screen.findByRole('radio', { name: /^Yearly/ }),
  ).toBeOnTheScreen();

  await pressButton('Close');
  await runRowAction(/^Website/, 'Delete');
  await pressButton('Delete');
  await screen.findByText('PR-0001 deleted');
  await pressButton('New proposal');
  await pressButton('Next');

  expect(await screen.findByLabelText('Client name')).toBeOnTheScreen();
  expect(
    await selectRows('SELECT number FROM proposal ORDER BY number'),
  ).toEqual([
    { number: 'PR-0002' },
    { number: 'PR-0003' },
    { number: 'PR-0004' },
  ]);
});

test('premium unlock: allows a fourth proposal and a second profile after a purchase', async () => {
  const { selectRows } = await renderAppAtFreeLimit();
  await pressButton('New proposal');

  await pressButton('Purchase');
  await pressButton('Next');
  await screen.findByLabelText('Client name');
  await pressButton('Close');
  await pressButton('Company profiles');
  await pressButton('Add');
  await userEvent.paste(
    screen.getByLabelText('Company name'),
    'Northline Workshops',
  );
  await pressButton('Save');

  expect(await screen.findByText('Profile saved')).toBeOnTheScreen();
  expect(
    screen.queryByText('Purchase', { includeHiddenElements: true }),
  ).toBeNull();
  expect(await selectRows('SELECT id FROM proposal')).toHaveLength(4);
  expect(await selectRows('SELECT id FROM companyProfile')).toHaveLength(2);
});

test('profile in use: blocks deleting a profile that two proposals use, and names the count', async () => {
  const { services, addProposal, selectRows } = await createAccount();
  await addProposal();
  await addProposal();
  await renderApp(services);
  await pressButton('Company profiles');
  await pressButton(/^Northline Studio/);

  await pressButton('Delete');

  expect(
    await screen.findByText(
      /^2 proposals use this profile, so it can’t be deleted\./,
    ),
  ).toBeOnTheScreen();
  expect(await selectRows('SELECT id FROM companyProfile')).toHaveLength(1);
});

test('offline purchase: shows an error toast and changes nothing when purchasing offline', async () => {
  const { services } = await createAccountAtFreeLimit();
  services.billing.setUnavailable(true);
  await renderApp(services);
  await pressButton('New proposal');
  const rowsBefore = await dumpDatabase(services);

  await pressButton('Purchase');

  expect(
    await screen.findByRole('alert', { name: 'Store unavailable, try again' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Purchase' })).toBeEnabled();
  expect(await dumpDatabase(services)).toEqual(rowsBefore);
});
