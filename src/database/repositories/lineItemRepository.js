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
  const toRecord = (lineItem, position) => ({
    ...lineItem,
    proposalId,
    position,
  });
  const storedRecords = (await listLineItems(transaction, proposalId)).map(
    toRecord,
  );
  const storedRecordsById = new Map(
    storedRecords.map(record => [record.id, record]),
  );

  const changedRecords = lineItems.map(toRecord).filter(record => {
    const storedRecord = storedRecordsById.get(record.id);
    return !storedRecord || lineItemTable.hasChanges(storedRecord, record);
  });
  const remainingIds = new Set(lineItems.map(({ id }) => id));
  const removedIds = [...storedRecordsById.keys()].filter(
    id => !remainingIds.has(id),
  );

  await lineItemTable.deleteRecords(transaction, removedIds);
  await lineItemTable.upsertRecords(transaction, changedRecords);
  return removedIds.length + changedRecords.length > 0;
}
