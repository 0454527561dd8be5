import { WIZARD_STEPS } from '../../domain/proposal';
import { applyStatusTransition, STATUS } from '../../domain/status';
import { calculateTotals, toStoredTotals } from '../../domain/totals';
import {
  insertDecision,
  retractCurrentDecision,
} from '../repositories/decisionRepository';
import { getProposal } from '../repositories/proposalRepository';
import { insertRevision } from '../repositories/revisionRepository';
import { proposalTable } from '../tables';
import { prepareSnapshot } from './proposalCompletion';

/**
 * Marks the proposal as `status`. Sending a draft stores a revision, and a
 * decision is recorded on the latest one. Only an acceptance takes
 * `selectedLineItemIds` and a `signature`.
 */
export async function changeProposalStatus(
  transaction,
  { proposalId, status, selectedLineItemIds = [], signature = null },
  context,
) {
  const proposal = await getProposal(transaction, proposalId);
  const statusFields = applyStatusTransition(
    proposal,
    status,
    context.timestamp,
  );
  const totals = calculateTotals(proposal, selectedLineItemIds);

  if (proposal.status === STATUS.DRAFT) {
    const snapshot = await prepareSnapshot(transaction, proposal, context);
    await insertRevision(transaction, { proposalId, snapshot }, context);
  } else {
    await retractCurrentDecision(transaction, proposalId, context);
  }
  if (status !== STATUS.SENT) {
    await insertDecision(
      transaction,
      { proposalId, status, selectedLineItemIds, totals, signature },
      context,
    );
  }

  await proposalTable.updateRecord(transaction, proposalId, {
    ...statusFields,
    ...toStoredTotals(totals),
    wizardStep: WIZARD_STEPS.SENDER,
    updatedAt: context.timestamp,
  });
  return getProposal(transaction, proposalId);
}
