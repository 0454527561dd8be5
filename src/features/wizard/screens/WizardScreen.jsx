import { useTranslation } from 'react-i18next';
import ErrorState from '../../../components/feedback/ErrorState';
import LoadingState from '../../../components/feedback/LoadingState';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import { useThunkQuery } from '../../../hooks/useThunkQuery';
import { loadDraft } from '../../../store/slices/draftSlice';
import Wizard from '../components/Wizard';

/** The route params are `{ proposalId, step, showTemplates }`. Without an id it starts a new proposal. */
export default function WizardScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { error, isLoading, retry } = useThunkQuery(loadDraft, route.params);
  if (!isLoading && !error) return <Wizard />;

  return (
    <Screen onClose={navigation.goBack}>
      {isLoading ? (
        <LoadingState />
      ) : (
        <ScrollBody>
          <ErrorState
            title={t('wizard.loadFailed.title')}
            message={t('wizard.loadFailed.message')}
            onRetry={retry}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
