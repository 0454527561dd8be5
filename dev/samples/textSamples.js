import { MAX_TEXT_LENGTHS } from '../../src/domain/limits';
import { createSample } from './builders';

const SENDER_TEXT_FIELDS = [
  'taxId',
  'email',
  'phone',
  'website',
  'legalFooter',
];
const CONTENT_TEXT_FIELDS = [
  'clientName',
  'clientContact',
  'clientEmail',
  'clientAddress',
  'clientPhone',
  'clientTaxId',
  'intro',
  'scope',
  'taxName',
  'secondTaxName',
  'taxNote',
  'terms',
  'paymentDetails',
  'notes',
];
const LINE_ITEM_TEXT_FIELDS = ['description', 'details', 'unit'];

/** Fills every printed text field with `getText(fieldName)`. */
export function createSampleWithText(getText) {
  const createFields = fieldNames =>
    Object.fromEntries(fieldNames.map(name => [name, getText(name)]));
  const lineItem = {
    ...createFields(LINE_ITEM_TEXT_FIELDS),
    unitPrice: 100_00,
    sectionId: 'section-1',
  };
  return createSample({
    sender: {
      ...createFields(SENDER_TEXT_FIELDS),
      name: getText('senderName').slice(0, MAX_TEXT_LENGTHS.profileName),
      addressLines: [getText('addressLine')],
    },
    content: {
      ...createFields(CONTENT_TEXT_FIELDS),
      title: getText('title').slice(0, MAX_TEXT_LENGTHS.title),
      taxRate: '5',
      secondTaxRate: '7',
      sections: [{ id: 'section-1', title: getText('sectionTitle') }],
      lineItems: [lineItem, { ...lineItem, isOptional: true, taxRate: '0' }],
      installments: [{ label: getText('installmentLabel'), percent: '100' }],
    },
  });
}

export function createHostileTextSample() {
  return createSampleWithText(
    fieldName => `${fieldName} </style><img src="x"> &amp; $& {{tax}} <!--`,
  );
}

export function createLongWordSample() {
  return createSampleWithText(() => 'W'.repeat(MAX_TEXT_LENGTHS.singleLine));
}

export function createMultiScriptSample() {
  return createSample({
    sender: {
      name: 'استوديو الخط',
      addressLines: ['Οδός Ερμού 12, Αθήνα'],
      defaultTaxRate: '5',
    },
    content: {
      title: 'Localization · Локализация · 本地化',
      clientName: 'شركة النور (Dubai)',
      clientAddress: 'شارع الشيخ زايد 15\nDubai, UAE',
      clientPhone: '+971 4 000 0000',
      intro:
        'يسعدنا أن نقدم لكم عرضنا لترجمة الموقع (3 صفحات).\nWe are pleased to quote for your website.',
      scope:
        '# היקף העבודה\n- עיצוב ובניית האתר\n- ترجمة المحتوى\n- 日本語のレビュー',
      lineItems: [
        {
          description: 'עיצוב אתר, 3 עמודים',
          details: '- דף הבית (Home)\n- יצירת קשר',
          quantity: '3',
          unit: 'ימים',
          unitPrice: 1250_00,
        },
        {
          description: 'Перевод и вычитка',
          quantity: '12',
          unit: 'ч',
          unitPrice: 60_00,
        },
        { description: '网站翻译与校对', unitPrice: 900_00 },
        { description: 'वेबसाइट का अनुवाद', unitPrice: 700_00 },
        {
          description: 'تدريب الفريق',
          quantity: '4',
          unit: 'ساعات',
          unitPrice: 80_00,
          isOptional: true,
        },
      ],
    },
  });
}
