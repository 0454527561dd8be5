import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '../components/feedback/toasts';
import { useConfirmation } from '../components/feedback/useConfirmation';
import { useServices } from '../contexts/ServicesContext';
import { STATUS } from '../domain/status';
import { useAsyncAction } from './useAsyncAction';
import { useStatusChange } from './useStatusChange';

/** Returns `[sharePdf(uri), isPending]`. Omit `proposal` when the PDF is a stored revision. */
export function useSharePdf(proposal) {
  const { t } = useTranslation();
  const { fileSharing } = useServices();
  const requestConfirmation = useConfirmation();
  const [changeStatus] = useStatusChange(proposal?.id, () =>
    showSuccessToast(t('detail.statusChanged.Sent')),
  );

  return useAsyncAction(async uri => {
    await fileSharing.shareFile({ uri, fileType: 'pdf' });
    if (proposal?.status !== STATUS.DRAFT) return;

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
