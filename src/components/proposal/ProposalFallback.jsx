import { useTranslation } from 'react-i18next';
import ErrorState from '../feedback/ErrorState';
import LoadingState from '../feedback/LoadingState';
import Screen from '../layout/Screen';
import ScrollBody from '../layout/ScrollBody';

/** The screen that is shown while a proposal loads, or after loading fails with `error`. */
export default function ProposalFallback({ error, onRetry, onBack }) {
  const { t } = useTranslation();
  return (
    <Screen onBack={onBack}>
      {error ? (
        <ScrollBody>
          <ErrorState
            title={t('detail.loadFailure.title')}
            message={t('detail.loadFailure.message')}
            onRetry={onRetry}
          />
        </ScrollBody>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
