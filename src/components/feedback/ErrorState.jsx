import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import Button from '../buttons/Button';
import EmptyState from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

/** `children` are further buttons under Retry. */
export default function ErrorState({ title, message, onRetry, children }) {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="error"
      title={title}
      message={message}
    >
      <Button label={t('common.retry')} onPress={() => onRetry()} />
      {children}
    </EmptyState>
  );
}
