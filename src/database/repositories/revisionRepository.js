import { revisionTable } from '../tables';

export function countRevisions(transaction, proposalId) {
  return revisionTable.countRecords(transaction, {
    clause: 'WHERE proposalId = ?',
    parameters: [proposalId],
  });
}

export function getRevision(transaction, revisionId) {
  return revisionTable.getRecord(transaction, revisionId);
}

export async function getLatestRevisionId(transaction, proposalId) {
  const row = await transaction.getFirstAsync(
    'SELECT id FROM revision WHERE proposalId = ? ORDER BY revisionNumber DESC LIMIT 1',
    [proposalId],
  );
  return row.id;
}

/** Oldest first. */
export function listRevisions(transaction, proposalId) {
  return revisionTable.selectRecords(transaction, {
    clause: 'WHERE proposalId = ? ORDER BY revisionNumber',
    parameters: [proposalId],
  });
}

export function insertRevision(
  transaction,
  { proposalId, snapshot },
  { timestamp, createId },
) {
  return revisionTable.insertRecords(transaction, [
    {
      id: createId(),
      proposalId,
      revisionNumber: snapshot.revisionNumber,
      sentAt: timestamp,
      snapshot,
    },
  ]);
}
