import ProposalFallback from '../../../components/proposal/ProposalFallback';
import { getPdfFileName } from '../../../domain/numbering';
import { useProposal } from '../../../hooks/useProposal';
import ProposalPreview from '../components/ProposalPreview';
import RevisionPreview from '../components/RevisionPreview';

export default function PdfPreviewScreen({ navigation, route }) {
  const { proposalId, revisionId, decisionId } = route.params;
  const { proposal, error, retry } = useProposal(proposalId);
  if (!proposal) {
    return (
      <ProposalFallback
        error={error}
        onRetry={retry}
        onBack={navigation.goBack}
      />
    );
  }

  const previewProps = {
    fileName: getPdfFileName(proposal.number),
    onBack: navigation.goBack,
  };
  return revisionId || decisionId ? (
    <RevisionPreview
      revisionId={revisionId}
      decisionId={decisionId}
      {...previewProps}
    />
  ) : (
    <ProposalPreview proposal={proposal} {...previewProps} />
  );
}
