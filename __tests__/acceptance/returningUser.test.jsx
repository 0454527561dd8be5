import { screen } from '@testing-library/react-native';
import { fillField, pressButton, runRowAction } from '../support/controls';
import { dumpDatabase } from '../support/databaseFaults';
import { renderApp } from '../support/renderApp';
import {
  createScreenStore,
  createStoreAtFreeLimit,
  renderAppAtFreeLimit,
} from '../support/screenFixtures';
import { createLineItem } from '../support/storeFixtures';

test('7. Free proposal limit: the paywall opens at three proposals, and a deletion allows another', async () => {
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

test('8. Premium unlock: a purchase allows a fourth proposal and a second profile', async () => {
  const { selectRows } = await renderAppAtFreeLimit();
  await pressButton('New proposal');

  await pressButton('Purchase');
  await pressButton('Next');
  await screen.findByLabelText('Client name');
  await pressButton('Close');
  await pressButton('Company profiles');
  await pressButton('Add');
  await fillField('Company name', 'Northline Workshops');
  await pressButton('Save');

  expect(await screen.findByText('Profile saved')).toBeOnTheScreen();
  expect(
    screen.queryByText('Purchase', { includeHiddenElements: true }),
  ).toBeNull();
  expect(await selectRows('SELECT id FROM proposal')).toHaveLength(4);
  expect(await selectRows('SELECT id FROM companyProfile')).toHaveLength(2);
});

test('9. Profile in use: deleting a profile that two proposals use is blocked, with the count', async () => {
  const { services, addProposal, selectRows } = await createScreenStore();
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

test('10. Duplicate: accepted PR-0002 gives a draft with the next number and the same items', async () => {
  const { services, addProposal, getProposal, selectRows } =
    await createScreenStore();
  const lines = [
    { description: 'Workshop', quantity: '2', unit: 'days', unitPrice: 90000 },
    {
      description: 'Design',
      quantity: '2.5',
      unitPrice: 10000,
      discountPct: '10',
    },
  ];
  await addProposal();
  await addProposal({
    status: 'Accepted',
    lineItems: lines.map(createLineItem),
  });
  await renderApp(services);

  await runRowAction(/Accepted, PR-0002/, 'Duplicate');

  await screen.findByText('Duplicated as PR-0003');
  const [{ id }] = await selectRows(
    "SELECT id FROM proposal WHERE number = 'PR-0003'",
  );
  expect(await getProposal(id)).toMatchObject({
    status: 'Draft',
    lineItems: lines,
  });
});

test('11. Offline purchase: an error toast appears and nothing changes', async () => {
  const { services } = await createStoreAtFreeLimit();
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
