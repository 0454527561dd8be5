import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Spreadsheet from 'lucide-react-native/icons/sheet';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import ListGroup from '../../../components/layout/ListGroup';
import AppText from '../../../components/text/AppText';
import Icon from '../../../components/text/Icon';
import { ROUTES } from '../../../constants/routeNames';
import { useFormatter } from '../../../contexts/FormatterContext';
import { toCalendarDate } from '../../../domain/dates';
import { selectSettings } from '../../../store/slices/settingsSlice';
import { SPACING } from '../../../theme/metrics';
import NavigationRow from './NavigationRow';

export default function DataGroup() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { lastBackupAt } = useSelector(selectSettings);
  const lastBackupLabel = lastBackupAt
    ? formatDate(toCalendarDate(lastBackupAt))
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
      <View style={styles.notice}>
        <Icon icon={ShieldCheck} color="onSurfaceVariant" />
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          style={styles.noticeText}
        >
          {t('settings.data.onDevice')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  noticeText: { flex: 1 },
});
