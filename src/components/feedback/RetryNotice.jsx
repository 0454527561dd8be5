import { useTranslation } from 'react-i18next';
import Notice from './Notice';

export default function RetryNotice({ message, onRetry }) {
  const { t } = useTranslation();

  return (
    <Notice
      tone="error"
      message={message}
      action={{ label: t('common.retry'), onPress: () => onRetry() }}
    />
  );
}
