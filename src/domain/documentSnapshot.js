import { toCalendarDate } from './dates';
import { getFormatLocale } from './languages';
import { pickFields } from './objects';
import { CONTENT_FIELDS } from './proposal';
import { STATUS } from './status';
import { calculateTotals } from './totals';

/**
 * Returns everything that a PDF is built from, as plain JSON. A revision stores
 * one unchanged, so it prints the same whatever is edited later.
 */
export function createDocumentSnapshot({
  proposal,
  sender,
  dateFormat,
  deviceLocale,
  timestamp,
}) {
  const { documentOptions, revisionCount, selectedLineItemIds } = proposal;
  return {
    proposal: pickFields(proposal, ['number', ...CONTENT_FIELDS]),
    sender,
    options: documentOptions,
    totals: calculateTotals(proposal, selectedLineItemIds),
    selectedLineItemIds,
    signature: null,
    // A draft prints the number of the revision that sending it will store.
    revisionNumber:
      proposal.status === STATUS.DRAFT ? revisionCount + 1 : revisionCount,
    issueDate: toCalendarDate(proposal.sentAt ?? timestamp),
    locale: getFormatLocale(documentOptions.language, deviceLocale),
    dateFormat,
  };
}

/** Returns a revision's `snapshot` with the options, totals and signature of its `acceptance`. */
export function applyAcceptance(snapshot, acceptance) {
  return {
    ...snapshot,
    ...pickFields(acceptance, ['totals', 'selectedLineItemIds', 'signature']),
  };
}
