import { screen, userEvent } from '@testing-library/react-native';
import { createSections } from '../../../../dev/samples/builders';
import { fillFields, pressButton } from '../../../support/controls';
import { addItem, renderItemsStep } from '../../../support/renderItemsStep';
import { recordRenders } from '../../../support/renderProfiler';
import { createNumberedLines } from '../../../support/storeFixtures';

jest.mock('../../../../src/components/proposal/LineItemSummary', () =>
  require('../../../support/renderProfiler').profileModule(
    jest.requireActual('../../../../src/components/proposal/LineItemSummary'),
    props => props.lineItem.description,
  ),
);
jest.mock('../../../../src/components/layout/SectionLabel', () =>
  require('../../../support/renderProfiler').profileModule(
    jest.requireActual('../../../../src/components/layout/SectionLabel'),
    props => props.title,
  ),
);
jest.mock('../../../../src/components/proposal/TotalsSummary', () =>
  require('../../../support/renderProfiler').profileModule(
    jest.requireActual('../../../../src/components/proposal/TotalsSummary'),
    () => 'Totals',
  ),
);

const lineItems = createNumberedLines(500);
let step;

beforeEach(async () => {
  step = await renderItemsStep(
    createSections({
      Design: lineItems.slice(0, 3),
      Build: lineItems.slice(3),
    }),
  );
});

test('mounts only the first rows', () => {
  expect(screen.getAllByRole('button', { name: /^Line / })).toHaveLength(8);
});

test('a keystroke in the editor renders no row', async () => {
  await pressButton(/^Line 2,/);

  const renderedIds = await recordRenders(() =>
    userEvent.type(screen.getByLabelText('Quantity'), '0'),
  );

  expect(screen.getByLabelText('Line total, $1,000.00')).toBeOnTheScreen();
  expect(renderedIds).toEqual([]);
});

test('editing a line renders only its row, its section’s subtotal and the totals', async () => {
  await pressButton(/^Line 2,/);
  await fillFields({ Quantity: '2' });

  const renderedIds = await recordRenders(() => pressButton('Done'));

  expect(renderedIds).toEqual(['Design', 'Line 2', 'Totals']);
});

test('names the line limit instead of opening a 501st item', async () => {
  await pressButton('Add item');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'A proposal can have at most 500 items.',
  );
  expect(screen.queryByLabelText('Description')).toBeNull();
});

test('names the line limit instead of duplicating a line', async () => {
  await pressButton(/^Line 2,/);

  await pressButton('Duplicate');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'A proposal can have at most 500 items.',
  );
  expect(step.getDraft().lineItems).toHaveLength(500);
});

test('says where a new line is when the end of the list is far away', async () => {
  await pressButton(/^Line 2,/);
  await pressButton('Delete');

  await addItem({ Description: 'Delivery' });

  expect(screen.getByText('Added at the end of the list')).toBeOnTheScreen();
});
