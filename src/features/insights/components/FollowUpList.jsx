import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import RetryNotice from '../../../components/feedback/RetryNotice';
import ListGroup from '../../../components/layout/ListGroup';
import ListRow from '../../../components/layout/ListRow';
import { useHistoryQuery } from '../../../hooks/useHistoryQuery';
import { useToday } from '../../../hooks/useToday';
import { loadFollowUps } from '../../../store/thunks/followUpThunks';
import FollowUpRow from './FollowUpRow';

const PAGE_SIZE = 20;

export default function FollowUpList() {
  const { t } = useTranslation();
  const today = useToday();
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const {
    data: followUps,
    error,
    retry,
  } = useHistoryQuery(
    loadFollowUps,
    useMemo(() => ({ today, maxCount }), [today, maxCount]),
  );

  if (error) {
    return (
      <RetryNotice
        message={t('insights.followUp.loadFailed')}
        onRetry={retry}
      />
    );
  }
  if (!followUps) return null;

  return (
    <ListGroup title={t('insights.followUp.title')}>
      {followUps.totalCount === 0 && (
        <ListRow
          icon={CircleCheck}
          title={t('insights.followUp.emptyTitle')}
          subtitle={t('insights.followUp.emptyMessage')}
        />
      )}
      {followUps.proposals.map(proposal => (
        <FollowUpRow key={proposal.id} proposal={proposal} today={today} />
      ))}
      {followUps.totalCount > followUps.proposals.length && (
        <Button
          variant="text"
          label={t('insights.followUp.showMore')}
          onPress={() => setMaxCount(maxCount + PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}
