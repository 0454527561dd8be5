import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../contexts/FormatterContext';
import { createLabels } from '../../i18n/labels';

/** Returns the `createLabels` result for the app's language and formatter. */
export function useLabels() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return useMemo(() => createLabels(t, formatter), [t, formatter]);
}
