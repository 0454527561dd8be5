import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { showErrorToast } from '../../../components/feedback/toasts';
import { updateDocumentOptions } from '../../../store/slices/proposalsSlice';

/**
 * Returns `[changeOptions(changes), isPending]`; `changeOptions` resolves to whether it saved.
 * Unlike `useAsyncAction`, it runs overlapping calls, so the last choice always applies.
 */
export function useDocumentOptionsChange(proposalId) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [pendingCount, setPendingCount] = useState(0);

  async function changeOptions(changes) {
    setPendingCount(count => count + 1);
    const { error } = await dispatch(
      updateDocumentOptions({ proposalId, changes }),
    );
    setPendingCount(count => count - 1);
    if (error) showErrorToast(t('errors.saveFailed'));
    return !error;
  }

  return [changeOptions, pendingCount > 0];
}
