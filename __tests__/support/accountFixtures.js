import { createFakeBilling } from '../../dev/fakeBilling';
import { createTestServices, renderApp } from './renderApp';
import { createTestStore } from './storeFixtures';

/** Returns the `createTestStore` result, on services that `renderApp` accepts. */
export function createAccount({ isPremium } = {}) {
  return createTestStore(
    createTestServices({ billing: createFakeBilling({ isPremium }) }),
  );
}

/** The account has one profile, and the proposals Website, Brochure and Campaign. */
export async function createAccountAtFreeLimit(options) {
  const account = await createAccount(options);
  for (const title of ['Website', 'Brochure', 'Campaign']) {
    await account.addProposal({ title });
  }
  return account;
}

export async function renderAppAtFreeLimit() {
  const account = await createAccountAtFreeLimit();
  await renderApp(account.services);
  return account;
}
