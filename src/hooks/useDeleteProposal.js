import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { showSuccessToast } from '../components/feedback/toasts';
import { useConfirmation } from '../components/feedback/useConfirmation';
import { deleteProposal } from '../store/slices/proposalsSlice';
import { useAsyncAction } from './useAsyncAction';

/** Returns `[requestDelete({ id, number }), isPending]`, which asks first and then calls `onDeleted`. */
export function useDeleteProposal(onDeleted) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();

  return useAsyncAction(async ({ id, number }) => {
    const isConfirmed = await requestConfirmation({
      title: t('proposal.delete.title', { number }),
      message: t('proposal.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await dispatch(deleteProposal(id)).unwrap();
    onDeleted?.();
    showSuccessToast(t('proposal.deleted', { number }));
  });
}
