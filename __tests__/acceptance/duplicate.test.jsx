import { screen } from '@testing-library/react-native';
import { STATUS } from '../../src/domain/status';
import { runRowAction } from '../support/historyScreen';
import { createTestServices, renderApp } from '../support/renderApp';
import { createLineItem, createTestStore } from '../support/storeFixtures';

test('10. duplicating accepted PR-0002 creates a draft with the next number and the same items', async () => {
  const { services, addProposal, getProposal, selectRows } =
    await createTestStore(createTestServices());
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
    status: STATUS.ACCEPTED,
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
