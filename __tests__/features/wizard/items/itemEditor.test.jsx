import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { finishProposal } from '../../../../src/store/slices/proposalsSlice';
import { pressButton } from '../../../support/controls';
import {
  addItem,
  createRegionalTestStore,
  fillFields,
  renderItemsStep,
} from '../../../support/renderItemsStep';
import { createLineItem } from '../../../support/storeFixtures';

describe('typed numbers', () => {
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

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a whole number.',
    );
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
});

describe('a new item', () => {
  let step;

  beforeEach(async () => {
    step = await renderItemsStep({ taxRate: '20' });
    await pressButton('Add item');
    await fillFields({ Description: 'Hosting', 'Unit price': '110' });
  });

  test('shows its total while it is typed', async () => {
    await fillFields({ Quantity: '60', Discount: '10' });

    expect(screen.getByLabelText('Line total, $5,940.00')).toBeOnTheScreen();
  });

  test('is saved by Add another, which clears the form', async () => {
    await pressButton('Add another');

    expect(step.listLineValues('description')).toEqual(['Hosting']);
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('');
  });

  test('is the last one when Done follows Add another', async () => {
    await pressButton('Add another');

    await pressButton('Done');

    expect(screen.queryByLabelText('Description')).toBeNull();
    expect(step.listLineValues('description')).toEqual(['Hosting']);
  });

  test('keeps its input when closing is cancelled', async () => {
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Hosting');
  });

  test.each([
    ['radio', 'Not taxed', 'Total, $110.00'],
    ['radio', 'Monthly', 'Total, $132.00 a month'],
    ['switch', 'Optional item', 'Total, $0.00'],
  ])('with the %s "%s" gives "%s"', async (role, name, expectedTotal) => {
    await pressButton('More options');

    await userEvent.press(screen.getByRole(role, { name }));
    await pressButton('Done');

    expect(screen.getByLabelText(expectedTotal)).toBeOnTheScreen();
  });

  test('can have its own tax rate', async () => {
    await pressButton('More options');

    await userEvent.press(screen.getByRole('radio', { name: 'Other rate' }));
    await fillFields({ 'Tax rate': '5' });
    await pressButton('Done');

    expect(screen.getByLabelText('Tax 5%, $5.50')).toBeOnTheScreen();
  });
});

describe('past items', () => {
  const pastItem = {
    description: 'Hosting',
    details: 'Daily backups',
    unit: 'sites',
    unitPrice: 12_00,
    billingPeriod: 'month',
  };

  async function renderWithPastItem(content) {
    const testStore = await createRegionalTestStore();
    const { id } = await testStore.addProposal({
      currency: 'USD',
      lineItems: [createLineItem(pastItem)],
    });
    await testStore.runThunk(finishProposal(id));
    return renderItemsStep(content, testStore);
  }

  test('a suggestion fills in the form', async () => {
    const { getDraft } = await renderWithPastItem();
    await pressButton('Add item');

    await fillFields({ Description: 'Host' });
    await pressButton(/^Hosting/);
    await pressButton('Done');

    expect(getDraft().lineItems).toMatchObject([pastItem]);
  });

  test.each([
    ['USD', 12_00],
    ['EUR', 0],
  ])(
    'one quoted in USD is added to a draft in %s at %d',
    async (currency, unitPrice) => {
      const { getDraft } = await renderWithPastItem({ currency });
      await pressButton('More actions');
      await pressButton('Add from past items');

      await userEvent.press(
        await screen.findByRole('checkbox', { name: /^Hosting/ }),
      );
      await pressButton('Add 1 item');

      expect(getDraft().lineItems).toMatchObject([{ ...pastItem, unitPrice }]);
    },
  );
});

describe('unpriced items', () => {
  const lineItems = [
    createLineItem({ description: 'Logo', unitPrice: 0 }),
    createLineItem({ description: 'Workshop', unitPrice: 900_00 }),
    createLineItem({ description: 'Guidelines', unitPrice: 0 }),
  ];

  test('are counted above the list', async () => {
    await renderItemsStep({ lineItems });

    expect(screen.getByText('2 items have no price yet.')).toBeOnTheScreen();
  });

  test('are priced one after another with Return', async () => {
    const { listLineValues } = await renderItemsStep({ lineItems });
    await pressButton('Add prices');

    await fillFields({ 'Unit price': '500' });
    fireEvent(screen.getByLabelText('Unit price'), 'submitEditing');
    await screen.findByDisplayValue('Guidelines');
    await fillFields({ 'Unit price': '250' });
    await pressButton('Done');

    expect(listLineValues('unitPrice')).toEqual([500_00, 900_00, 250_00]);
  });

  test('continue with the next one after a delete', async () => {
    const { listLineValues } = await renderItemsStep({ lineItems });
    await pressButton('Add prices');

    await pressButton('Delete');

    expect(listLineValues('description')).toEqual(['Workshop', 'Guidelines']);
    expect(screen.getByLabelText('Description')).toHaveDisplayValue(
      'Guidelines',
    );
  });
});
