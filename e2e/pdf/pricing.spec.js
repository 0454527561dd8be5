import { createAutomationSample } from '../../dev/samples/automationQuote';
import { createSample } from '../../dev/samples/builders';
import { createLargeAmountSample } from '../../dev/samples/pricingSamples';
import { createRenovationSample } from '../../dev/samples/renovationQuote';
import { createWebContractSample } from '../../dev/samples/webContractQuote';
import { DESIGN_NAMES } from '../../src/document/designs';
import { expect, test } from './support/fixtures';
import { listOverlappingText, listTextOutsideMargins } from './support/layout';

test('prints the stated totals of the renovation quote', async ({
  printSample,
}) => {
  const pdf = await printSample(createRenovationSample());

  expect(pdf.lines).toEqual(
    expect.arrayContaining([
      'Sous-total 22 309,90 €',
      'TVA 10 % sur 19 157,90 € 1 915,79 €',
      'TVA 20 % sur 3 152,00 € 630,40 €',
      'Total 24 856,09 €',
      'Acompte à la signature 30 % 7 456,83 €',
    ]),
  );
});

test('prints the stated totals of the web contract', async ({
  printSample,
}) => {
  const pdf = await printSample(createWebContractSample());

  expect(pdf.lines).toEqual(
    expect.arrayContaining([
      'TPS 5 % sur 6 000,00 $ 300,00 $',
      'TVQ 9,975 % sur 6 000,00 $ 598,50 $',
      'Total 6 898,50 $',
      'À la signature 50 % 3 449,25 $',
    ]),
  );
});

test('prints the stated total of the automation quote, and its option apart', async ({
  printSample,
}) => {
  const pdf = await printSample(createAutomationSample());

  expect(pdf.text).toContain(
    [
      'Total 2400,00 €',
      'Operación no sujeta a IVA.',
      'Opciones no incluidas en el total',
      'Soporte y alojamiento 90,00 € al mes',
    ].join('\n'),
  );
});

test('prints all four decimals of a quantity', async ({ printSample }) => {
  const lineItems = [
    {
      description: 'Call',
      quantity: '0.8333',
      unit: 'hours',
      unitPrice: 100_00,
    },
  ];

  const pdf = await printSample(createSample({ content: { lineItems } }));

  expect(pdf.lines).toContain('Call 0.8333 hours $100.00 $83.33');
});

test('prints billions of rupiah on one line', async ({ printSample }) => {
  const pdf = await printSample(createLargeAmountSample());

  expect(pdf.lines).toContain(
    'Gantry crane 12 IDR 7,500,000,000.00 IDR 90,000,000,000.00',
  );
  expect(pdf.lines).toContain('Total IDR 99,900,000,000.00');
});

for (const design of DESIGN_NAMES) {
  test(`${design} prints the largest amounts unclipped beside every column`, async ({
    printSample,
  }) => {
    const lineItems = [
      {
        description: 'Terminal',
        unit: 'turnkey contract',
        unitPrice: 999_999_999_999_99,
        discountPct: '50',
        taxRate: '11',
      },
      { description: 'Survey' },
    ];
    const sample = createSample({
      content: { currency: 'IDR', lineItems },
      options: { design, paperSize: 'A4' },
    });

    const pdf = await printSample(sample);

    expect(pdf.text).toContain(
      'IDR 999,999,999,999.99 Tax 11% IDR 500,000,000,000.00',
    );
    expect(listTextOutsideMargins(pdf)).toEqual([]);
    expect(listOverlappingText(pdf)).toEqual([]);
  });
}
