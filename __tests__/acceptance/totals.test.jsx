import { screen } from '@testing-library/react-native';
import { fillFields, pressButton } from '../support/controls';
import { createTestServices, renderApp } from '../support/renderApp';
import { addItem } from '../support/renderItemsStep';
import { createTestStore } from '../support/storeFixtures';

test('3. two lines at 20% tax give the subtotal, tax and total', async () => {
  const { services, addProfile } = await createTestStore(createTestServices());
  await addProfile({ defaultTaxRate: '20' });
  await renderApp(services);
  await pressButton('Create a proposal');
  await pressButton('Next');
  await fillFields({
    'Project title': 'Website redesign',
    'Client name': 'Harbor Coffee Co.',
  });
  await pressButton('Next');
  await screen.findByLabelText('Introduction');
  await pressButton('Next');

  await addItem({ Quantity: '2', 'Unit price': '150.00' });
  await addItem({ Quantity: '1', 'Unit price': '100.00', Discount: '10' });

  expect(screen.getByLabelText('Subtotal, £390.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tax 20%, £78.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total, £468.00')).toBeOnTheScreen();
});
