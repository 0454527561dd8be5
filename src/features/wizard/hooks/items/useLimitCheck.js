import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../../../components/feedback/toasts';
import { useFormatter } from '../../../../contexts/FormatterContext';
import { findLimitError } from '../../../../domain/pricingLimits';

/**
 * Returns `checkLimits(pricing, onError)`, which is true when `pricing` is within the
 * limits. Otherwise the validation message goes to `onError`, or to a toast without one.
 */
export function useLimitCheck() {
  const { t } = useTranslation();
  const formatter = useFormatter();

  return useCallback(
    (pricing, onError) => {
      const error = findLimitError(pricing, formatter);
      if (!error) return true;
      if (onError) onError(error);
      else showErrorToast(t(`validation.${error.code}`, { max: error.max }));
      return false;
    },
    [formatter, t],
  );
}
