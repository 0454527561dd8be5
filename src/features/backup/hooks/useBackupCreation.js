import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { showSuccessToast } from '../../../components/feedback/toasts';
import { useConfirmation } from '../../../components/feedback/useConfirmation';
import { useServices } from '../../../contexts/ServicesContext';
import { getSettingsAfterBackup } from '../../../domain/backupReminder';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { saveSettings } from '../../../store/slices/settingsSlice';
import { createBackupFile } from '../../../store/thunks/backupThunks';
import { useProgressTask } from './useProgressTask';

export function useBackupCreation() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { fileSharing } = useServices();
  const requestConfirmation = useConfirmation();
  const [runTask, progress] = useProgressTask();

  const [shareBackup, isPending] = useAsyncAction(async () => {
    const { uri, createdAt } = await runTask(createBackupFile);
    await fileSharing.shareFile({ uri, fileType: 'zip' });

    // The share sheet does not report cancellation.
    const wasSaved = await requestConfirmation({
      title: t('backup.create.confirmation.title'),
      message: t('backup.create.confirmation.message'),
      confirmLabel: t('backup.create.confirmation.confirm'),
      cancelLabel: t('backup.create.confirmation.cancel'),
    });
    if (!wasSaved) return;

    await dispatch(saveSettings(getSettingsAfterBackup(createdAt))).unwrap();
    showSuccessToast(t('backup.create.done'));
  }, t('backup.fileFailed'));

  return { shareBackup, isPending, progress };
}
