import { createSample } from './builders';

/** Gross prices at mixed rates, with a discount, recurring lines and options, in pale yellow. */
export function createTaxInclusiveSample() {
  return createSample({
    sender: {
      name: 'Gartenbau Sonnenfeld',
      addressLines: ['Lindenallee 4, 79100 Freiburg'],
      taxId: 'DE000000000',
      currency: 'EUR',
      defaultTaxRate: '19',
      taxName: 'MwSt.',
      pricesIncludeTax: true,
      brandColor: '#FFF3A3',
    },
    content: {
      title: 'Neugestaltung des Innenhofs',
      clientName: 'Familie Brandt',
      clientAddress: 'Am Mühlbach 9\n79104 Freiburg',
      lineItems: [
        {
          description: 'Natursteinpflaster verlegen',
          quantity: '32',
          unit: 'm²',
          unitPrice: 119_00,
        },
        {
          description: 'Stauden und Gräser',
          quantity: '80',
          unit: 'Stück',
          unitPrice: 8_56,
          discountPct: '12.5',
          taxRate: '7',
        },
        {
          description: 'Gartenpflege',
          quantity: '3',
          unit: 'Std.',
          unitPrice: 47_60,
          billingPeriod: 'month',
        },
        {
          description: 'Baumschnitt',
          unitPrice: 238_00,
          billingPeriod: 'year',
        },
        {
          description: 'Wegeleuchten',
          details: 'Einschließlich Kabel und Dämmerungsschalter',
          quantity: '6',
          unit: 'Stück',
          unitPrice: 89_00,
          isOptional: true,
        },
      ],
      overallDiscountPct: '5',
    },
    options: { language: 'de', hasCoverPage: true },
    regionCode: 'DE',
  });
}

/** Totals £144.00 a month. */
export function createRecurringOnlySample() {
  return createSample({
    sender: { currency: 'GBP', defaultTaxRate: '20', taxName: 'VAT' },
    content: {
      title: 'Website care plan',
      lineItems: [
        {
          description: 'Hosting and backups',
          unitPrice: 40_00,
          billingPeriod: 'month',
        },
        {
          description: 'Updates and support',
          unitPrice: 80_00,
          billingPeriod: 'month',
        },
      ],
    },
    regionCode: 'GB',
  });
}

/** Totals IDR 99,900,000,000. */
export function createLargeAmountSample() {
  return createSample({
    sender: { currency: 'IDR', defaultTaxRate: '11', taxName: 'PPN' },
    content: {
      title: 'Container cranes',
      lineItems: [
        {
          description: 'Gantry crane',
          quantity: '12',
          unitPrice: 7_500_000_000_00,
        },
      ],
    },
  });
}
