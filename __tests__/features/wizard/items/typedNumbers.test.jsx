import { screen } from '@testing-library/react-native';
import { fillFields, pressButton } from '../../../support/controls';
import {
  addItem,
  createRegionalTestStore,
  renderItemsStep,
} from '../../../support/renderItemsStep';

test('stores the price 19.99 as 1999', async () => {
  const { listLineValues } = await renderItemsStep();

  await addItem({ 'Unit price': '19.99' });

  expect(listLineValues('unitPrice')).toEqual([1999]);
});

test('accepts decimal commas in English with a German region', async () => {
  const testStore = await createRegionalTestStore({
    regionCode: 'DE',
    decimalSeparator: ',',
  });
  await renderItemsStep({}, testStore);

  await addItem({ Quantity: '1,5', 'Unit price': '80,50', Discount: '12,5' });
  await pressButton('USD · No tax');
  await fillFields({ 'Tax rate': '5,5' });
  await pressButton('Save');

  // The en-DE currency format differs between ICU versions.
  expect(screen.getByLabelText(/^Subtotal, \D*105[.,]66/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Tax 5,5 %, \D*5[.,]81/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Total, \D*111[.,]47/)).toBeOnTheScreen();
});

test('totals yen without decimals', async () => {
  const { listLineValues } = await renderItemsStep({
    currency: 'JPY',
    taxRate: '10',
  });

  await addItem({ Quantity: '3', 'Unit price': '1235' });

  expect(listLineValues('unitPrice')).toEqual([1235]);
  expect(screen.getByLabelText('Subtotal, ¥3,705')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tax 10%, ¥371')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total, ¥4,076')).toBeOnTheScreen();
});

test('rejects a fraction of a yen', async () => {
  const { getDraft } = await renderItemsStep({ currency: 'JPY' });

  await addItem({ 'Unit price': '4.5' });

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number.');
  expect(getDraft().lineItems).toEqual([]);
});

test('totals a large rupiah amount', async () => {
  await renderItemsStep({ currency: 'IDR', taxRate: '11' });

  await addItem({ Quantity: '12', 'Unit price': '7,500,000,000' });

  expect(
    screen.getByLabelText('Total, IDR 99,900,000,000.00'),
  ).toBeOnTheScreen();
});

test('names the limit that quantity × price exceeds', async () => {
  const { getDraft } = await renderItemsStep();

  await addItem({ Quantity: '999999999', 'Unit price': '999999999.99' });

  expect(screen.getByRole('alert')).toHaveTextContent(
    'No price or total can be more than $1,000,000,000,000.00.',
  );
  expect(getDraft().lineItems).toEqual([]);
});
