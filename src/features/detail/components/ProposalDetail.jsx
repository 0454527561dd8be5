import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Screen from '../../../components/layout/Screen';
import { toCalendarDate } from '../../../domain/dates';
import { STATUS } from '../../../domain/status';
import { findCurrentSignedEvent } from '../../../domain/timeline';
import { calculateTotals } from '../../../domain/totals';
import { useThunkQuery } from '../../../hooks/useThunkQuery';
import { selectProfile } from '../../../store/slices/profilesSlice';
import { loadTimeline } from '../../../store/thunks/timelineThunks';
import ClosingCards from './content/ClosingCards';
import LineItemList from './content/LineItemList';
import ScheduleCard from './content/ScheduleCard';
import TextCard from './content/TextCard';
import DetailFooter from './DetailFooter';
import ProposalActions from './ProposalActions';
import ProposalMenu from './ProposalMenu';
import ProposalSummary from './ProposalSummary';
import SignatureEntry from './SignatureEntry';
import SignedCopyEntry from './SignedCopyEntry';
import TimelineCard from './timeline/TimelineCard';

export default function ProposalDetail({ proposal, onBack }) {
  const { t } = useTranslation();
  const { id, status, createdAt, sentAt, decidedAt } = proposal;
  const sender = useSelector(state => selectProfile(state, proposal.profileId));
  // Every write that adds or corrects an event also changes the status.
  const {
    data: events = [],
    error,
    retry,
  } = useThunkQuery(loadTimeline, id, status);
  const signedEvent = findCurrentSignedEvent(events, status);
  const totals = useMemo(
    () => calculateTotals(proposal, proposal.selectedLineItemIds),
    [proposal],
  );

  const header = (
    <>
      <ProposalSummary
        proposal={proposal}
        totals={totals}
        status={status}
        dateLabel={sentAt ? t(`common.status.${status}`) : t('detail.created')}
        date={toCalendarDate(decidedAt ?? sentAt ?? createdAt)}
      />
      <ProposalActions proposal={proposal} />
      {status === STATUS.SENT && <SignatureEntry proposalId={id} />}
      {signedEvent && <SignedCopyEntry signedEvent={signedEvent} />}
    </>
  );

  return (
    <Screen
      title={proposal.number}
      onBack={onBack}
      headerActions={<ProposalMenu proposal={proposal} onDeleted={onBack} />}
      footer={
        <DetailFooter
          proposal={proposal}
          totals={totals}
          isSigned={Boolean(signedEvent)}
        />
      }
    >
      <LineItemList
        proposal={proposal}
        totals={totals}
        selectedLineItemIds={proposal.selectedLineItemIds}
        header={header}
      >
        <ScheduleCard proposal={proposal} totals={totals} />
        <TimelineCard
          proposal={proposal}
          events={events}
          error={error}
          onRetry={retry}
        />
        <TextCard proposal={proposal} field="intro" />
        <TextCard proposal={proposal} field="scope" />
        <ClosingCards proposal={proposal} sender={sender} />
      </LineItemList>
    </Screen>
  );
}
