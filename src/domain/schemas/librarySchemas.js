import { object } from 'yup';
import { createLineItemSchema } from './lineItemSchema';
import { createRequiredTextSchema } from './textSchemas';

export const templateNameSchema = object({ name: createRequiredTextSchema() });

export function createSavedLineItemSchema(formatter, currency) {
  return createLineItemSchema(formatter, currency).pick([
    'description',
    'details',
    'unit',
    'unitPrice',
  ]);
}
