import { string } from 'yup';
import { MAX_TEXT_LENGTHS } from '../limits';

// Every schema's error message is `{ code, ...values }`, which a field shows
// as the translation of `validation.<code>`.

export const EMAIL_PATTERN =
  /^[^\s@,;:<>()]+@[^\s@,;:<>().]+(\.[^\s@,;:<>().]+)+$/;

export function createRequiredTextSchema(
  maxLength = MAX_TEXT_LENGTHS.singleLine,
) {
  return string()
    .trim()
    .required({ code: 'required' })
    .max(maxLength, { code: 'tooLong', maxLength });
}

/** Casts blank text to null. */
export function createOptionalTextSchema(
  maxLength = MAX_TEXT_LENGTHS.singleLine,
) {
  return string()
    .trim()
    .transform(text => text || null)
    .nullable()
    .max(maxLength, { code: 'tooLong', maxLength });
}

export const multilineTextSchema = createOptionalTextSchema(
  MAX_TEXT_LENGTHS.multiline,
);

export const emailSchema = createOptionalTextSchema().matches(EMAIL_PATTERN, {
  message: { code: 'invalidEmail' },
});
