import { isCurrencyCode } from '../../domain/currencies';
import { DOCUMENT_TYPES, PAPER_SIZES } from '../../domain/documentOptions';
import {
  MAX_INSTALLMENT_COUNT,
  MAX_LINE_ITEM_COUNT,
  MAX_TEXT_LENGTHS,
} from '../../domain/limits';
import { isHexColor, isLogoName } from '../../domain/profile';
import {
  allowNull,
  createArrayRule,
  createEnumRule,
  createObjectRule,
  createPatternRule,
  createTextRule,
} from './ruleBuilders';
import {
  isAmount,
  isBillingPeriod,
  isBoolean,
  isCalendarDate,
  isId,
  isLanguage,
  isOptionalEmail,
  isOptionalLongText,
  isOptionalPercent,
  isOptionalShortText,
  isOptionalText,
  isPercent,
  isQuantity,
  isShortText,
  isText,
} from './valueRules';

// The rules for what an author writes, by field. Tables, revisions and templates share them.

const CURRENCY_AND_TAX_RULES = {
  currency: isCurrencyCode,
  taxName: isOptionalShortText,
  secondTaxName: isOptionalShortText,
  secondTaxRate: isOptionalPercent,
  pricesIncludeTax: isBoolean,
  taxNote: isOptionalLongText,
};

export const PROFILE_RULES = {
  name: createTextRule(MAX_TEXT_LENGTHS.profileName),
  logoUri: allowNull(isLogoName),
  addressLines: createArrayRule(createTextRule(MAX_TEXT_LENGTHS.multiline)),
  taxId: isOptionalShortText,
  email: isOptionalEmail,
  phone: isOptionalShortText,
  website: isOptionalShortText,
  ...CURRENCY_AND_TAX_RULES,
  defaultTaxRate: isPercent,
  defaultTerms: isOptionalLongText,
  paymentDetails: isOptionalLongText,
  brandColor: isHexColor,
  legalFooter: isOptionalLongText,
  isDefault: isBoolean,
};

export const CLIENT_RULES = {
  clientName: isShortText,
  clientContact: isOptionalShortText,
  clientEmail: isOptionalEmail,
  clientAddress: isOptionalLongText,
  clientPhone: isOptionalShortText,
  clientTaxId: isOptionalShortText,
};

export const PRICED_ITEM_RULES = {
  description: isShortText,
  details: allowNull(createTextRule(MAX_TEXT_LENGTHS.lineDetails)),
  unit: isOptionalShortText,
  unitPrice: isAmount,
  billingPeriod: allowNull(isBillingPeriod),
};

export const LINE_ITEM_RULES = {
  id: isId,
  ...PRICED_ITEM_RULES,
  quantity: isQuantity,
  discountPct: isPercent,
  taxRate: isOptionalPercent,
  secondTaxRate: isOptionalPercent,
  sectionId: allowNull(isId),
  isOptional: isBoolean,
};

export const isLineItemList = createArrayRule(
  createObjectRule(LINE_ITEM_RULES),
  MAX_LINE_ITEM_COUNT,
);

/** A proposal's content without its line items, once it has passed the export requirements. */
export const SENT_CONTENT_RULES = {
  profileId: isId,
  ...CLIENT_RULES,
  title: createTextRule(MAX_TEXT_LENGTHS.title),
  intro: isOptionalLongText,
  scope: isOptionalLongText,
  ...CURRENCY_AND_TAX_RULES,
  taxRate: isPercent,
  overallDiscountPct: isOptionalPercent,
  overallDiscountAmount: allowNull(isAmount),
  // A schedule is kept as typed, and not printed, while every line recurs.
  installments: createArrayRule(
    createObjectRule({
      label: isText,
      percent: isPercent,
      invalidPercentText: text => text === undefined || isText(text),
    }),
    MAX_INSTALLMENT_COUNT,
  ),
  sections: createArrayRule(createObjectRule({ id: isId, title: isShortText })),
  validUntil: allowNull(isCalendarDate),
  terms: isOptionalLongText,
  paymentDetails: isOptionalLongText,
  notes: isOptionalLongText,
};

/** A draft's text is stored as typed. Next and export validate it. */
export const DRAFT_CONTENT_RULES = {
  ...SENT_CONTENT_RULES,
  title: isText,
  clientName: isText,
  clientContact: isOptionalText,
  clientEmail: isOptionalText,
  clientAddress: isOptionalText,
  clientPhone: isOptionalText,
  clientTaxId: isOptionalText,
  intro: isOptionalText,
  scope: isOptionalText,
  terms: isOptionalText,
  paymentDetails: isOptionalText,
  notes: isOptionalText,
};

export const isDocumentOptions = createObjectRule({
  // Any name, since a revision prints even if its design no longer exists.
  design: createPatternRule(/^[a-z]{1,32}$/),
  documentType: createEnumRule(DOCUMENT_TYPES),
  paperSize: createEnumRule(PAPER_SIZES),
  language: isLanguage,
  hasCoverPage: isBoolean,
  hasAcceptanceBlock: isBoolean,
});
