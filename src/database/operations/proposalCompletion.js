import { createDocumentSnapshot } from '../../domain/documentSnapshot';
import { pickFields } from '../../domain/objects';
import { PROFILE_FIELDS } from '../../domain/profile';
import { WIZARD_STEPS } from '../../domain/proposal';
import { assertExportable } from '../../domain/proposalIssues';
import { getProposal } from '../repositories/proposalRepository';
import { saveProposalClient } from '../repositories/savedClientRepository';
import { saveProposalLineItems } from '../repositories/savedLineItemRepository';
import { getSettings } from '../repositories/settingsRepository';
import { profileTable, proposalTable } from '../tables';

/**
 * Checks the export requirements, then saves the proposal's client and items.
 * They are saved once per edit, so reopening an old proposal does not undo what
 * the user changed or deleted in the saved lists.
 */
async function completeProposal(transaction, proposal, context) {
  assertExportable(proposal);
  if (proposal.isSavedToLibrary) return;

  await saveProposalClient(transaction, proposal, context);
  await saveProposalLineItems(transaction, proposal, context);
  await proposalTable.updateRecord(transaction, proposal.id, {
    isSavedToLibrary: true,
  });
}

/** Ends the wizard, so that the next edit starts at its first step. */
export async function finishProposal(transaction, proposalId, context) {
  const proposal = await getProposal(transaction, proposalId);
  await completeProposal(transaction, proposal, context);
  await proposalTable.updateRecord(transaction, proposalId, {
    wizardStep: WIZARD_STEPS.SENDER,
  });
  return proposalTable.getRecord(transaction, proposalId);
}

/** Refreshes `senderSnapshot` and returns the document snapshot to print or to store as a revision. */
export async function prepareSnapshot(transaction, proposal, context) {
  const { deviceLocale, timestamp } = context;
  await completeProposal(transaction, proposal, context);
  const profile = await profileTable.getRecord(transaction, proposal.profileId);
  const sender = pickFields(profile, PROFILE_FIELDS);
  await proposalTable.updateRecord(transaction, proposal.id, {
    senderSnapshot: sender,
  });

  const { dateFormat } = await getSettings(transaction);
  return createDocumentSnapshot({
    proposal,
    sender,
    dateFormat,
    deviceLocale,
    timestamp,
  });
}

export async function prepareExport(transaction, proposalId, context) {
  const proposal = await getProposal(transaction, proposalId);
  return prepareSnapshot(transaction, proposal, context);
}
