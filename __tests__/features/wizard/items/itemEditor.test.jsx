import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { fillFields, pressButton } from '../../../support/controls';
import { renderItemsStep } from '../../../support/renderItemsStep';
import { createLineItem } from '../../../support/storeFixtures';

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

test('an untaxed item that is given its own rate gets no second rate', async () => {
  const { getDraft } = await renderItemsStep({
    lineItems: [createLineItem({ taxRate: '0', secondTaxRate: '0' })],
  });
  await pressButton(/^Design/);

  await userEvent.press(screen.getByRole('radio', { name: 'Other rate' }));
  await fillFields({ 'Tax rate': '5' });
  await pressButton('Done');

  expect(getDraft().lineItems).toMatchObject([
    { taxRate: '5', secondTaxRate: null },
  ]);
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

describe('a double tap', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test.each([
    ['Duplicate', /^Logo/, ['Logo', 'Logo', 'Guidelines']],
    ['Delete', 'Add prices', ['Guidelines']],
  ])(
    'on %s acts once',
    async (buttonName, sheetButtonName, expectedDescriptions) => {
      const { listLineValues } = await renderItemsStep({
        lineItems: ['Logo', 'Guidelines'].map(description =>
          createLineItem({ description, unitPrice: 0 }),
        ),
      });
      await pressButton(sheetButtonName);

      await pressButton(buttonName);
      await userEvent.press(screen.getByRole('button', { name: buttonName }));

      expect(listLineValues('description')).toEqual(expectedDescriptions);
    },
  );
});
