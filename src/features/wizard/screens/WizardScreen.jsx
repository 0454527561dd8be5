import ProposalFallback from '../../../components/proposal/ProposalFallback';
import { useThunkQuery } from '../../../hooks/useThunkQuery';
import { loadDraft } from '../../../store/slices/draftSlice';
import DraftSaver from '../components/DraftSaver';
import Wizard from '../components/Wizard';

/** The route params are `{ proposalId, step, showTemplates }`. Without an id it starts a new proposal. */
export default function WizardScreen({ navigation, route }) {
  const { error, isLoading, retry } = useThunkQuery(loadDraft, route.params);
  if (!isLoading && !error) {
    return (
      <>
        <DraftSaver />
        <Wizard />
      </>
    );
  }

  return (
    <ProposalFallback
      error={error}
      onRetry={retry}
      onBack={navigation.goBack}
    />
  );
}
