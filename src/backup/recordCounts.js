import {
  profileTable,
  proposalTable,
  savedClientTable,
  savedLineItemTable,
  templateTable,
} from '../database/tables';

/** Returns the counts by which a user recognizes a set of data, in display order. */
export async function countRecords(connection) {
  return {
    proposals: await proposalTable.countRecords(connection),
    profiles: await profileTable.countRecords(connection),
    savedClients: await savedClientTable.countRecords(connection),
    savedLineItems: await savedLineItemTable.countRecords(connection),
    templates: await templateTable.countRecords(connection),
  };
}
