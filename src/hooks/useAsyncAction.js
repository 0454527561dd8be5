import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../components/feedback/toasts';

/**
 * Returns `[runAction, isPending]`. A call is ignored while another is pending,
 * so a double tap acts once. A rejection becomes an error toast: an AppError's
 * translation, else `failureMessage`, which by default says that saving failed.
 */
export function useAsyncAction(action, failureMessage) {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the render that disables the control.
  const isPendingRef = useRef(false);

  function getErrorMessage(error) {
    if (error.name === 'AppError')
      return t(`errors.${error.code}`, error.details);
    return failureMessage ?? t('errors.saveFailed');
  }

  async function runAction(...actionArguments) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return [runAction, isPending];
}
