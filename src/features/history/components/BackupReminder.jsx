import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Notice from '../../../components/feedback/Notice';
import { ROUTES } from '../../../constants/routeNames';
import { useServices } from '../../../contexts/ServicesContext';
import { isBackupReminderDue } from '../../../domain/backupReminder';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useToday } from '../../../hooks/useToday';
import {
  saveSettings,
  selectSettings,
} from '../../../store/slices/settingsSlice';

export default function BackupReminder() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { getCurrentDate } = useServices();
  const settings = useSelector(selectSettings);
  const today = useToday();
  const [dismissReminder] = useAsyncAction(() =>
    dispatch(
      saveSettings({
        backupReminderDismissedAt: getCurrentDate().toISOString(),
      }),
    ).unwrap(),
  );

  if (!isBackupReminderDue(settings, today)) return null;
  return (
    <Notice
      tone="neutral"
      icon={Archive}
      message={t('backup.reminder')}
      action={{
        label: t('backup.create.action'),
        onPress: () => navigation.navigate(ROUTES.BACKUP),
      }}
      onDismiss={dismissReminder}
    />
  );
}
