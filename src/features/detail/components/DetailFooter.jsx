import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import { findExportIssues } from '../../../domain/proposalIssues';
import { STATUS } from '../../../domain/status';
import { useEditProposal } from '../hooks/useEditProposal';
import StatusActions from './StatusActions';

/** An incomplete draft cannot change status, so its primary action resumes the wizard. */
export default function DetailFooter({ proposal, totals, isSigned }) {
  const { t } = useTranslation();
  const requestEdit = useEditProposal(proposal);
  const isIncomplete =
    proposal.status === STATUS.DRAFT &&
    findExportIssues(proposal, totals).length > 0;

  return isIncomplete ? (
    <Button
      label={t('detail.actions.finish')}
      trailingIcon={ArrowRight}
      onPress={requestEdit}
    />
  ) : (
    <StatusActions proposal={proposal} isSigned={isSigned} />
  );
}
