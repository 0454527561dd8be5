import { buildItemRows, moveLineItemRow } from '../../src/domain/itemRows';
import { createSectionedPricing, listLinePaths } from '../support/itemFixtures';

const pricing = createSectionedPricing();
pricing.sections.push({ id: 'Launch', title: 'Launch' });

test('lists lines without a section, then each heading with its lines', () => {
  expect(buildItemRows(pricing)).toEqual([
    { type: 'lineItem', id: 'A', isFirst: true, isLast: true },
    { type: 'section', id: 'Design', isEmpty: false },
    { type: 'lineItem', id: 'B', isFirst: true, isLast: false },
    { type: 'lineItem', id: 'C', isFirst: false, isLast: true },
    { type: 'section', id: 'Build', isEmpty: false },
    { type: 'lineItem', id: 'D', isFirst: true, isLast: true },
    { type: 'section', id: 'Launch', isEmpty: true },
  ]);
});

test.each([
  ['within its section', 2, 3, ['A', 'Design/C', 'Design/B', 'Build/D']],
  ['under the next heading', 3, 4, ['A', 'Design/B', 'Build/C', 'Build/D']],
  ['above its own heading', 5, 4, ['A', 'Design/B', 'Design/C', 'Design/D']],
  ['above every heading', 5, 0, ['D', 'A', 'Design/B', 'Design/C']],
  [
    'into an empty section',
    0,
    6,
    ['Design/B', 'Design/C', 'Build/D', 'Launch/A'],
  ],
])('moves a line %s', (_name, fromIndex, toIndex, expectedPaths) => {
  const changes = moveLineItemRow(pricing, fromIndex, toIndex);

  expect(listLinePaths(changes)).toEqual(expectedPaths);
});
