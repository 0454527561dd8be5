import { mixed, object } from 'yup';
import { formatDecimalInput } from '../decimalInput';
import { MAX_AMOUNT, MAX_TEXT_LENGTHS } from '../limits';
import { getLineTaxMode, TAX_MODES } from '../lineTaxMode';
import { toMajorUnits, toMinorUnits } from '../money';
import { calculateLineTotal } from '../totals';
import {
  createMoneySchema,
  createPercentSchema,
  createQuantitySchema,
} from './numberSchemas';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
} from './textSchemas';

const FIXED_RATES_BY_TAX_MODE = {
  [TAX_MODES.DEFAULT]: { taxRate: null, secondTaxRate: null },
  [TAX_MODES.NONE]: { taxRate: '0', secondTaxRate: '0' },
};

function createAmountsSchema(formatter, currency) {
  return object({
    quantity: createQuantitySchema(formatter),
    unitPrice: createMoneySchema(formatter, currency),
    discountPct: createPercentSchema(formatter),
  });
}

/** A blank price or discount is zero. */
function toLineAmounts({ quantity, unitPrice, discountPct }, currency) {
  return {
    quantity,
    unitPrice: toMinorUnits(unitPrice ?? '0', currency),
    discountPct: discountPct ?? '0',
  };
}

/** Validates the item editor. `toLineItem` converts its result. */
export function createLineItemSchema(formatter, currency) {
  // The rate fields are hidden in the other modes, so their text must not block saving.
  const taxRateSchema = mixed().when('taxMode', {
    is: TAX_MODES.CUSTOM,
    then: () => createPercentSchema(formatter),
  });
  return object({
    description: createRequiredTextSchema(),
    ...createAmountsSchema(formatter, currency).fields,
    unit: createOptionalTextSchema(),
    details: createOptionalTextSchema(MAX_TEXT_LENGTHS.lineDetails),
    taxMode: mixed(),
    taxRate: taxRateSchema,
    secondTaxRate: taxRateSchema,
  });
}

export function toLineItem({ taxMode, ...values }, currency) {
  return {
    ...values,
    ...toLineAmounts(values, currency),
    ...FIXED_RATES_BY_TAX_MODE[taxMode],
  };
}

/** Returns the field text for an amount in minor units, which is blank for zero and null. */
export function formatAmountInput(amount, currency, formatter) {
  return formatDecimalInput(
    amount ? toMajorUnits(amount, currency) : null,
    formatter.getMoneyInputFormat(currency),
  );
}

export function toLineItemFormValues(lineItem, currency, formatter) {
  const formatPercentInput = percent =>
    formatDecimalInput(percent, formatter.percentInputFormat);
  const taxMode = getLineTaxMode(lineItem);
  // The zeros of an untaxed line must not become its own rates in the custom mode.
  const formatRateInput = rate =>
    taxMode === TAX_MODES.CUSTOM ? formatPercentInput(rate) : '';
  return {
    ...lineItem,
    details: lineItem.details ?? '',
    quantity: formatDecimalInput(
      lineItem.quantity,
      formatter.quantityInputFormat,
    ),
    unit: lineItem.unit ?? '',
    unitPrice: formatAmountInput(lineItem.unitPrice, currency, formatter),
    discountPct:
      lineItem.discountPct === '0'
        ? ''
        : formatPercentInput(lineItem.discountPct),
    taxMode,
    taxRate: formatRateInput(lineItem.taxRate),
    secondTaxRate: formatRateInput(lineItem.secondTaxRate),
  };
}

/** Returns `{ gross, net }` for the typed quantity, unitPrice and discountPct, or null while they are invalid. */
export function calculateTypedLineTotal(texts, currency, formatter) {
  const schema = createAmountsSchema(formatter, currency);
  if (!schema.isValidSync(texts)) return null;
  const amounts = toLineAmounts(schema.cast(texts), currency);
  const lineTotal = calculateLineTotal(amounts);
  return lineTotal.gross > MAX_AMOUNT ? null : lineTotal;
}
