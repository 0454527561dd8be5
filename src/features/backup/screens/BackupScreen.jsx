import Archive from 'lucide-react-native/icons/archive';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../components/buttons/Button';
import Notice from '../../../components/feedback/Notice';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import { useFormatter } from '../../../contexts/FormatterContext';
import { useThunkQuery } from '../../../hooks/useThunkQuery';
import { selectSettings } from '../../../store/slices/settingsSlice';
import { loadDataOverview } from '../../../store/thunks/backupThunks';
import BackupContents from '../components/BackupContents';
import BackupSummaryCard from '../components/BackupSummaryCard';
import TaskProgress from '../components/TaskProgress';
import { useBackupCreation } from '../hooks/useBackupCreation';

export default function BackupScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatTimestampDate } = useFormatter();
  const { lastBackupAt } = useSelector(selectSettings);
  const { data: overview } = useThunkQuery(
    loadDataOverview,
    undefined,
    lastBackupAt,
  );
  const { shareBackup, isPending, progress } = useBackupCreation();

  function getStatusText() {
    if (!lastBackupAt) return t('backup.create.status.deviceOnly');
    if (!overview) return null;
    return overview.hasChangesSinceBackup
      ? t('backup.create.status.changed')
      : t('backup.create.status.upToDate');
  }

  const footer =
    progress === null ? (
      <Button
        label={t('backup.create.action')}
        isDisabled={isPending}
        onPress={() => shareBackup()}
      />
    ) : (
      <TaskProgress label={t('backup.create.progress')} progress={progress} />
    );

  return (
    <Screen
      title={t('backup.create.title')}
      onBack={navigation.goBack}
      footer={footer}
    >
      <ScrollBody>
        <BackupSummaryCard
          icon={Archive}
          label={t('backup.create.lastBackup')}
          value={
            lastBackupAt
              ? formatTimestampDate(lastBackupAt)
              : t('backup.create.noBackup')
          }
          caption={getStatusText()}
        />
        <Notice
          tone="accent"
          icon={LockOpen}
          message={t('backup.create.notEncrypted')}
        />
        <BackupContents recordCounts={overview?.recordCounts} />
      </ScrollBody>
    </Screen>
  );
}
