import { calculateTaxBreakdown } from '../../src/domain/taxes';

const createPricedLine = (net, lineItem = {}) => ({ net, lineItem });

test('charges a second tax on the same base', () => {
  const proposal = {
    taxName: 'GST',
    taxRate: '5',
    secondTaxName: 'QST',
    secondTaxRate: '9.975',
  };

  expect(
    calculateTaxBreakdown(proposal, [createPricedLine(600000)], 0),
  ).toEqual([
    { name: 'GST', rate: '5', taxableAmount: 600000, taxAmount: 30000 },
    { name: 'QST', rate: '9.975', taxableAmount: 600000, taxAmount: 59850 },
  ]);
});

test('spreads the overall discount over the rates by their nets', () => {
  const pricedLines = [
    createPricedLine(30000),
    createPricedLine(10000, { taxRate: '5.5' }),
  ];

  expect(
    calculateTaxBreakdown({ taxRate: '20' }, pricedLines, 4000),
  ).toMatchObject([
    { rate: '5.5', taxableAmount: 9000, taxAmount: 495 },
    { rate: '20', taxableAmount: 27000, taxAmount: 5400 },
  ]);
});

test('compares rates as numbers', () => {
  const pricedLines = [
    createPricedLine(3),
    createPricedLine(3, { taxRate: '20.0' }),
  ];

  expect(
    calculateTaxBreakdown({ taxRate: '20' }, pricedLines, 0),
  ).toMatchObject([{ taxableAmount: 6, taxAmount: 1 }]);
});

test('leaves an untaxed line out of the base', () => {
  const pricedLines = [
    createPricedLine(10000),
    createPricedLine(5000, { taxRate: '0', secondTaxRate: '0' }),
  ];

  expect(
    calculateTaxBreakdown({ taxRate: '20' }, pricedLines, 0),
  ).toMatchObject([{ taxableAmount: 10000 }]);
});

test('extracts both taxes from prices that include them', () => {
  const proposal = { taxRate: '9', secondTaxRate: '9', pricesIncludeTax: true };

  expect(
    calculateTaxBreakdown(proposal, [createPricedLine(11800)], 0),
  ).toMatchObject([
    { taxableAmount: 10000, taxAmount: 900 },
    { taxableAmount: 10000, taxAmount: 900 },
  ]);
});
