import { useTranslation } from 'react-i18next';
import ErrorState from '../../../components/feedback/ErrorState';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';

export default function CrashScreen({ onRetry }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollBody>
        <ErrorState
          title={t('startup.crash.title')}
          message={t('startup.crash.message')}
          onRetry={onRetry}
        />
      </ScrollBody>
    </Screen>
  );
}
