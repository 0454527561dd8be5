import { AppError, ERROR_CODES } from './errors';
import { MAX_TEXT_LENGTHS } from './limits';
import { WIZARD_STEPS } from './proposal';
import {
  clientStepSchema,
  scopeStepSchema,
  termsStepSchema,
} from './schemas/proposalSchemas';
import {
  calculateTotals,
  isRecurringOnly,
  sumInstallmentPercents,
} from './totals';

// An issue is `{ step, field, code, ...values }`: something that blocks Next and export.

function findSchemaIssues(schema, proposal) {
  try {
    schema.validateSync(proposal, { abortEarly: false });
    return [];
  } catch (error) {
    return error.inner.map(({ path, message }) => ({
      field: path,
      ...message,
    }));
  }
}

function findSenderIssues({ profileId }) {
  return profileId ? [] : [{ field: 'profileId', code: 'required' }];
}

function findItemIssues(proposal, totals) {
  if (proposal.lineItems.length === 0)
    return [{ field: 'lineItems', code: 'required' }];

  const isDiscountTooLarge =
    !isRecurringOnly(totals) &&
    proposal.overallDiscountAmount > totals.subtotal;
  return isDiscountTooLarge
    ? [{ field: 'overallDiscountAmount', code: 'discountAboveSubtotal' }]
    : [];
}

function findInstallmentError(installments) {
  const maxLength = MAX_TEXT_LENGTHS.singleLine;
  for (const { label, percent } of installments) {
    if (label.trim() === '' || percent === '0') return { code: 'required' };
    if (label.trim().length > maxLength) return { code: 'tooLong', maxLength };
  }
  const isSumValid =
    installments.length === 0 || sumInstallmentPercents(installments) === '100';
  return isSumValid ? null : { code: 'invalidPercentSum' };
}

function findInstallmentIssues(proposal, totals) {
  const error = findInstallmentError(proposal.installments);
  if (!error || isRecurringOnly(totals)) return [];
  return [{ field: 'installments', ...error }];
}

const ISSUE_FINDERS = {
  [WIZARD_STEPS.SENDER]: findSenderIssues,
  [WIZARD_STEPS.CLIENT]: proposal =>
    findSchemaIssues(clientStepSchema, proposal),
  [WIZARD_STEPS.SCOPE]: proposal => findSchemaIssues(scopeStepSchema, proposal),
  [WIZARD_STEPS.ITEMS]: findItemIssues,
  [WIZARD_STEPS.TERMS]: (proposal, totals) => [
    ...findInstallmentIssues(proposal, totals),
    ...findSchemaIssues(termsStepSchema, proposal),
  ],
};

/** Returns the issues of every step, in step order. */
export function findExportIssues(proposal, totals = calculateTotals(proposal)) {
  return Object.values(WIZARD_STEPS).flatMap(step =>
    ISSUE_FINDERS[step](proposal, totals).map(issue => ({ step, ...issue })),
  );
}

export function assertExportable(proposal) {
  const issues = findExportIssues(proposal);
  if (issues.length > 0) {
    throw new AppError(
      ERROR_CODES.PROPOSAL_INCOMPLETE,
      `Cannot export proposalId=${proposal.id}: invalid fields=${issues.map(issue => issue.field)}`,
      { issues },
    );
  }
}
