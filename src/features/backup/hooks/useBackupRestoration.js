import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { showSuccessToast } from '../../../components/feedback/toasts';
import { useConfirmation } from '../../../components/feedback/useConfirmation';
import { useServices } from '../../../contexts/ServicesContext';
import { resolveLanguage } from '../../../domain/languages';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { selectSettings } from '../../../store/slices/settingsSlice';
import { restoreOpenedBackup } from '../../../store/thunks/backupThunks';
import { isDeviceEmpty } from '../utils/deviceState';
import { useProgressTask } from './useProgressTask';

export function useBackupRestoration(backup) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const { getDeviceLocale } = useServices();
  const requestConfirmation = useConfirmation();
  const [runTask, progress] = useProgressTask();
  const [isRestored, setIsRestored] = useState(false);

  // An effect, because the screen cannot be left before it has rendered the task's end.
  useEffect(() => {
    if (isRestored) navigation.popToTop();
  }, [isRestored, navigation]);

  function confirmReplacement() {
    return requestConfirmation({
      title: t('backup.restore.confirmation.title'),
      message: backup.deviceRecordCounts
        ? t('backup.restore.confirmation.undoable')
        : t('backup.restore.confirmation.unreadable'),
      confirmLabel: t('backup.restore.confirmation.confirm'),
      isDestructive: true,
    });
  }

  const [requestRestore] = useAsyncAction(async () => {
    if (!isDeviceEmpty(backup) && !(await confirmReplacement())) return;

    await runTask(restoreOpenedBackup, { backup });
    setIsRestored(true);
    // The backup may have changed the language.
    const { language } = selectSettings(store.getState());
    showSuccessToast(
      t('backup.restore.done', {
        lng: resolveLanguage(language, getDeviceLocale()),
      }),
    );
  }, t('backup.restore.failed'));

  return { requestRestore, progress };
}
