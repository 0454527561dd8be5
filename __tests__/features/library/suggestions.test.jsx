import { screen, userEvent } from '@testing-library/react-native';
import { fillField, pressButton } from '../../support/controls';
import { createLibraryStore } from '../../support/libraryFixtures';
import { createTestServices } from '../../support/renderApp';
import { renderItemsStep } from '../../support/renderItemsStep';
import {
  createLineItem,
  createNumberedLines,
} from '../../support/storeFixtures';
import { renderWizard } from '../../support/wizardScreens';

const FERN_BIKES = {
  clientName: 'Fern Bikes',
  clientContact: 'Tom Whitlock',
  clientEmail: 'office@fern.example',
  clientAddress: '52 Canal Road',
  clientPhone: '01904 496000',
  clientTaxId: 'GB 000 0000 00',
};

const HOSTING = {
  description: 'Hosting',
  details: 'Daily backups',
  unit: 'sites',
  unitPrice: 4500,
  billingPeriod: 'month',
};

let library;

beforeEach(async () => {
  library = await createLibraryStore(createTestServices());
  await library.addToLibrary({
    ...FERN_BIKES,
    lineItems: [createLineItem(HOSTING)],
  });
  await library.addToLibrary({ clientName: 'Café Müller' });
});

describe('clients', () => {
  async function openClientStep() {
    const wizard = await renderWizard({ clientName: '' }, library);
    await pressButton('Next');
    await screen.findByText('Recent clients');
    return wizard;
  }

  test('one tap on a recent client fills in every client field', async () => {
    const { getStoredProposal } = await openClientStep();

    await pressButton('Fern Bikes, office@fern.example');
    await pressButton('Next');

    await screen.findByLabelText('Introduction');
    expect(await getStoredProposal()).toMatchObject(FERN_BIKES);
  });

  test('typing narrows them down, whatever the accents and word order', async () => {
    await openClientStep();

    await fillField('Client name', 'muller caf');

    expect(screen.getByText('Café Müller')).toBeOnTheScreen();
    expect(screen.queryByText('Fern Bikes')).toBeNull();
  });
});

describe('the item editor', () => {
  async function addSuggestedHosting() {
    await pressButton('Add item');
    await fillField('Description', 'host');
    await pressButton(/^Hosting/);
    await pressButton('Done');
  }

  test('fills in the details, unit and price of a past item', async () => {
    const { getDraft } = await renderItemsStep({ currency: 'GBP' }, library);

    await addSuggestedHosting();

    expect(getDraft().lineItems).toMatchObject([HOSTING]);
  });

  test('shows the details that a past item brings', async () => {
    await renderItemsStep({}, library);
    await pressButton('Add item');
    await fillField('Description', 'host');

    await pressButton(/^Hosting/);

    expect(screen.getByLabelText('Details')).toHaveDisplayValue(
      'Daily backups',
    );
  });

  test.each([{ currency: 'EUR' }, { currency: 'GBP', pricesIncludeTax: true }])(
    'leaves out the price for a proposal with %j',
    async pricing => {
      const { getDraft } = await renderItemsStep(pricing, library);

      await addSuggestedHosting();

      expect(getDraft().lineItems).toMatchObject([
        { ...HOSTING, unitPrice: 0 },
      ]);
    },
  );

  test('finds an item behind 500 newer ones', async () => {
    await library.addToLibrary({ lineItems: createNumberedLines(500) });
    const { listLineValues } = await renderItemsStep({}, library);

    await addSuggestedHosting();

    expect(listLineValues('description')).toEqual(['Hosting']);
  });
});

describe('Add from past items', () => {
  const findCheckbox = name => screen.findByRole('checkbox', { name });

  async function openPastItems(content) {
    const step = await renderItemsStep(
      { currency: 'GBP', ...content },
      library,
    );
    await pressButton('More actions');
    await pressButton('Add from past items');
    return step;
  }

  test('adds several items in the order in which they were checked', async () => {
    const { getDraft } = await openPastItems();

    await userEvent.press(await findCheckbox(/^Hosting/));
    await userEvent.press(await findCheckbox(/^Design/));
    await pressButton('Add 2 items');

    expect(getDraft().lineItems).toMatchObject([
      HOSTING,
      { description: 'Design', unitPrice: 10000 },
    ]);
  });

  test('leaves out a price that was quoted in another currency', async () => {
    const { getDraft } = await openPastItems({ currency: 'EUR' });

    await userEvent.press(await findCheckbox(/^Hosting/));
    await pressButton('Add 1 item');

    expect(getDraft().lineItems).toMatchObject([{ ...HOSTING, unitPrice: 0 }]);
  });

  test('keeps an item checked while a search hides it', async () => {
    await openPastItems();
    await userEvent.press(await findCheckbox(/^Hosting/));

    await fillField('Search items', 'design');

    expect(screen.getByRole('button', { name: 'Add 1 item' })).toBeEnabled();
  });

  test('asks before closing with checked items', async () => {
    await openPastItems();
    await userEvent.press(await findCheckbox(/^Hosting/));

    await pressButton('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('stops at the line limit', async () => {
    await openPastItems({ lineItems: createNumberedLines(499) });

    await userEvent.press(await findCheckbox(/^Hosting/));

    expect(await findCheckbox(/^Design/)).toBeDisabled();
    expect(
      screen.getByText('A proposal can have at most 500 items.'),
    ).toBeOnTheScreen();
  });
});

describe('a line without a price', () => {
  async function openUnpricedHosting(lineFields, pricing) {
    const lineItem = createLineItem({
      ...HOSTING,
      unitPrice: 0,
      ...lineFields,
    });
    const step = await renderItemsStep(
      { currency: 'GBP', lineItems: [lineItem], ...pricing },
      library,
    );
    await pressButton('Add prices');
    return step;
  }

  test('takes its last price in one tap', async () => {
    const { listLineValues } = await openUnpricedHosting();

    await pressButton('Use last price: £45.00');
    await pressButton('Done');

    expect(listLineValues('unitPrice')).toEqual([4500]);
  });

  test.each([
    ['unit', { unit: 'servers' }, {}],
    ['billing period', { billingPeriod: 'year' }, {}],
    ['currency', {}, { currency: 'EUR' }],
    ['tax mode', {}, { pricesIncludeTax: true }],
  ])(
    'is not offered a price from another %s',
    async (_name, lineFields, pricing) => {
      await openUnpricedHosting(lineFields, pricing);

      expect(screen.queryByText(/^Use last price/)).toBeNull();
    },
  );
});
