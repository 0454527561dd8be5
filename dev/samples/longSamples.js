import { createSample } from './builders';

const LINES_PER_SECTION = 9;
const TASKS = [
  'Stakeholder interviews',
  'Content audit and migration plan for the existing catalog',
  'Interface design',
  'Accessibility review',
];
const FILLER = 'Supply, deliver and install the agreed parts on site. '.repeat(
  4,
);

/** Returns ['001', '002', …], so that no number is part of another. */
export function listSequenceNumbers(count) {
  return Array.from({ length: count }, (_, index) =>
    String(index + 1).padStart(3, '0'),
  );
}

/** Returns `lineCount` lines of text: 'Scope 001', 'Scope 002' and so on. */
export function createNumberedText(label, lineCount) {
  return listSequenceNumbers(lineCount)
    .map(number => `${label} ${number}`)
    .join('\n');
}

/** A typical proposal of any size. Lines start with 'Item 001', and sections with 'Phase 001'. */
export function createSampleWithLineCount(lineCount) {
  const sections = listSequenceNumbers(
    Math.ceil(lineCount / LINES_PER_SECTION),
  ).map(number => ({ id: `section-${number}`, title: `Phase ${number}` }));
  const lineItems = listSequenceNumbers(lineCount).map((number, index) => ({
    description: `Item ${number}: ${TASKS[index % TASKS.length]}`,
    details: index % 3 === 0 ? 'Includes one round of changes' : null,
    quantity: String((index % 8) + 2),
    unit: 'hours',
    unitPrice: 95_00,
    discountPct: index % 7 === 6 ? '10' : '0',
    sectionId: sections[Math.floor(index / LINES_PER_SECTION)].id,
  }));
  return createSample({
    sender: {
      addressLines: ['200 Market Street', 'Portland, OR 97201'],
      defaultTaxRate: '8.5',
    },
    content: {
      title: 'Platform rollout',
      intro: 'This proposal covers every phase of the rollout.',
      sections,
      lineItems,
      terms: 'Invoices are due within 30 days.',
      paymentDetails: 'Account 00000000',
    },
  });
}

/** 60 lines of $10.00 with 200-character descriptions, 150 lines of scope and 80 of terms. */
export function createPageBreakSample() {
  return createSample({
    content: {
      title: 'Long descriptions and text',
      scope: createNumberedText('Deliverable', 150),
      lineItems: listSequenceNumbers(60).map(number => ({
        description: `Item ${number}: ${FILLER}`.slice(0, 200),
        unitPrice: 10_00,
      })),
      terms: createNumberedText('Clause', 80),
    },
  });
}
