import { screen, userEvent } from '@testing-library/react-native';
import {
  fillFields,
  pressButton,
  selectPickerOption,
} from '../../../support/controls';
import { renderItemsStep } from '../../../support/renderItemsStep';
import { createLineItem } from '../../../support/storeFixtures';

const lineItems = [createLineItem({ unitPrice: 12_50 })];

describe('the currency and tax sheet', () => {
  async function saveCurrency(optionLabel) {
    await pressButton(/ · No tax$/);
    await pressButton(/^Currency,/);
    await selectPickerOption('Currency', optionLabel);
    await pressButton('Save');
  }

  test('changes the tax rate without a question', async () => {
    await renderItemsStep({ lineItems });
    await pressButton('USD · No tax');

    await fillFields({ 'Tax rate': '20' });
    await pressButton('Save');

    expect(screen.getByLabelText('Total, $15.00')).toBeOnTheScreen();
  });

  test('changes the currency without a question while there are no prices', async () => {
    await renderItemsStep();

    await saveCurrency('JPY · Japanese Yen');

    expect(
      screen.getByRole('button', { name: 'JPY · No tax' }),
    ).toBeOnTheScreen();
  });

  test('shows what a currency change does to a price', async () => {
    await renderItemsStep({ lineItems });

    await saveCurrency('JPY · Japanese Yen');

    expect(
      screen.getByText('Nothing is converted: $12.50 becomes ¥13.'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Change', 'JPY', 13, 2],
    ['Cancel', 'USD', 12_50, 2_00],
  ])(
    'after %s the draft is in %s',
    async (answer, currency, unitPrice, overallDiscountAmount) => {
      const { getDraft } = await renderItemsStep({
        lineItems,
        overallDiscountAmount: 2_00,
      });
      await saveCurrency('JPY · Japanese Yen');

      await pressButton(answer);

      expect(getDraft()).toMatchObject({
        currency,
        overallDiscountAmount,
        lineItems: [{ unitPrice }],
      });
    },
  );

  test('asks before prices start to include tax', async () => {
    const { getDraft } = await renderItemsStep({ lineItems });
    await pressButton('USD · No tax');
    await pressButton('More options');

    await userEvent.press(
      screen.getByRole('switch', { name: 'Prices include tax' }),
    );
    await pressButton('Save');

    expect(
      screen.getByText('The prices keep their figures, and will include tax.'),
    ).toBeOnTheScreen();
    expect(getDraft().pricesIncludeTax).toBe(false);
  });

  test('refuses a currency in which a price exceeds the limit', async () => {
    const { getDraft } = await renderItemsStep({
      currency: 'JPY',
      lineItems: [createLineItem({ unitPrice: 1e13 })],
    });

    await saveCurrency('EUR · Euro');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'No price or total can be more than €1,000,000,000,000.00.',
    );
    expect(getDraft().currency).toBe('JPY');
  });

  test('withdraws the Undo of a line that was priced in the old currency', async () => {
    await renderItemsStep({ lineItems });
    await pressButton(/^Design/);
    await pressButton('Delete');

    await saveCurrency('JPY · Japanese Yen');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('the overall discount', () => {
  async function saveDiscount(typeLabel, text) {
    await pressButton('More actions');
    await pressButton(/^Overall discount/);
    await userEvent.press(screen.getByRole('radio', { name: typeLabel }));
    await fillFields({ Discount: text });
    await pressButton('Save');
  }

  test.each([
    ['Percentage', 'Total, $11.25'],
    ['Amount', 'Total, $2.50'],
  ])('of 10 as a %s gives "%s"', async (typeLabel, expectedTotal) => {
    await renderItemsStep({ lineItems });

    await saveDiscount(typeLabel, '10');

    expect(screen.getByLabelText(expectedTotal)).toBeOnTheScreen();
  });

  test('cannot be above the subtotal', async () => {
    const { getDraft } = await renderItemsStep({ lineItems });

    await saveDiscount('Amount', '12.51');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The discount can’t be more than the subtotal.',
    );
    expect(getDraft().overallDiscountAmount).toBeNull();
  });

  test('is kept and marked when the subtotal falls below it', async () => {
    await renderItemsStep({ lineItems, overallDiscountAmount: 10_00 });
    await pressButton(/^Design/);

    await fillFields({ 'Unit price': '5' });
    await pressButton('Done');

    expect(
      screen.getByRole('button', {
        name: 'Overall discount, More than the subtotal, $10.00',
      }),
    ).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await renderItemsStep({ lineItems, overallDiscountPct: '10' });
    await pressButton('Overall discount, 10%');

    await pressButton('Remove');

    expect(screen.getByLabelText('Total, $12.50')).toBeOnTheScreen();
  });

  test('is not offered when every line recurs', async () => {
    await renderItemsStep({
      lineItems: [createLineItem({ billingPeriod: 'month' })],
    });

    await pressButton('More actions');

    expect(
      screen.queryByRole('button', { name: /^Overall discount/ }),
    ).toBeNull();
  });
});

test('a breakdown too tall for the footer opens from the total', async () => {
  await renderItemsStep({
    lineItems: ['1', '2', '3', '4', '5', '6', '7'].map(taxRate =>
      createLineItem({ taxRate }),
    ),
  });

  await pressButton('Total, $728.00');

  expect(screen.getByLabelText('Tax 7% on $100.00, $7.00')).toBeOnTheScreen();
});

test('names both taxes of a line that has its own rates', async () => {
  await renderItemsStep({
    taxName: 'GST',
    secondTaxName: 'PST',
    secondTaxRate: '7',
    lineItems: [createLineItem({ taxRate: '5', secondTaxRate: '10' })],
  });

  expect(screen.getByText('GST 5% + PST 10%')).toBeOnTheScreen();
});
