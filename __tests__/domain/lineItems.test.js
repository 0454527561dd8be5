import {
  insertLineItems,
  listUnpricedLineItems,
  removeLineItem,
  upsertLineItem,
} from '../../src/domain/lineItems';
import { createSectionedPricing, listLinePaths } from '../support/itemFixtures';

const pricing = createSectionedPricing();

test.each([
  [null, ['A', 'N', 'Design/B', 'Design/C', 'Build/D']],
  ['Design', ['A', 'Design/B', 'Design/C', 'Design/N', 'Build/D']],
  ['Build', ['A', 'Design/B', 'Design/C', 'Build/D', 'Build/N']],
])('adds a new line at the end of section %s', (sectionId, expectedPaths) => {
  const changes = upsertLineItem(pricing, { id: 'N', sectionId });

  expect(listLinePaths(changes)).toEqual(expectedPaths);
});

test('keeps an edited line at its index', () => {
  const editedLineItem = { id: 'B', sectionId: 'Design', unitPrice: 500 };

  const { lineItems } = upsertLineItem(pricing, editedLineItem);

  expect(lineItems.map(({ unitPrice }) => unitPrice)).toEqual([0, 500, 0, 0]);
});

test('moves an edited line to the end of its new section', () => {
  const changes = upsertLineItem(pricing, { id: 'B', sectionId: 'Build' });

  expect(listLinePaths(changes)).toEqual([
    'A',
    'Design/C',
    'Build/D',
    'Build/B',
  ]);
});

test('inserts a line at the given index', () => {
  const changes = insertLineItems(
    pricing,
    [{ id: 'N', sectionId: 'Design' }],
    2,
  );

  expect(listLinePaths(changes)).toEqual([
    'A',
    'Design/B',
    'Design/N',
    'Design/C',
    'Build/D',
  ]);
});

test('keeps an inserted line in its section when the index is outside it', () => {
  const changes = insertLineItems(
    pricing,
    [{ id: 'N', sectionId: 'Build' }],
    0,
  );

  expect(listLinePaths(changes)).toEqual([
    'A',
    'Design/B',
    'Design/C',
    'Build/N',
    'Build/D',
  ]);
});

test('removes one line', () => {
  const changes = removeLineItem(pricing, 'B');

  expect(listLinePaths(changes)).toEqual(['A', 'Design/C', 'Build/D']);
});

test('does not count a fully discounted line as unpriced', () => {
  const lineItems = [
    { id: 'A', unitPrice: 0, discountPct: '0' },
    { id: 'B', unitPrice: 500, discountPct: '100' },
  ];

  expect(listUnpricedLineItems(lineItems).map(({ id }) => id)).toEqual(['A']);
});
