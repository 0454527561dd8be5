import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import ButtonRow from '../../../components/buttons/ButtonRow';
import Notice from '../../../components/feedback/Notice';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import Footnote from '../../../components/text/Footnote';
import { useFormatter } from '../../../contexts/FormatterContext';
import { useBackupRestoration } from '../hooks/useBackupRestoration';
import { isDeviceEmpty } from '../utils/deviceState';
import BackupSummaryCard from './BackupSummaryCard';
import CountComparison from './CountComparison';
import TaskProgress from './TaskProgress';

export default function BackupReview({ backup, onCancel, onBack }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { requestRestore, progress } = useBackupRestoration(backup);

  const footer =
    progress === null ? (
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onCancel}
        />
        <Button
          label={t('backup.restore.action')}
          onPress={() => requestRestore()}
        />
      </ButtonRow>
    ) : (
      <TaskProgress label={t('backup.restore.restoring')} progress={progress} />
    );

  return (
    <Screen title={t('backup.restore.title')} onBack={onBack} footer={footer}>
      <ScrollBody>
        <BackupSummaryCard
          icon={ArchiveRestore}
          label={t('backup.restore.backupDate')}
          value={formatter.formatDateTime(backup.createdAt)}
          caption={t('backup.restore.checked')}
        />
        {!isDeviceEmpty(backup) && (
          <Notice tone="warning" message={t('backup.restore.warning')} />
        )}
        <CountComparison
          backupCounts={backup.recordCounts}
          deviceCounts={backup.deviceRecordCounts}
        />
        <Footnote>{t('backup.restore.unaffected')}</Footnote>
      </ScrollBody>
    </Screen>
  );
}
