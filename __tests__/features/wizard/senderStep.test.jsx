import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { fillField, pressButton } from '../../support/controls';
import { injectWriteFailure } from '../../support/databaseFaults';
import { createTestServices, renderApp } from '../../support/renderApp';
import { createScreenStore } from '../../support/screenFixtures';
import { renderWizard } from '../../support/wizardScreens';

async function createStoreWithTwoSenders(workshopFields) {
  const testStore = await createScreenStore({ isPremium: true });
  await testStore.addProfile({ defaultTaxRate: '20', defaultTerms: 'Net 30.' });
  await testStore.addProfile({
    name: 'Alder Workshops',
    defaultTaxRate: '5',
    defaultTerms: 'Net 7.',
    ...workshopFields,
  });
  return testStore;
}

async function renderNewProposal({ services }) {
  await renderApp(services);
  await pressButton('Create a proposal');
  await screen.findByText('Who is it from?');
}

const getSender = name => screen.getByRole('radio', { name: new RegExp(name) });

describe('a new proposal', () => {
  test('preselects the default profile', async () => {
    await renderNewProposal(await createStoreWithTwoSenders());

    expect(getSender('Northline Studio')).toBeChecked();
  });

  test('uses no number when it is closed on step 1', async () => {
    const testStore = await createStoreWithTwoSenders();
    await renderNewProposal(testStore);
    await userEvent.press(getSender('Alder Workshops'));

    await pressButton('Close');

    await screen.findByText('No proposals yet');
    expect(await testStore.selectRows('SELECT * FROM issuedNumber')).toEqual(
      [],
    );
  });

  test('is created on Next with the chosen sender’s defaults', async () => {
    const testStore = await createStoreWithTwoSenders({ currency: 'EUR' });
    await renderNewProposal(testStore);
    await userEvent.press(getSender('Alder Workshops'));

    await pressButton('Next');

    await screen.findByText('PR-0001 · Draft saved');
    expect(
      await testStore.selectRows(
        'SELECT currency, taxRate, terms FROM proposal',
      ),
    ).toEqual([{ currency: 'EUR', taxRate: '5', terms: 'Net 7.' }]);
  });

  test('is created once on a double tap', async () => {
    const testStore = await createStoreWithTwoSenders();
    await renderNewProposal(testStore);
    const nextButton = screen.getByRole('button', { name: 'Next' });

    act(() => {
      fireEvent.press(nextButton);
      fireEvent.press(nextButton);
    });

    await screen.findByText('Who is it for?');
    expect(await testStore.selectRows('SELECT number FROM proposal')).toEqual([
      { number: 'PR-0001' },
    ]);
  });

  test('stays on step 1 with an error when it cannot be created', async () => {
    const testStore = await createStoreWithTwoSenders();
    await renderNewProposal(testStore);
    await injectWriteFailure(testStore.services);

    await pressButton('Next');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /couldn’t be saved/,
    );
    expect(screen.getByText('Who is it from?')).toBeOnTheScreen();
  });
});

describe('profile creation', () => {
  test('asks before Close discards the first profile', async () => {
    await renderNewProposal({ services: createTestServices() });
    await fillField('Company name', 'Northline Studio');

    await pressButton('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('says that an invalid first profile was not saved', async () => {
    await renderNewProposal({ services: createTestServices() });

    await pressButton('Create profile');

    expect(await screen.findByText(/^Not saved yet/)).toBeOnTheScreen();
  });

  test('selects a further profile once it is created', async () => {
    await renderNewProposal(await createStoreWithTwoSenders());
    await pressButton('New company profile');
    await fillField('Company name', 'Fern Films');

    await pressButton('Create profile');

    expect(
      await screen.findByRole('radio', { name: /Fern Films/ }),
    ).toBeChecked();
  });

  test('opens the paywall at the free limit', async () => {
    await renderWizard();

    await pressButton('New company profile');

    expect(
      await screen.findByRole('button', { name: 'Purchase' }),
    ).toBeOnTheScreen();
  });
});

describe('choosing another sender', () => {
  test('replaces unedited values without asking', async () => {
    const { getStoredProposal } = await renderWizard(
      {},
      await createStoreWithTwoSenders(),
    );

    await userEvent.press(getSender('Alder Workshops'));
    await pressButton('Next');

    expect(await getStoredProposal()).toMatchObject({
      taxRate: '5',
      terms: 'Net 7.',
    });
  });

  test.each([
    ['Replace', 'Net 7.'],
    ['Keep mine', 'Net 60.'],
  ])(
    'asks about edited terms, and %s gives "%s"',
    async (answer, expectedTerms) => {
      const { getStoredProposal } = await renderWizard(
        { terms: 'Net 60.' },
        await createStoreWithTwoSenders(),
      );
      await userEvent.press(getSender('Alder Workshops'));

      await pressButton(answer);
      await pressButton('Next');

      expect(await getStoredProposal()).toMatchObject({
        taxRate: '5',
        terms: expectedTerms,
      });
    },
  );

  test('keeps the sender when its currency is declined', async () => {
    await renderWizard(
      {},
      await createStoreWithTwoSenders({ currency: 'JPY' }),
    );
    await userEvent.press(getSender('Alder Workshops'));

    await pressButton('Cancel');

    expect(getSender('Northline Studio')).toBeChecked();
  });
});
