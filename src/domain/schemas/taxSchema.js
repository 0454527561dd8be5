import { boolean, object, string } from 'yup';
import { formatDecimalInput } from '../decimalInput';
import { createPercentSchema } from './numberSchemas';
import { createOptionalTextSchema, multilineTextSchema } from './textSchemas';

/** The fields that forms keep behind "More options". */
export const TAX_DETAIL_FIELDS = [
  'taxName',
  'secondTaxName',
  'secondTaxRate',
  'pricesIncludeTax',
  'taxNote',
];

/** Casts to the proposal's fields of the same names. A blank `taxRate` means no tax. */
export function createTaxSchema(formatter) {
  return object({
    currency: string().required({ code: 'required' }),
    taxRate: createPercentSchema(formatter).transform(rate => rate ?? '0'),
    taxName: createOptionalTextSchema(),
    secondTaxName: createOptionalTextSchema(),
    secondTaxRate: createPercentSchema(formatter),
    pricesIncludeTax: boolean(),
    taxNote: multilineTextSchema,
  });
}

export function toTaxFormValues(values, { percentInputFormat }) {
  return {
    currency: values.currency,
    taxRate: formatDecimalInput(values.taxRate, percentInputFormat),
    taxName: values.taxName ?? '',
    secondTaxName: values.secondTaxName ?? '',
    secondTaxRate: formatDecimalInput(values.secondTaxRate, percentInputFormat),
    pricesIncludeTax: values.pricesIncludeTax,
    taxNote: values.taxNote ?? '',
  };
}
