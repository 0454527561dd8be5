import { object } from 'yup';
import { MAX_TEXT_LENGTHS } from '../limits';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  emailSchema,
  multilineTextSchema,
} from './textSchemas';

export const clientSchema = object({
  clientName: createRequiredTextSchema(),
  clientContact: createOptionalTextSchema(),
  clientEmail: emailSchema,
  clientAddress: multilineTextSchema,
  clientPhone: createOptionalTextSchema(),
  clientTaxId: createOptionalTextSchema(),
});

export const clientStepSchema = object({
  title: createRequiredTextSchema(MAX_TEXT_LENGTHS.title),
  ...clientSchema.fields,
});

export const scopeStepSchema = object({
  intro: multilineTextSchema,
  scope: multilineTextSchema,
});

export const termsStepSchema = object({
  terms: multilineTextSchema,
  paymentDetails: multilineTextSchema,
  notes: multilineTextSchema,
});
