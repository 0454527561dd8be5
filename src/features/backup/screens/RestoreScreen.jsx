import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import BackupReview from '../components/BackupReview';
import RetainedBackupList from '../components/RetainedBackupList';
import TaskProgress from '../components/TaskProgress';
import { useBackupSelection } from '../hooks/useBackupSelection';

export default function RestoreScreen({ navigation }) {
  const { t } = useTranslation();
  const { backup, refusal, progress, selectBackup, clearBackup } =
    useBackupSelection();
  const refusalMessage =
    refusal && t(`errors.${refusal.code}`, refusal.details);
  useAnnouncement(refusalMessage);

  if (backup) {
    return (
      <BackupReview
        backup={backup}
        onCancel={clearBackup}
        onBack={navigation.goBack}
      />
    );
  }

  const footer =
    progress === null ? (
      <Button
        label={t('backup.restore.choose')}
        onPress={() => selectBackup()}
      />
    ) : (
      <TaskProgress label={t('backup.restore.checking')} progress={progress} />
    );

  return (
    <Screen
      title={t('backup.restore.title')}
      onBack={navigation.goBack}
      footer={footer}
    >
      <ScrollBody>
        {refusal ? (
          <EmptyState
            icon={FileX}
            tone="error"
            title={t('backup.restore.refused')}
            message={refusalMessage}
          />
        ) : (
          <EmptyState
            icon={ArchiveRestore}
            title={t('backup.restore.intro.title')}
            message={t('backup.restore.intro.message')}
          />
        )}
        <RetainedBackupList onSelect={selectBackup} />
      </ScrollBody>
    </Screen>
  );
}
