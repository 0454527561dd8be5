import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { openBackupFile } from '../../../store/thunks/backupThunks';
import { useProgressTask } from './useProgressTask';

/**
 * Holds the opened `backup`, or the AppError that refused it as `refusal`.
 * `selectBackup(file)` opens the system file picker unless it is given a file.
 */
export function useBackupSelection() {
  const { t } = useTranslation();
  const { filePicker } = useServices();
  const [runTask, progress] = useProgressTask();
  const [backup, setBackup] = useState(null);
  const [refusal, setRefusal] = useState(null);

  useEffect(() => () => backup?.close(), [backup]);

  const [selectBackup] = useAsyncAction(async retainedFile => {
    const file = retainedFile ?? (await filePicker.pickFile());
    if (!file) return;

    setRefusal(null);
    try {
      setBackup(await runTask(openBackupFile, { uri: file.uri }));
    } catch (error) {
      if (error.name !== 'AppError') throw error;
      setRefusal(error);
    }
  }, t('errors.BACKUP_UNREADABLE'));

  return {
    backup,
    refusal,
    progress,
    selectBackup,
    clearBackup: () => setBackup(null),
  };
}
