import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../../constants/routeNames';
import { useDeleteProposal } from '../../../hooks/useDeleteProposal';
import { useDuplicateProposal } from '../../../hooks/useDuplicateProposal';
import ProposalCard from './ProposalCard';
import SwipeableRow from './SwipeableRow';

function HistoryRow({ summary, today, openRowRef }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [requestDuplicate] = useDuplicateProposal();
  const [requestDelete] = useDeleteProposal();
  const { id } = summary;

  const actions = [
    {
      name: 'duplicate',
      label: t('common.duplicate'),
      icon: Copy,
      color: 'onPrimary',
      backgroundColor: 'primary',
    },
    {
      name: 'delete',
      label: t('common.delete'),
      icon: Trash,
      color: 'onError',
      backgroundColor: 'error',
    },
  ];

  function runAction(name) {
    if (name === 'duplicate') requestDuplicate(id);
    if (name === 'delete') requestDelete(summary);
  }

  return (
    <SwipeableRow
      recordId={id}
      openRowRef={openRowRef}
      actions={actions}
      onAction={runAction}
    >
      <ProposalCard
        summary={summary}
        today={today}
        accessibilityActions={actions.map(({ name, label }) => ({
          name,
          label,
        }))}
        onAccessibilityAction={event => runAction(event.nativeEvent.actionName)}
        onPress={() =>
          navigation.navigate(ROUTES.PROPOSAL_DETAIL, { proposalId: id })
        }
      />
    </SwipeableRow>
  );
}

export default memo(HistoryRow);
