import ProposalFallback from '../../../components/proposal/ProposalFallback';
import { useProposal } from '../../../hooks/useProposal';
import ProposalDetail from '../components/ProposalDetail';

export default function ProposalDetailScreen({ navigation, route }) {
  const { proposal, error, retry } = useProposal(route.params.proposalId);
  return proposal ? (
    <ProposalDetail proposal={proposal} onBack={navigation.goBack} />
  ) : (
    <ProposalFallback
      error={error}
      onRetry={retry}
      onBack={navigation.goBack}
    />
  );
}
