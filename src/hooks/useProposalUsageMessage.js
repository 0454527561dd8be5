import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { FREE_LIMITS } from '../domain/limits';
import { selectRecordCount } from '../store/selectors/freeLimitSelectors';

/** Returns a sentence on the free proposals used. After a lapse or a restore, the count can exceed the limit. */
export function useProposalUsageMessage() {
  const { t } = useTranslation();
  const usedCount = useSelector(state => selectRecordCount(state, 'proposal'));
  const limit = FREE_LIMITS.proposal;
  return usedCount > limit
    ? t('premium.usage.overLimit', { usedCount, limit })
    : t('premium.usage.withinLimit', { usedCount, limit });
}
