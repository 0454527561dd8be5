import { useTranslation } from 'react-i18next';
import { getExpiryWarning } from '../domain/followUps';

/** Returns "Expires in 2 days" or "Expired" for a Sent proposal, or null when neither applies. */
export function useExpiryLabel(proposal, today) {
  const { t } = useTranslation();
  const warning = getExpiryWarning(proposal, today);
  if (!warning) return null;

  const count = warning.remainingDayCount;
  if (count < 0) return t('history.expiry.expired');
  if (count === 0) return t('history.expiry.today');
  if (count === 1) return t('history.expiry.tomorrow');
  return t('history.expiry.inDays', { count });
}
