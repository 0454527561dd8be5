import { isCurrencyCode } from '../../domain/currencies';
import { MAX_TEXT_LENGTHS } from '../../domain/limits';
import { STATUS } from '../../domain/status';
import { toTemplateContent } from '../../domain/template';
import {
  CLIENT_RULES,
  DRAFT_CONTENT_RULES,
  isDocumentOptions,
  isLineItemList,
  LINE_ITEM_RULES,
  PRICED_ITEM_RULES,
  PROFILE_RULES,
  SENT_CONTENT_RULES,
} from './contentRules';
import {
  allowNull,
  createArrayRule,
  createEnumRule,
  createObjectRule,
  createTextRule,
} from './ruleBuilders';
import {
  isIdList,
  isSender,
  isSignature,
  isSnapshot,
  isTotals,
} from './snapshotRules';
import {
  isAmount,
  isBillingPeriod,
  isBoolean,
  isDateFormat,
  isId,
  isLanguage,
  isOptionalTimestamp,
  isSequenceNumber,
  isShortText,
  isText,
  isTimestamp,
} from './valueRules';

const isStatus = createEnumRule(Object.values(STATUS));
const isDisplayTotalList = createArrayRule(
  createObjectRule({
    amount: isAmount,
    billingPeriod: allowNull(isBillingPeriod),
  }),
);

/** One rule per column. A range or a choice that a CHECK constraint enforces is not repeated. */
const RULES_BY_TABLE_NAME = {
  settings: {
    numberPrefix: createTextRule(MAX_TEXT_LENGTHS.numberPrefix),
    nextNumber: isSequenceNumber,
    dateFormat: isDateFormat,
    language: allowNull(isLanguage),
    appearance: isText,
    cachedIsPremium: isBoolean,
    premiumCheckedAt: isOptionalTimestamp,
    lastBackupAt: isOptionalTimestamp,
    firstChangeSinceBackupAt: isOptionalTimestamp,
    backupReminderDismissedAt: isOptionalTimestamp,
  },
  issuedNumber: { number: isShortText },
  companyProfile: {
    id: isId,
    ...PROFILE_RULES,
    lastDocumentOptions: allowNull(isDocumentOptions),
    createdAt: isTimestamp,
    updatedAt: isTimestamp,
  },
  proposal: {
    id: isId,
    number: isShortText,
    ...SENT_CONTENT_RULES,
    status: isStatus,
    wizardStep: Number.isInteger,
    isSavedToLibrary: isBoolean,
    createdAt: isTimestamp,
    updatedAt: isTimestamp,
    sentAt: isOptionalTimestamp,
    decidedAt: isOptionalTimestamp,
    subtotal: isAmount,
    discountTotal: isAmount,
    taxTotal: isAmount,
    total: isAmount,
    displayTotals: value => isDisplayTotalList(value) && value.length > 0,
    documentOptions: isDocumentOptions,
    senderSnapshot: allowNull(isSender),
  },
  lineItem: {
    ...LINE_ITEM_RULES,
    proposalId: isId,
    position: Number.isInteger,
  },
  revision: {
    id: isId,
    proposalId: isId,
    revisionNumber: isSequenceNumber,
    sentAt: isTimestamp,
    snapshot: isSnapshot,
  },
  decision: {
    id: isId,
    revisionId: isId,
    status: isStatus,
    decidedAt: isTimestamp,
    correctedAt: isOptionalTimestamp,
    selectedLineItemIds: isIdList,
    totals: isTotals,
    signature: allowNull(isSignature),
  },
  savedClient: {
    id: isId,
    matchKey: isText,
    ...CLIENT_RULES,
    lastUsedAt: isTimestamp,
  },
  savedLineItem: {
    id: isId,
    matchKey: isText,
    ...PRICED_ITEM_RULES,
    currency: isCurrencyCode,
    pricesIncludeTax: isBoolean,
    lastUsedAt: isTimestamp,
  },
  template: {
    id: isId,
    name: isShortText,
    profileId: allowNull(isId),
    createdAt: isTimestamp,
    // A template keeps some fields of a draft, and so the rules of those fields.
    content: createObjectRule(
      toTemplateContent({
        ...DRAFT_CONTENT_RULES,
        lineItems: isLineItemList,
        documentOptions: isDocumentOptions,
      }),
    ),
  },
};

/** Returns `{ condition, rulesByColumn }` entries. Each row of the table meets one SQL `condition`. */
export function listRuleSets(tableName) {
  const rulesByColumn = RULES_BY_TABLE_NAME[tableName];
  if (tableName !== 'proposal') return [{ condition: 'TRUE', rulesByColumn }];
  return [
    { condition: `status <> '${STATUS.DRAFT}'`, rulesByColumn },
    {
      condition: `status = '${STATUS.DRAFT}'`,
      rulesByColumn: { ...rulesByColumn, ...DRAFT_CONTENT_RULES },
    },
  ];
}
