import { updateSavedLineItem } from '../../src/store/slices/librarySlice';
import { finishProposal } from '../../src/store/slices/proposalsSlice';
import { createLibraryStore } from '../support/libraryFixtures';
import { createLineItem } from '../support/storeFixtures';

let library;

beforeEach(async () => {
  library = await createLibraryStore();
});

function quoteItem(lineFields, proposalFields) {
  return library.addToLibrary({
    lineItems: [createLineItem(lineFields)],
    ...proposalFields,
  });
}

async function updateNewestItem(changes) {
  const [{ id: recordId }] = await library.listRecords('lineItems');
  return library.runThunk(updateSavedLineItem({ recordId, changes }));
}

test('keeps the latest price with its unit', async () => {
  await quoteItem({ description: 'Design', unit: 'hours', unitPrice: 9500 });

  await quoteItem({ description: 'design', unit: null, unitPrice: 200000 });

  expect(await library.listRecords('lineItems')).toMatchObject([
    { unit: null, unitPrice: 200000 },
  ]);
});

test('keeps the latest price when an older proposal is finished afterwards', async () => {
  const olderProposal = await library.addProposal();
  await quoteItem({ unitPrice: 12000 });

  await library.runThunk(finishProposal(olderProposal.id));

  expect(await library.listRecords('lineItems')).toMatchObject([
    { unitPrice: 12000 },
  ]);
});

test('keeps one price per currency and tax mode', async () => {
  await quoteItem({ unitPrice: 10000 });
  await quoteItem({ unitPrice: 11500 }, { currency: 'EUR' });
  await quoteItem({ unitPrice: 12000 }, { pricesIncludeTax: true });

  expect(await library.listRecords('lineItems')).toMatchObject([
    { unitPrice: 12000, currency: 'GBP', pricesIncludeTax: true },
    { unitPrice: 11500, currency: 'EUR', pricesIncludeTax: false },
    { unitPrice: 10000, currency: 'GBP', pricesIncludeTax: false },
  ]);
});

test('keeps the price and unit when a later line has no price', async () => {
  await quoteItem({ unit: 'hours', unitPrice: 9500 });

  await quoteItem({ unit: 'days', unitPrice: 0 });

  expect(await library.listRecords('lineItems')).toMatchObject([
    { unit: 'hours', unitPrice: 9500 },
  ]);
});

test('keeps the details when a later line has none', async () => {
  await quoteItem({ details: 'Twelve layouts' });

  await quoteItem({ details: null, unitPrice: 12000 });

  expect(await library.listRecords('lineItems')).toMatchObject([
    { details: 'Twelve layouts', unitPrice: 12000 },
  ]);
});

test('leaves a proposal as it is when its saved item is edited', async () => {
  const proposal = await library.addProposal({ status: 'Sent' });

  await updateNewestItem({ description: 'Interface design', unitPrice: 500 });

  expect(await library.getProposal(proposal.id)).toEqual(proposal);
});

test('rejects a rename to another item of the same currency and tax mode', async () => {
  await quoteItem({ description: 'Design' });
  await quoteItem({ description: 'Hosting' });

  await expect(
    updateNewestItem({ description: 'design' }),
  ).rejects.toMatchObject({ code: 'NAME_IN_USE' });
});

test('accepts a rename to an item of another currency', async () => {
  await quoteItem({ description: 'Design' });
  await quoteItem({ description: 'Desing' }, { currency: 'EUR' });

  await updateNewestItem({ description: 'Design' });

  expect(await library.listRecords('lineItems')).toMatchObject([
    { description: 'Design', currency: 'EUR' },
    { description: 'Design', currency: 'GBP' },
  ]);
});
