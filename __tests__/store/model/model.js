import { STATUS } from '../../../src/domain/status';

/**
 * What the app should contain. A command updates it only after its thunk succeeded,
 * and replaces `profileIds` and `proposals`, because `backup` shares those arrays.
 */
export function createModel() {
  return {
    isPremium: false,
    profileIds: [],
    proposals: [],
    issuedNumbers: [],
    backup: null,
  };
}

export function recordProposal(
  model,
  { id, number, profileId },
  lineItemCount = 0,
) {
  model.proposals = [
    ...model.proposals,
    {
      id,
      number,
      profileId,
      status: STATUS.DRAFT,
      lineItemCount,
      revisionCount: 0,
      decisionCount: 0,
    },
  ];
  model.issuedNumbers.push(number);
}

export function recordChanges(model, proposalId, changes) {
  model.proposals = model.proposals.map(proposal =>
    proposal.id === proposalId ? { ...proposal, ...changes } : proposal,
  );
}

/** Every acceptance is signed, so a correction keeps it. A correction deletes a decline. */
export function recordStatus(model, proposal, status) {
  const addsRevision = proposal.status === STATUS.DRAFT;
  const addsDecision = status !== STATUS.SENT;
  const deletesDecision = proposal.status === STATUS.DECLINED;
  recordChanges(model, proposal.id, {
    status,
    revisionCount: proposal.revisionCount + Number(addsRevision),
    decisionCount:
      proposal.decisionCount + Number(addsDecision) - Number(deletesDecision),
  });
}
