import { createFakeBilling } from '../../dev/fakeBilling';
import { createTestServices, renderApp } from './renderApp';
import { createTestStore } from './storeFixtures';

/** Returns the `createTestStore` result, on services that `renderApp` accepts. */
export function createScreenStore({ isPremium } = {}) {
  return createTestStore(
    createTestServices({ billing: createFakeBilling({ isPremium }) }),
  );
}

/** The store has one profile, and the proposals Website, Brochure and Campaign. */
export async function createStoreAtFreeLimit(options) {
  const testStore = await createScreenStore(options);
  for (const title of ['Website', 'Brochure', 'Campaign']) {
    await testStore.addProposal({ title });
  }
  return testStore;
}

export async function renderAppAtFreeLimit() {
  const testStore = await createStoreAtFreeLimit();
  await renderApp(testStore.services);
  return testStore;
}
