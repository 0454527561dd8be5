import { createAutomationSample } from '../../dev/samples/automationQuote';
import { createRenovationSample } from '../../dev/samples/renovationQuote';
import { createWebContractSample } from '../../dev/samples/webContractQuote';
import { calculateTotals } from '../../src/domain/totals';

describe('the French renovation quote', () => {
  const totals = calculateTotals(createRenovationSample().content);

  test('reaches its stated section subtotals', () => {
    expect(Object.values(totals.sectionSubtotals)).toEqual([
      920_00, 1600_00, 2178_32, 3998_60, 3674_00, 970_00, 3049_98, 1967_00,
      350_00, 0, 3152_00, 450_00,
    ]);
  });

  test('reaches its stated base and tax at each rate', () => {
    expect(totals.taxBreakdown).toEqual([
      { name: 'TVA', rate: '10', taxableAmount: 19157_90, taxAmount: 1915_79 },
      { name: 'TVA', rate: '20', taxableAmount: 3152_00, taxAmount: 630_40 },
    ]);
  });

  test('reaches its stated totals', () => {
    expect(totals).toMatchObject({
      subtotal: 22309_90,
      taxTotal: 2546_19,
      total: 24856_09,
    });
  });

  test('reaches its stated deposit and balance', () => {
    expect(totals.installmentAmounts).toEqual([7456_83, 17399_26]);
  });
});

describe('the Quebec web contract', () => {
  const totals = calculateTotals(createWebContractSample().content);

  test('reaches both of its stated taxes', () => {
    expect(totals.taxBreakdown).toEqual([
      { name: 'TPS', rate: '5', taxableAmount: 6000_00, taxAmount: 300_00 },
      { name: 'TVQ', rate: '9.975', taxableAmount: 6000_00, taxAmount: 598_50 },
    ]);
  });

  test('reaches its stated totals', () => {
    expect(totals).toMatchObject({ subtotal: 6000_00, total: 6898_50 });
  });

  test('reaches its stated installments', () => {
    expect(totals.installmentAmounts).toEqual([3449_25, 3449_25]);
  });
});

describe('the Spanish automation quote', () => {
  const totals = calculateTotals(createAutomationSample().content);

  test('reaches its stated totals, without its monthly option', () => {
    expect(totals).toMatchObject({
      subtotal: 2400_00,
      taxTotal: 0,
      total: 2400_00,
      recurringTotals: [],
    });
  });

  test('splits its total in half', () => {
    expect(totals.installmentAmounts).toEqual([1200_00, 1200_00]);
  });
});
