import { screen } from '@testing-library/react-native';
import { createSections } from '../../../../dev/samples/builders';
import {
  fillFields,
  pressButton,
  runRowAction,
  selectPickerOption,
} from '../../../support/controls';
import {
  createRegionalTestStore,
  renderItemsStep,
} from '../../../support/renderItemsStep';
import { createLineItem } from '../../../support/storeFixtures';

const content = createSections({
  Design: [
    createLineItem({ description: 'Sketches' }),
    createLineItem({ description: 'Layouts' }),
  ],
  Build: [createLineItem({ description: 'Storefront' })],
});

/** Returns the section titles and line descriptions on screen, in order. */
function listRowTitles() {
  return screen
    .getAllByRole('button', { name: /, \$[\d.]+$/ })
    .map(row => row.props.accessibilityLabel.split(', ')[0]);
}

describe('a line', () => {
  test.each([
    [
      /^Sketches/,
      'Move down',
      ['Design', 'Layouts', 'Sketches', 'Build', 'Storefront'],
    ],
    [
      /^Storefront/,
      'Move up',
      ['Design', 'Sketches', 'Layouts', 'Storefront', 'Build'],
    ],
    [
      /^Storefront/,
      'Move down',
      ['Design', 'Sketches', 'Layouts', 'Build', 'Storefront'],
    ],
  ])(
    '%s follows the accessibility action %s',
    async (rowName, actionLabel, expectedTitles) => {
      await renderItemsStep(content);

      await runRowAction(rowName, actionLabel);

      expect(listRowTitles()).toEqual(expectedTitles);
    },
  );

  test('gives haptic feedback when it moves', async () => {
    const testStore = await createRegionalTestStore();
    const notifySelection = jest.spyOn(
      testStore.services.haptics,
      'notifySelection',
    );
    await renderItemsStep(content, testStore);

    await runRowAction(/^Sketches/, 'Move down');

    expect(notifySelection).toHaveBeenCalledTimes(1);
  });

  test('moves to the section chosen in the editor', async () => {
    await renderItemsStep(content);
    await pressButton(/^Sketches/);
    await pressButton('More options');

    await pressButton('Section, Design');
    await selectPickerOption('Section', 'Build');
    await pressButton('Done');

    expect(listRowTitles()).toEqual([
      'Design',
      'Layouts',
      'Build',
      'Storefront',
      'Sketches',
    ]);
  });

  test('is duplicated under itself, and the editor continues with the copy', async () => {
    await renderItemsStep(content);
    await pressButton(/^Sketches/);

    await pressButton('Duplicate');
    await fillFields({ Description: 'Icons' });
    await pressButton('Done');

    expect(listRowTitles()).toEqual([
      'Design',
      'Sketches',
      'Icons',
      'Layouts',
      'Build',
      'Storefront',
    ]);
  });
});

describe('a deleted line', () => {
  let step;

  beforeEach(async () => {
    step = await renderItemsStep(content);
    await pressButton(/^Sketches/);
    await pressButton('Delete');
  });

  test('leaves the list', () => {
    expect(listRowTitles()).toEqual([
      'Design',
      'Layouts',
      'Build',
      'Storefront',
    ]);
  });

  test('returns to its position on Undo', async () => {
    await pressButton('Undo');

    expect(step.getDraft().lineItems).toEqual(content.lineItems);
  });

  test('has no Undo after the step is left', () => {
    step.unmountStep();

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('a section', () => {
  test('is added together with its first item', async () => {
    await renderItemsStep();
    await pressButton('More actions');
    await pressButton(/^Add section/);

    await fillFields({ 'Section title': 'Launch' });
    await pressButton('Save and add item');
    await fillFields({ Description: 'Training', 'Unit price': '80' });
    await pressButton('Done');

    expect(
      screen.getByRole('button', { name: 'Launch, $80.00' }),
    ).toBeOnTheScreen();
  });

  test('is renamed', async () => {
    await renderItemsStep(content);
    await pressButton('Design, $200.00');

    await pressButton('Rename section');
    await fillFields({ 'Section title': 'Concept' });
    await pressButton('Save');

    expect(listRowTitles()).toEqual([
      'Concept',
      'Sketches',
      'Layouts',
      'Build',
      'Storefront',
    ]);
  });

  test.each([
    ['Move up', ['Build', 'Storefront', 'Design', 'Sketches', 'Layouts']],
    [/^Delete section/, ['Design', 'Sketches', 'Layouts', 'Storefront']],
  ])('keeps its lines on %s', async (actionName, expectedTitles) => {
    await renderItemsStep(content);
    await pressButton('Build, $100.00');

    await pressButton(actionName);

    expect(listRowTitles()).toEqual(expectedTitles);
  });

  test('returns with its lines on Undo', async () => {
    const { getDraft } = await renderItemsStep(content);
    await pressButton('Design, $200.00');
    await pressButton(/^Delete section/);

    await pressButton('Undo');

    expect(getDraft()).toMatchObject(content);
  });
});

test('a section shows no subtotal when every line recurs', async () => {
  await renderItemsStep(
    createSections({ Support: [createLineItem({ billingPeriod: 'month' })] }),
  );

  expect(screen.getByRole('button', { name: /^Support/ })).toHaveAccessibleName(
    'Support',
  );
});
