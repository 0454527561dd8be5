import Big from 'big.js';
import { array, object } from 'yup';
import { formatDecimalInput } from '../decimalInput';
import { sumInstallmentPercents } from '../totals';
import { createPercentSchema } from './numberSchemas';
import { createRequiredTextSchema } from './textSchemas';

/** Stored while the typed percentage is blank or invalid. It blocks export. */
const MISSING_PERCENT = '0';

function createInstallmentPercentSchema(formatter) {
  return createPercentSchema(formatter, { isRequired: true, isPositive: true });
}

export function createScheduleSchema(formatter) {
  return object({
    installments: array(
      object({
        label: createRequiredTextSchema(),
        percent: createInstallmentPercentSchema(formatter),
      }),
    ),
  });
}

export function toInstallmentFormValues(
  { label, percent, invalidPercentText = '' },
  formatter,
) {
  return {
    label,
    percent:
      percent === MISSING_PERCENT
        ? invalidPercentText
        : formatDecimalInput(percent, formatter.percentInputFormat),
  };
}

/** Returns the installments to store for the typed `rows`. Each percent is a decimal string. */
export function toInstallments(rows, formatter) {
  const percentSchema = createInstallmentPercentSchema(formatter);
  return rows.map(({ label, percent }) =>
    percentSchema.isValidSync(percent)
      ? { label, percent: percentSchema.cast(percent) }
      : { label, percent: MISSING_PERCENT, invalidPercentText: percent },
  );
}

/** Returns the percent of one more installment that would bring the sum to 100. */
export function calculateRemainingPercent(installments) {
  const remainder = Big(100).minus(sumInstallmentPercents(installments));
  return remainder.gt(0) ? remainder.toFixed() : MISSING_PERCENT;
}
