import { createMatchKey } from '../../domain/matchKey';
import { clientSchema } from '../../domain/schemas/proposalSchemas';
import { savedClientTable } from '../tables';

/** Saves the proposal's client, unless a more recent proposal already did. */
export function saveProposalClient(transaction, proposal, { createId }) {
  const client = {
    ...clientSchema.cast(proposal, { stripUnknown: true }),
    id: createId(),
    matchKey: createMatchKey(proposal.clientName),
    lastUsedAt: proposal.updatedAt,
  };
  return savedClientTable.upsertRecords(transaction, [client], {
    keyColumns: ['matchKey'],
    condition: 'excluded.lastUsedAt >= lastUsedAt',
  });
}
