import { upsertLineItem } from '../../src/domain/lineItems';
import {
  moveSection,
  removeSection,
  restoreSection,
  upsertSection,
} from '../../src/domain/sections';
import { createSectionedPricing, listLinePaths } from '../support/itemFixtures';

const pricing = createSectionedPricing();
const listTitles = ({ sections }) => sections.map(({ title }) => title);

test('appends a new section', () => {
  const changes = upsertSection(pricing, { id: 'new', title: 'Launch' });

  expect(listTitles(changes)).toEqual(['Design', 'Build', 'Launch']);
});

test('keeps a renamed section at its index', () => {
  const changes = upsertSection(pricing, { id: 'Design', title: 'Concept' });

  expect(listTitles(changes)).toEqual(['Concept', 'Build']);
});

test.each([
  ['Design', 1],
  ['Build', -1],
])('moves section %s by %d with its lines', (sectionId, offset) => {
  const changes = moveSection(pricing, sectionId, offset);

  expect(listTitles(changes)).toEqual(['Build', 'Design']);
  expect(listLinePaths(changes)).toEqual([
    'A',
    'Build/D',
    'Design/B',
    'Design/C',
  ]);
});

test.each([
  ['Design', ['Build'], ['A', 'B', 'C', 'Build/D']],
  ['Build', ['Design'], ['A', 'Design/B', 'Design/C', 'Design/D']],
])(
  'keeps the lines in order when section %s is removed',
  (sectionId, expectedTitles, expectedPaths) => {
    const changes = removeSection(pricing, sectionId);

    expect(listTitles(changes)).toEqual(expectedTitles);
    expect(listLinePaths(changes)).toEqual(expectedPaths);
  },
);

test('restores a removed section without losing a line added since', () => {
  const afterRemoval = removeSection(pricing, 'Design');
  const afterAddition = {
    ...afterRemoval,
    ...upsertLineItem(afterRemoval, { id: 'N', sectionId: null }),
  };

  const changes = restoreSection(afterAddition, pricing, 'Design');

  expect(listTitles(changes)).toEqual(['Design', 'Build']);
  expect(listLinePaths(changes)).toEqual([
    'A',
    'N',
    'Design/B',
    'Design/C',
    'Build/D',
  ]);
});
