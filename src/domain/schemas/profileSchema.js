import { boolean, object, string } from 'yup';
import { parseColorInput } from '../brandColors';
import { MAX_TEXT_LENGTHS } from '../limits';
import { DEFAULT_BRAND_COLOR } from '../profile';
import { getSenderDefaults } from '../proposal';
import { createTaxSchema, toTaxFormValues } from './taxSchema';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  emailSchema,
  multilineTextSchema,
} from './textSchemas';

const brandColorSchema = string()
  .transform(text =>
    text.trim() ? parseColorInput(text) : DEFAULT_BRAND_COLOR,
  )
  .required({ code: 'invalidColor' });

/** `toProfileFields` turns its result into the stored fields. */
export function createProfileSchema(formatter) {
  return object({
    logoUri: string().nullable(),
    pickedLogoUri: string().nullable(),
    name: createRequiredTextSchema(MAX_TEXT_LENGTHS.profileName),
    address: multilineTextSchema,
    email: emailSchema,
    phone: createOptionalTextSchema(),
    website: createOptionalTextSchema(),
    taxId: createOptionalTextSchema(),
    ...createTaxSchema(formatter).fields,
    defaultTerms: multilineTextSchema,
    paymentDetails: multilineTextSchema,
    brandColor: brandColorSchema,
    legalFooter: multilineTextSchema,
    isDefault: boolean(),
  });
}

export function toProfileFormValues(profile, formatter) {
  return {
    logoUri: profile.logoUri,
    pickedLogoUri: null,
    name: profile.name,
    address: profile.addressLines.join('\n'),
    email: profile.email ?? '',
    phone: profile.phone ?? '',
    website: profile.website ?? '',
    taxId: profile.taxId ?? '',
    ...toTaxFormValues(getSenderDefaults(profile), formatter),
    defaultTerms: profile.defaultTerms ?? '',
    paymentDetails: profile.paymentDetails ?? '',
    brandColor: profile.brandColor,
    legalFooter: profile.legalFooter ?? '',
    isDefault: profile.isDefault,
  };
}

export function toProfileFields({ address, taxRate, ...fields }) {
  const addressLines = (address ?? '')
    .split(/[\r\n]/)
    .map(line => line.trim())
    .filter(Boolean);
  return { ...fields, addressLines, defaultTaxRate: taxRate };
}
