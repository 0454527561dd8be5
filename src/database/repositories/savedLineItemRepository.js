import { createMatchKey } from '../../domain/matchKey';
import { savedLineItemTable } from '../tables';

/** Saves the proposal's lines. An item has one row, and so one latest price, per currency and tax mode. */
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
    condition: 'excluded.lastUsedAt >= lastUsedAt',
  });
}
