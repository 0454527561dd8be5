import { useTranslation } from 'react-i18next';

/** Translates a react-hook-form error whose `message` is `{ code, ...values }`. */
export function useValidationMessage(error) {
  const { t } = useTranslation();
  if (!error?.message) return undefined;
  const { code, ...values } = error.message;
  return t(`validation.${code}`, values);
}
