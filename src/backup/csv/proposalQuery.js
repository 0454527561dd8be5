import { listSelectedLineItemIds } from '../../database/repositories/decisionRepository';
import { lineItemTable } from '../../database/tables';

const PROPOSAL_COLUMNS = [
  'id',
  'number',
  'status',
  'title',
  'clientName',
  'clientContact',
  'clientEmail',
  'clientAddress',
  'clientTaxId',
  'createdAt',
  'sentAt',
  'decidedAt',
  'validUntil',
  'currency',
  'taxRate',
  'secondTaxRate',
  'pricesIncludeTax',
  'overallDiscountPct',
  'overallDiscountAmount',
];

function toJsonFields(columnNames) {
  return columnNames.map(name => `'${name}', ${name}`).join();
}

// One JSON text per proposal loads several times as fast as the same values in rows.
const PROPOSAL_JSON = `json_object(
  ${toJsonFields(PROPOSAL_COLUMNS)},
  'sections', json(sections),
  'senderName', (SELECT name FROM companyProfile WHERE id = proposal.profileId),
  'lineItems', json((
    SELECT json_group_array(json_object(${toJsonFields(lineItemTable.columnNames)}) ORDER BY position)
    FROM lineItem WHERE proposalId = proposal.id
  ))
)`;

/**
 * Returns the proposals that meet the SQL `condition`, oldest first, with their
 * `lineItems`, `selectedLineItemIds` and `senderName`. Booleans are 0 or 1.
 */
export async function listProposals(transaction, condition) {
  const rows = await transaction.getAllAsync(
    `SELECT ${PROPOSAL_JSON} AS proposalJson FROM proposal WHERE ${condition} ORDER BY rowid`,
  );
  const proposals = rows.map(({ proposalJson }) => JSON.parse(proposalJson));
  for (const proposal of proposals) {
    const hasOptions = proposal.lineItems.some(({ isOptional }) => isOptional);
    proposal.selectedLineItemIds = hasOptions
      ? await listSelectedLineItemIds(transaction, proposal)
      : [];
  }
  return proposals;
}
