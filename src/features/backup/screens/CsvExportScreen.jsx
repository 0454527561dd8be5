import FileText from 'lucide-react-native/icons/file-text';
import List from 'lucide-react-native/icons/list';
import Share from 'lucide-react-native/icons/share';
import Spreadsheet from 'lucide-react-native/icons/sheet';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import EmptyState from '../../../components/feedback/EmptyState';
import ListGroup from '../../../components/layout/ListGroup';
import ListRow from '../../../components/layout/ListRow';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import Icon from '../../../components/text/Icon';
import Footnote from '../../../components/text/Footnote';
import { useServices } from '../../../contexts/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { selectRecordCount } from '../../../store/selectors/freeLimitSelectors';
import { exportCsvFile } from '../../../store/thunks/backupThunks';
import TaskProgress from '../components/TaskProgress';
import { useProgressTask } from '../hooks/useProgressTask';

const TABLE_ICONS = { proposals: FileText, lineItems: List };

export default function CsvExportScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const { fileSharing } = useServices();
  const proposalCount = useSelector(state =>
    selectRecordCount(state, 'proposal'),
  );
  const [runTask, progress] = useProgressTask();

  const [shareTable, isPending] = useAsyncAction(async tableName => {
    const uri = await runTask(exportCsvFile, {
      tableName,
      language: i18n.language,
    });
    await fileSharing.shareFile({ uri, fileType: 'csv' });
  }, t('backup.fileFailed'));

  return (
    <Screen
      title={t('backup.csv.title')}
      onBack={navigation.goBack}
      footer={
        progress !== null && (
          <TaskProgress label={t('backup.csv.progress')} progress={progress} />
        )
      }
    >
      {proposalCount === 0 ? (
        <ScrollBody>
          <EmptyState
            icon={Spreadsheet}
            title={t('backup.csv.empty.title')}
            message={t('backup.csv.empty.message')}
          />
        </ScrollBody>
      ) : (
        <ScrollBody>
          <ListGroup title={t('backup.csv.heading')}>
            {Object.entries(TABLE_ICONS).map(([tableName, icon]) => (
              <ListRow
                key={tableName}
                icon={icon}
                title={t(`backup.csv.tables.${tableName}.title`)}
                subtitle={t(`backup.csv.tables.${tableName}.subtitle`)}
                trailing={<Icon icon={Share} color="onSurfaceVariant" />}
                isDisabled={isPending}
                onPress={() => shareTable(tableName)}
              />
            ))}
          </ListGroup>
          <Footnote>{t('backup.csv.note')}</Footnote>
        </ScrollBody>
      )}
    </Screen>
  );
}
