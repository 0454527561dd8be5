import { createMatchKey } from '../../domain/matchKey';
import { CLIENT_FIELDS } from '../../domain/proposal';
import { clientSchema } from '../../domain/schemas/proposalSchemas';
import { savedClientTable } from '../tables';
import { assertNameAvailable } from './libraryRepository';

/**
 * Saves the proposal's client, unless a more recent proposal already did.
 * A field that the proposal leaves blank keeps its saved value.
 */
export function saveProposalClient(transaction, proposal, { createId }) {
  const client = {
    ...clientSchema.cast(proposal, { stripUnknown: true }),
    id: createId(),
    matchKey: createMatchKey(proposal.clientName),
    lastUsedAt: proposal.updatedAt,
  };
  return savedClientTable.upsertRecords(transaction, [client], {
    keyColumns: ['matchKey'],
    coalescedColumns: CLIENT_FIELDS,
    condition: 'excluded.lastUsedAt >= lastUsedAt',
  });
}

export async function updateSavedClient(transaction, { recordId, changes }) {
  const client = {
    ...(await savedClientTable.getRecord(transaction, recordId)),
    ...changes,
  };
  client.matchKey = createMatchKey(client.clientName);
  const sameNameClients = await savedClientTable.selectRecords(transaction, {
    clause: 'WHERE matchKey = ?',
    parameters: [client.matchKey],
  });
  assertNameAvailable(recordId, sameNameClients);
  await savedClientTable.updateRecord(transaction, recordId, client);
  return client;
}
