import { useTranslation } from 'react-i18next';
import AppText from '../../../../components/text/AppText';
import ClosingCards from '../content/ClosingCards';
import LineItemList from '../content/LineItemList';
import ScheduleCard from '../content/ScheduleCard';
import TextCard from '../content/TextCard';
import ProposalSummary from '../ProposalSummary';

/** The whole text of `snapshot`, laid out for a phone instead of a page. */
export default function ReviewStep({ snapshot, totals, selectedLineItemIds }) {
  const { t } = useTranslation();
  const { proposal, sender, issueDate } = snapshot;
  return (
    <LineItemList
      proposal={proposal}
      totals={totals}
      selectedLineItemIds={selectedLineItemIds}
      header={
        <>
          <ProposalSummary
            proposal={proposal}
            totals={totals}
            dateLabel={t('document.issued')}
            date={issueDate}
          />
          <TextCard proposal={proposal} field="intro" />
          <TextCard proposal={proposal} field="scope" />
        </>
      }
    >
      <ScheduleCard proposal={proposal} totals={totals} />
      <ClosingCards proposal={proposal} sender={sender} />
      {Boolean(sender.legalFooter) && (
        <AppText variant="footnote" color="onSurfaceVariant" align="center">
          {sender.legalFooter}
        </AppText>
      )}
    </LineItemList>
  );
}
