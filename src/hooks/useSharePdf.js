import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { showSuccessToast } from '../components/feedback/toasts';
import { useConfirmation } from '../components/feedback/useConfirmation';
import { useServices } from '../contexts/ServicesContext';
import { STATUS } from '../domain/status';
import { selectProposal } from '../store/slices/proposalsSlice';
import { useAsyncAction } from './useAsyncAction';
import { useStatusChange } from './useStatusChange';
import { useUnpricedConfirmation } from './useUnpricedConfirmation';

/** Returns `[sharePdf(uri), isPending]`. Omit `proposalId` when the PDF is a stored revision. */
export function useSharePdf(proposalId) {
  const { t } = useTranslation();
  const store = useStore();
  const { fileSharing } = useServices();
  const requestConfirmation = useConfirmation();
  const confirmUnpricedItems = useUnpricedConfirmation();
  const [changeStatus] = useStatusChange(proposalId, () =>
    showSuccessToast(t('detail.statusChanged.Sent')),
  );

  return useAsyncAction(async uri => {
    // The status may have changed while the PDF was being created.
    const proposal = selectProposal(store.getState(), proposalId);
    const isDraft = proposal?.status === STATUS.DRAFT;
    if (isDraft && !(await confirmUnpricedItems(proposal))) return;

    await fileSharing.shareFile({ uri, fileType: 'pdf' });
    if (!isDraft) return;

    // The share sheet does not report cancellation, so only the user knows.
    const isConfirmed = await requestConfirmation({
      title: t('preview.sentQuestion.title'),
      message: t('preview.sentQuestion.message', { number: proposal.number }),
      confirmLabel: t('detail.mark.Sent'),
      cancelLabel: t('preview.sentQuestion.cancel'),
    });
    if (isConfirmed) await changeStatus(STATUS.SENT);
  }, t('preview.shareFailed'));
}
