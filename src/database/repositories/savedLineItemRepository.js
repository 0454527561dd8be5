import { createMatchKey } from '../../domain/matchKey';
import { savedLineItemTable } from '../tables';
import { assertNameAvailable } from './libraryRepository';

/**
 * Saves the proposal's lines. An item has one row, and so one latest price, per
 * currency and tax mode. Blank details keep the saved details, and a line
 * without a price leaves a priced row as it is.
 */
export function saveProposalLineItems(transaction, proposal, { createId }) {
  const savedLineItems = proposal.lineItems.map(lineItem => ({
    ...lineItem,
    id: createId(),
    matchKey: createMatchKey(lineItem.description),
    currency: proposal.currency,
    pricesIncludeTax: proposal.pricesIncludeTax,
    lastUsedAt: proposal.updatedAt,
  }));
  return savedLineItemTable.upsertRecords(transaction, savedLineItems, {
    keyColumns: ['matchKey', 'currency', 'pricesIncludeTax'],
    coalescedColumns: ['details'],
    condition:
      'excluded.lastUsedAt >= lastUsedAt AND (excluded.unitPrice > 0 OR unitPrice = 0)',
  });
}

export async function updateSavedLineItem(transaction, { recordId, changes }) {
  const item = {
    ...(await savedLineItemTable.getRecord(transaction, recordId)),
    ...changes,
  };
  item.matchKey = createMatchKey(item.description);
  const sameNameItems = await savedLineItemTable.selectRecords(transaction, {
    clause: 'WHERE matchKey = ? AND currency = ? AND pricesIncludeTax = ?',
    parameters: [item.matchKey, item.currency, Number(item.pricesIncludeTax)],
  });
  assertNameAvailable(recordId, sameNameItems);
  await savedLineItemTable.updateRecord(transaction, recordId, item);
  return item;
}
