import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import RetryNotice from '../../../../components/feedback/RetryNotice';
import { useFormatter } from '../../../../contexts/FormatterContext';
import DetailCard from '../content/DetailCard';
import TimelineEntry from './TimelineEntry';
import TimelineEvent from './TimelineEvent';

export default function TimelineCard({ proposal, events, error, onRetry }) {
  const { t } = useTranslation();
  const { formatTimestampDate } = useFormatter();
  return (
    <DetailCard icon={Clock} title={t('detail.timeline.title')}>
      <View>
        <TimelineEntry
          icon={Plus}
          tone="neutral"
          title={t('detail.created')}
          subtitle={formatTimestampDate(proposal.createdAt)}
          isLast={events.length === 0}
        />
        {events.map((event, index) => (
          <TimelineEvent
            key={event.id}
            event={event}
            proposalId={proposal.id}
            isLast={index === events.length - 1}
          />
        ))}
      </View>
      {error && (
        <RetryNotice
          message={t('detail.timeline.loadFailed')}
          onRetry={onRetry}
        />
      )}
    </DetailCard>
  );
}
