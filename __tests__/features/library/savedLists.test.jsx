import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../support/controls';
import {
  injectReadFailure,
  injectWriteFailure,
} from '../../support/databaseFaults';
import { createLibraryStore } from '../../support/libraryFixtures';
import { createTestServices, renderApp } from '../../support/renderApp';

let library;

beforeEach(async () => {
  library = await createLibraryStore(createTestServices());
});

async function openList(listTitle) {
  await renderApp(library.services);
  await pressButton('Settings');
  await pressButton(listTitle);
}

async function editRecord(rowName, label, text) {
  await pressButton(rowName);
  await fillField(label, text);
  await pressButton('Save');
}

test('filters a list with the history’s search, typos included', async () => {
  await library.addToLibrary({ clientName: 'Café Müller' });
  await library.addToLibrary({ clientName: 'Fern Bikes' });
  await openList('Saved clients');

  await fillField('Search clients', 'mulelr cafe');

  expect(screen.getByText('Café Müller')).toBeOnTheScreen();
  expect(screen.queryByText('Fern Bikes')).toBeNull();
});

test('says when a search has no matches', async () => {
  await library.addToLibrary();
  await openList('Saved items');

  await fillField('Search items', 'plumbing');

  expect(screen.getByRole('heading', { name: 'No matches' })).toBeOnTheScreen();
});

test.each([
  [
    'Saved clients',
    /^Harbor/,
    'E-mail',
    'hi@harbor.example',
    'Harbor Coffee Co., hi@harbor.example',
  ],
  ['Saved items', /^Design/, 'Unit price', '1,250.5', 'Design, £1,250.50'],
  [
    'Templates',
    /^Online store/,
    'Template name',
    ' Shop ',
    'Shop, 1 item · GBP',
  ],
])(
  '%s shows an edit at once',
  async (listTitle, rowName, label, text, expectedRowName) => {
    await library.addToLibrary();
    await library.addTemplate();
    await openList(listTitle);

    await editRecord(rowName, label, text);

    expect(
      await screen.findByRole('button', { name: expectedRowName }),
    ).toBeOnTheScreen();
  },
);

test.each([
  ['Saved clients', /^Harbor/, 'No clients yet'],
  ['Saved items', /^Design/, 'No saved items yet'],
  ['Templates', /^Online store/, 'No saved templates yet'],
])(
  '%s is empty after its last record is deleted',
  async (listTitle, rowName, expectedTitle) => {
    await library.addToLibrary();
    await library.addTemplate();
    await openList(listTitle);
    await pressButton(rowName);

    await pressButton('Delete');
    await screen.findByText(/^Delete “.+”\?$/);
    await pressButton('Delete');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  },
);

test('explains that a new name is already in use', async () => {
  await library.addToLibrary({ clientName: 'Acme Ltd' });
  await library.addToLibrary({ clientName: 'Fern Bikes' });
  await openList('Saved clients');

  await editRecord('Fern Bikes', 'Client name', 'acme ltd');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'This name is already in the list. Choose another.',
  );
});

test('keeps the typed text when saving fails', async () => {
  await library.addToLibrary();
  await openList('Saved clients');
  await injectWriteFailure(library.services);

  await editRecord(/^Harbor/, 'Client name', 'Harbor Roasters');

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Client name')).toHaveDisplayValue(
    'Harbor Roasters',
  );
});

test('loads a list on Retry after a failed read', async () => {
  await library.addToLibrary();
  await renderApp(library.services);
  await pressButton('Settings');
  await injectReadFailure(library.services);
  await pressButton('Saved clients');

  await pressButton('Retry');

  expect(await screen.findByText('Harbor Coffee Co.')).toBeOnTheScreen();
});
