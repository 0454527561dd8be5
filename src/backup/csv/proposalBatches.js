import { findCurrentDecision } from '../../database/repositories/decisionRepository';
import { listProfiles } from '../../database/repositories/profileRepository';
import { lineItemTable, proposalTable } from '../../database/tables';
import { groupBy } from '../../domain/objects';
import { STATUS } from '../../domain/status';
import { forEachRowBatch } from '../rowBatches';

async function listSelectedLineItemIds(transaction, record, lineItems) {
  const hasSelection =
    record.status === STATUS.ACCEPTED &&
    lineItems.some(({ isOptional }) => isOptional);
  if (!hasSelection) return [];
  const acceptance = await findCurrentDecision(transaction, record.id);
  return acceptance?.selectedLineItemIds ?? [];
}

async function listProposals(transaction, { clause, parameters }, profiles) {
  const records = await proposalTable.selectRecords(transaction, {
    clause,
    parameters,
  });
  const lineItemsByProposalId = groupBy(
    await lineItemTable.selectRecords(transaction, {
      clause: `WHERE proposalId IN (SELECT id FROM proposal ${clause}) ORDER BY proposalId, position`,
      parameters,
    }),
    lineItem => lineItem.proposalId,
  );

  const proposals = [];
  for (const record of records) {
    const lineItems = lineItemsByProposalId.get(record.id) ?? [];
    proposals.push({
      ...record,
      lineItems,
      selectedLineItemIds: await listSelectedLineItemIds(
        transaction,
        record,
        lineItems,
      ),
      senderName: profiles.find(({ id }) => id === record.profileId).name,
    });
  }
  return proposals;
}

/**
 * Calls `processProposals` with each batch of proposals, oldest first. Each has
 * its `lineItems`, `selectedLineItemIds` and `senderName`.
 */
export async function forEachProposalBatch(
  transaction,
  reportProgress,
  processProposals,
) {
  const profiles = await listProfiles(transaction);
  await forEachRowBatch(
    transaction,
    { tables: [proposalTable], reportProgress },
    async batch =>
      processProposals(await listProposals(transaction, batch, profiles)),
  );
}
