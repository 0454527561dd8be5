import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/buttons/Button';
import EmptyState from '../../../../components/feedback/EmptyState';
import { useAnnouncement } from '../../../../components/feedback/useAnnouncement';
import Screen from '../../../../components/layout/Screen';
import ScrollBody from '../../../../components/layout/ScrollBody';

/** Done is not in the footer, where a double tap on "Accept and sign" would press it. */
export default function SignedConfirmation({ onDone, ...headerProps }) {
  const { t } = useTranslation();
  const message = t('detail.signing.signed.message');
  useAnnouncement(message);
  return (
    <Screen {...headerProps}>
      <ScrollBody>
        <EmptyState
          icon={Check}
          tone="success"
          title={t('detail.signing.signed.title')}
          message={message}
        >
          <Button label={t('common.done')} onPress={() => onDone()} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
