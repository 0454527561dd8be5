import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../components/feedback/useConfirmation';
import { ROUTES } from '../../../constants/routeNames';
import { findExportIssues } from '../../../domain/proposalIssues';
import { useIssueMessage } from '../../../hooks/useIssueMessage';

/**
 * Returns `runIfExportable(action)`. When a requirement is missing, it lists
 * the issues instead and offers to open the wizard at the first one.
 */
export function useExportRequirements(proposal) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const getIssueMessage = useIssueMessage();

  async function showIssues(issues) {
    const isConfirmed = await requestConfirmation({
      title: t('errors.PROPOSAL_INCOMPLETE'),
      listItems: issues.map(issue => getIssueMessage(issue)),
      confirmLabel: t('detail.actions.finish'),
    });
    if (!isConfirmed) return;
    navigation.navigate(ROUTES.WIZARD, {
      proposalId: proposal.id,
      step: issues[0].step,
    });
  }

  return function runIfExportable(action) {
    const issues = findExportIssues(proposal);
    return issues.length > 0 ? showIssues(issues) : action();
  };
}
