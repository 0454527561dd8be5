import { render } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import OverlayProvider from '../../src/components/layout/OverlayProvider';
import { ServicesContext } from '../../src/contexts/ServicesContext';
import PreferencesProvider from '../../src/features/startup/components/PreferencesProvider';
import ItemsStep from '../../src/features/wizard/components/items/ItemsStep';
import ItemsTotals from '../../src/features/wizard/components/items/ItemsTotals';
import { openDraft, selectDraft } from '../../src/store/slices/draftSlice';
import { fillFields, pressButton } from './controls';
import { createTestStore } from './storeFixtures';

/** Returns a test store on an English-language device, by default in the US. */
export function createRegionalTestStore({
  regionCode = 'US',
  decimalSeparator = '.',
} = {}) {
  const getDeviceLocale = () => ({
    languageCode: 'en',
    regionCode,
    currencyCode: null,
    decimalSeparator,
  });
  return createTestStore(createFakeServices({ getDeviceLocale }));
}

/** Renders step 4 and its totals on a real store, for a draft in USD with `content`. */
export async function renderItemsStep(content, testStore) {
  const { store, services, addProposal } =
    testStore ?? (await createRegionalTestStore());
  const proposal = await addProposal({
    currency: 'USD',
    lineItems: [],
    ...content,
  });
  store.dispatch(openDraft(proposal));

  const Providers = ({ children }) => (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <PreferencesProvider>
          <OverlayProvider>{children}</OverlayProvider>
        </PreferencesProvider>
      </StoreProvider>
    </ServicesContext>
  );
  const { rerender } = render(
    <>
      <ItemsStep />
      <ItemsTotals />
    </>,
    { wrapper: Providers },
  );

  const getDraft = () => selectDraft(store.getState());
  return {
    getDraft,
    listLineValues: field =>
      getDraft().lineItems.map(lineItem => lineItem[field]),
    unmountStep: () => rerender(null),
  };
}

export async function addItem(textsByLabel) {
  await pressButton('Add item');
  await fillFields({ Description: 'Design', ...textsByLabel });
  await pressButton('Done');
}
