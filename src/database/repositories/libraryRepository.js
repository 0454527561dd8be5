import { AppError, ERROR_CODES } from '../../domain/errors';
import { savedClientTable, savedLineItemTable, templateTable } from '../tables';

const LISTS_BY_NAME = {
  clients: { table: savedClientTable, dateColumn: 'lastUsedAt' },
  lineItems: { table: savedLineItemTable, dateColumn: 'lastUsedAt' },
  templates: { table: templateTable, dateColumn: 'createdAt' },
};

/** Returns one page of a list, newest first. */
export function listLibraryRecords(
  transaction,
  { listName, offset, pageSize },
) {
  const { table, dateColumn } = LISTS_BY_NAME[listName];
  return table.selectRecords(transaction, {
    clause: `ORDER BY ${dateColumn} DESC, rowid LIMIT ? OFFSET ?`,
    parameters: [pageSize, offset],
  });
}

export function deleteLibraryRecord(transaction, { listName, recordId }) {
  return LISTS_BY_NAME[listName].table.deleteRecords(transaction, [recordId]);
}

/** `sameNameRecords` are the stored records whose name matches the new name of `recordId`. */
export function assertNameAvailable(recordId, sameNameRecords) {
  const conflictingRecord = sameNameRecords.find(({ id }) => id !== recordId);
  if (conflictingRecord) {
    throw new AppError(
      ERROR_CODES.NAME_IN_USE,
      `The name of recordId=${recordId} is in use by id=${conflictingRecord.id}`,
    );
  }
}
