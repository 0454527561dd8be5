import { LINE_ITEM_DEFAULTS } from '../../domain/proposal';
import { lineItemTable } from '../tables';

const LINE_ITEM_FIELDS = ['id', ...Object.keys(LINE_ITEM_DEFAULTS)];

export function listLineItems(transaction, proposalId) {
  return lineItemTable.selectRecords(transaction, {
    columns: LINE_ITEM_FIELDS,
    clause: 'WHERE proposalId = ? ORDER BY position',
    parameters: [proposalId],
  });
}

/** Makes `lineItems` the proposal's lines, writing only rows that differ. Returns whether any did. */
export async function replaceLineItems(transaction, proposalId, lineItems) {
  const storedLineItems = await listLineItems(transaction, proposalId);
  const changedRecords = lineItems.flatMap((lineItem, position) => {
    const storedLineItem = storedLineItems[position];
    const isStored =
      storedLineItem && !lineItemTable.hasChanges(storedLineItem, lineItem);
    return isStored ? [] : [{ ...lineItem, proposalId, position }];
  });
  const remainingIds = new Set(lineItems.map(({ id }) => id));
  const removedIds = storedLineItems
    .map(({ id }) => id)
    .filter(id => !remainingIds.has(id));

  await lineItemTable.deleteRecords(transaction, removedIds);
  await lineItemTable.upsertRecords(transaction, changedRecords);
  return removedIds.length + changedRecords.length > 0;
}
