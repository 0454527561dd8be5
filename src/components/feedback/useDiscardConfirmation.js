import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from './useConfirmation';

/** Returns `confirmDiscard()`, which resolves to whether unsaved changes may be discarded. */
export function useDiscardConfirmation() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return useCallback(
    () =>
      requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }),
    [requestConfirmation, t],
  );
}
