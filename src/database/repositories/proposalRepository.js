import { AppError, ERROR_CODES } from '../../domain/errors';
import { MAX_AMOUNT } from '../../domain/limits';
import { pickFields } from '../../domain/objects';
import { exceedsAmountLimit } from '../../domain/pricingLimits';
import {
  CONTENT_FIELDS,
  PRICING_FIELDS,
  SUMMARY_FIELDS,
} from '../../domain/proposal';
import { DRAFT_STATUS_FIELDS, STATUS } from '../../domain/status';
import { calculateTotals, toStoredTotals } from '../../domain/totals';
import { profileTable, proposalTable } from '../tables';
import { listSelectedLineItemIds } from './decisionRepository';
import { listLineItems, replaceLineItems } from './lineItemRepository';
import { countRevisions } from './revisionRepository';

/** Returns the proposal's row with its `lineItems`, `revisionCount` and `selectedLineItemIds`. */
export async function getProposal(transaction, proposalId) {
  const record = await proposalTable.getRecord(transaction, proposalId);
  return {
    ...record,
    lineItems: await listLineItems(transaction, proposalId),
    revisionCount: await countRevisions(transaction, proposalId),
    selectedLineItemIds: await listSelectedLineItemIds(transaction, record),
  };
}

/** Returns `{ summaries, nextCursor }`, newest updated first. `nextCursor` is null on the last page. */
export async function getSummaryPage(transaction, { cursor, pageSize }) {
  const condition = cursor ? 'WHERE (updatedAt, number) < (?, ?)' : '';
  const summaries = await proposalTable.selectRecords(transaction, {
    columns: SUMMARY_FIELDS,
    clause: `${condition} ORDER BY updatedAt DESC, number DESC LIMIT ?`,
    parameters: cursor
      ? [cursor.updatedAt, cursor.number, pageSize]
      : [pageSize],
  });
  return { summaries, nextCursor: summaries[pageSize - 1] ?? null };
}

/**
 * Returns the totals columns after an edit. They change with a pricing field, or
 * when the edit ends an acceptance; saving other text reads no line item.
 */
async function recalculateTotals(transaction, record, content) {
  const hasPricingField = PRICING_FIELDS.some(field => field in content);
  if (!hasPricingField && record.status !== STATUS.ACCEPTED) return {};

  const lineItems =
    content.lineItems ?? (await listLineItems(transaction, record.id));
  const proposal = { ...record, ...content, lineItems };
  if (exceedsAmountLimit(proposal)) {
    throw new AppError(
      ERROR_CODES.AMOUNT_TOO_LARGE,
      `An amount of proposalId=${record.id} exceeds ${MAX_AMOUNT}`,
    );
  }
  return toStoredTotals(calculateTotals(proposal));
}

/**
 * Stores `changes`, which hold content fields and `wizardStep`, and returns the
 * row with them. Only a real change of content is an edit, which sets
 * `updatedAt` and makes the proposal a Draft.
 */
export async function updateProposal(
  transaction,
  { proposalId, changes },
  { timestamp },
) {
  const record = await proposalTable.getRecord(transaction, proposalId);
  const content = pickFields(changes, CONTENT_FIELDS);
  const haveLineItemsChanged =
    content.lineItems &&
    (await replaceLineItems(transaction, proposalId, content.lineItems));
  const isEdit =
    haveLineItemsChanged || proposalTable.hasChanges(record, content);
  if (!isEdit && record.status !== STATUS.DRAFT) return record;

  const fields = pickFields(changes, ['wizardStep']);
  if (isEdit) {
    Object.assign(
      fields,
      content,
      await recalculateTotals(transaction, record, content),
      DRAFT_STATUS_FIELDS,
      {
        selectedLineItemIds: [],
        isSavedToLibrary: false,
        updatedAt: timestamp,
      },
    );
  }
  await proposalTable.updateRecord(transaction, proposalId, fields);
  return { ...record, ...fields };
}

/** Not an edit. The sender keeps the options too, for its next proposal. */
export async function updateDocumentOptions(
  transaction,
  { proposalId, changes },
) {
  const record = await proposalTable.getRecord(transaction, proposalId);
  const documentOptions = { ...record.documentOptions, ...changes };
  await proposalTable.updateRecord(transaction, proposalId, {
    documentOptions,
  });
  await profileTable.updateRecord(transaction, record.profileId, {
    lastDocumentOptions: documentOptions,
  });
  return { ...record, documentOptions };
}

export function deleteProposal(transaction, proposalId) {
  return proposalTable.deleteRecords(transaction, [proposalId]);
}
