import { useLayoutEffect } from 'react';
import ProposalFallback from '../../../components/proposal/ProposalFallback';
import LocaleProvider from '../../../components/text/LocaleProvider';
import { useThunkQuery } from '../../../hooks/useThunkQuery';
import { loadLatestRevision } from '../../../store/thunks/timelineThunks';
import SigningFlow from '../components/signing/SigningFlow';

/** For the client: it shows only the stored revision, in that document's language. */
export default function SignatureScreen({ navigation, route }) {
  const { proposalId } = route.params;
  const {
    data: revision,
    error,
    retry,
  } = useThunkQuery(loadLatestRevision, proposalId);

  // From iOS 26 the back swipe starts anywhere, so a pen stroke would trigger it.
  useLayoutEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
  }, [navigation]);

  if (!revision) {
    return (
      <ProposalFallback
        error={error}
        onRetry={retry}
        onBack={navigation.goBack}
      />
    );
  }

  const { snapshot } = revision;
  return (
    <LocaleProvider
      language={snapshot.options.language}
      locale={snapshot.locale}
      dateFormat={snapshot.dateFormat}
    >
      <SigningFlow proposalId={proposalId} snapshot={snapshot} />
    </LocaleProvider>
  );
}
