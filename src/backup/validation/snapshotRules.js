import {
  isDocumentOptions,
  isLineItemList,
  PROFILE_RULES,
  SENT_CONTENT_RULES,
} from './contentRules';
import {
  createArrayRule,
  createObjectRule,
  createPatternRule,
  isObject,
} from './ruleBuilders';
import {
  isAmount,
  isBillingPeriod,
  isCalendarDate,
  isDateFormat,
  isId,
  isOptionalShortText,
  isPercent,
  isSequenceNumber,
  isShortText,
} from './valueRules';

// The rules for what is recorded when a proposal is sent or decided.

const AMOUNT_RULES = {
  subtotal: isAmount,
  discountTotal: isAmount,
  appliedDiscountAmount: isAmount,
  taxTotal: isAmount,
  total: isAmount,
  taxBreakdown: createArrayRule(
    createObjectRule({
      name: isOptionalShortText,
      rate: isPercent,
      taxableAmount: isAmount,
      taxAmount: isAmount,
    }),
  ),
};

export const isTotals = createObjectRule({
  ...AMOUNT_RULES,
  sectionSubtotals: value =>
    isObject(value) && Object.values(value).every(isAmount),
  recurringTotals: createArrayRule(
    createObjectRule({ ...AMOUNT_RULES, billingPeriod: isBillingPeriod }),
  ),
  installmentAmounts: createArrayRule(isAmount),
});

export const isSender = createObjectRule(PROFILE_RULES);

export const isIdList = createArrayRule(isId);

export const isSnapshot = createObjectRule({
  proposal: createObjectRule({
    ...SENT_CONTENT_RULES,
    number: isShortText,
    lineItems: isLineItemList,
  }),
  sender: isSender,
  options: isDocumentOptions,
  totals: isTotals,
  selectedLineItemIds: isIdList,
  // Only an acceptance record holds a signature.
  signature: value => value === null,
  revisionNumber: isSequenceNumber,
  issueDate: isCalendarDate,
  // Any subtag of letters that Intl accepts: Xiaomi phones report their firmware's region name.
  locale: createPatternRule(/^[a-z]{2}(-([a-z]{2}|[a-z]{4,8}|\d{3}))?$/i),
  dateFormat: isDateFormat,
});

const isCoordinateList = createArrayRule(Number.isFinite);
const isPointList = createArrayRule(
  point => isCoordinateList(point) && point.length === 2,
);

export const isSignature = createObjectRule({
  signerName: isShortText,
  signedOn: isCalendarDate,
  strokes: createArrayRule(stroke => isPointList(stroke) && stroke.length > 0),
});
