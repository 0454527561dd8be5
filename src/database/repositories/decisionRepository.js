import { STATUS } from '../../domain/status';
import { decisionTable } from '../tables';
import { getLatestRevisionId } from './revisionRepository';

export function getDecision(transaction, decisionId) {
  return decisionTable.getRecord(transaction, decisionId);
}

/** Returns the uncorrected decision on the proposal's latest revision, if there is one. */
async function findCurrentDecision(transaction, proposalId) {
  const [decision] = await decisionTable.selectRecords(transaction, {
    clause: 'WHERE revisionId = ? AND correctedAt IS NULL',
    parameters: [await getLatestRevisionId(transaction, proposalId)],
  });
  return decision;
}

/** The options that the client chose count only while the proposal is Accepted. */
export async function listSelectedLineItemIds(transaction, { id, status }) {
  if (status !== STATUS.ACCEPTED) return [];
  const acceptance = await findCurrentDecision(transaction, id);
  return acceptance?.selectedLineItemIds ?? [];
}

/** Returns the decisions on all of the proposal's revisions, oldest first. */
export function listDecisions(transaction, proposalId) {
  return decisionTable.selectRecords(transaction, {
    clause:
      'WHERE revisionId IN (SELECT id FROM revision WHERE proposalId = ?) ORDER BY decidedAt, rowid',
    parameters: [proposalId],
  });
}

export async function insertDecision(
  transaction,
  { proposalId, ...fields },
  { timestamp, createId },
) {
  const revisionId = await getLatestRevisionId(transaction, proposalId);
  await decisionTable.insertRecords(transaction, [
    { ...fields, id: createId(), revisionId, decidedAt: timestamp },
  ]);
}

/** A mistaken mark is deleted. A signed acceptance is kept, marked as corrected. */
export async function retractCurrentDecision(
  transaction,
  proposalId,
  { timestamp },
) {
  const decision = await findCurrentDecision(transaction, proposalId);
  if (decision?.signature) {
    await decisionTable.updateRecord(transaction, decision.id, {
      correctedAt: timestamp,
    });
  } else if (decision) {
    await decisionTable.deleteRecords(transaction, [decision.id]);
  }
}
