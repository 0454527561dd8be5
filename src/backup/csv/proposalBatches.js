import { listSelectedLineItemIds } from '../../database/repositories/decisionRepository';
import { listProfiles } from '../../database/repositories/profileRepository';
import { lineItemTable, proposalTable } from '../../database/tables';
import { groupBy } from '../../domain/objects';
import { forEachRowBatch } from '../rowBatches';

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
    const hasOptions = lineItems.some(({ isOptional }) => isOptional);
    proposals.push({
      ...record,
      lineItems,
      selectedLineItemIds: hasOptions
        ? await listSelectedLineItemIds(transaction, record)
        : [],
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
