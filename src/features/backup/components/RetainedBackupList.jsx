import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import ListGroup from '../../../components/layout/ListGroup';
import ListRow from '../../../components/layout/ListRow';
import Footnote from '../../../components/text/Footnote';
import { useFormatter } from '../../../contexts/FormatterContext';
import { useThunkQuery } from '../../../hooks/useThunkQuery';
import { loadRetainedBackups } from '../../../store/thunks/backupThunks';

export default function RetainedBackupList({ onSelect }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { data: retainedBackups = [] } = useThunkQuery(loadRetainedBackups);

  if (retainedBackups.length === 0) return null;
  return (
    <>
      <ListGroup title={t('backup.restore.undo.title')}>
        {retainedBackups.map(file => (
          <ListRow
            key={file.fileName}
            icon={Undo2}
            title={t('backup.restore.undo.row')}
            subtitle={formatter.formatDateTime(file.createdAt)}
            onPress={() => onSelect(file)}
          />
        ))}
      </ListGroup>
      <Footnote>{t('backup.restore.undo.note')}</Footnote>
    </>
  );
}
