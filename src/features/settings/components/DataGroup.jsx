import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Spreadsheet from 'lucide-react-native/icons/sheet';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ListGroup from '../../../components/layout/ListGroup';
import Footnote from '../../../components/text/Footnote';
import { ROUTES } from '../../../constants/routeNames';
import { useFormatter } from '../../../contexts/FormatterContext';
import { selectSettings } from '../../../store/slices/settingsSlice';
import NavigationRow from './NavigationRow';

export default function DataGroup() {
  const { t } = useTranslation();
  const { formatTimestampDate } = useFormatter();
  const { lastBackupAt } = useSelector(selectSettings);
  const lastBackupLabel = lastBackupAt
    ? formatTimestampDate(lastBackupAt)
    : t('settings.data.noBackup');

  return (
    <>
      <ListGroup title={t('settings.data.title')}>
        <NavigationRow
          routeName={ROUTES.BACKUP}
          icon={Archive}
          title={t('settings.data.backUp')}
          value={lastBackupLabel}
        />
        <NavigationRow
          routeName={ROUTES.RESTORE}
          icon={ArchiveRestore}
          title={t('startup.restore')}
        />
        <NavigationRow
          routeName={ROUTES.CSV_EXPORT}
          icon={Spreadsheet}
          title={t('settings.data.exportCsv')}
        />
      </ListGroup>
      <Footnote icon={ShieldCheck}>{t('settings.data.onDevice')}</Footnote>
    </>
  );
}
