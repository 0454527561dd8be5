import Building from 'lucide-react-native/icons/building-2';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import FloatingButton from '../../../components/buttons/FloatingButton';
import IconButton from '../../../components/buttons/IconButton';
import Screen from '../../../components/layout/Screen';
import { ROUTES } from '../../../constants/routeNames';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useFreeLimit } from '../../../hooks/useFreeLimit';
import { selectSummaries } from '../../../store/slices/historySlice';
import EmptyHistory from '../components/EmptyHistory';
import HistoryList from '../components/HistoryList';

export default function HistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const summaries = useFocusedSelector(selectSummaries);
  const runWithinLimit = useFreeLimit('proposal');

  function openWizard(params) {
    runWithinLimit(() => navigation.navigate(ROUTES.WIZARD, params));
  }

  return (
    <Screen
      hasLargeTitle
      title={t('history.title')}
      headerActions={
        <>
          <IconButton
            icon={Building}
            label={t('history.profiles')}
            onPress={() => navigation.navigate(ROUTES.PROFILES)}
          />
          <IconButton
            icon={Settings}
            label={t('history.settings')}
            onPress={() => navigation.navigate(ROUTES.SETTINGS)}
          />
        </>
      }
    >
      {summaries.length === 0 ? (
        <EmptyHistory
          onCreate={() => openWizard()}
          onShowTemplates={() => openWizard({ showTemplates: true })}
          onRestore={() => navigation.navigate(ROUTES.RESTORE)}
        />
      ) : (
        <>
          <HistoryList summaries={summaries} />
          <FloatingButton
            icon={Plus}
            label={t('history.newProposal')}
            onPress={() => openWizard()}
          />
        </>
      )}
    </Screen>
  );
}
