import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ROUTES } from '../../../constants/routeNames';
import { useDeleteProposal } from '../../../hooks/useDeleteProposal';
import { useDuplicateProposal } from '../../../hooks/useDuplicateProposal';
import { SPACING } from '../../../theme/metrics';
import ProposalCard from './ProposalCard';
import SwipeActions from './SwipeActions';

/** The list holds the id of the one row whose actions are open, and passes its state setter. */
function HistoryRow({ summary, today, isOpen, setOpenRowId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [requestDuplicate] = useDuplicateProposal();
  const [requestDelete] = useDeleteProposal();
  const swipeableRef = useRef(null);
  const { id } = summary;

  // FlashList recycles this row for other proposals.
  useEffect(() => {
    swipeableRef.current.reset();
  }, [id]);

  useEffect(() => {
    if (!isOpen) return undefined;
    const swipeable = swipeableRef.current;
    return () => swipeable.close();
  }, [isOpen]);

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

  function closeRow() {
    setOpenRowId(openRowId => (openRowId === id ? null : openRowId));
  }

  function runAction(name) {
    closeRow();
    if (name === 'duplicate') requestDuplicate(id);
    if (name === 'delete') requestDelete(summary);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={styles.row}
      onSwipeableWillOpen={() => setOpenRowId(id)}
      onSwipeableWillClose={closeRow}
      renderRightActions={progress => (
        <SwipeActions
          actions={actions}
          progress={progress}
          isOpen={isOpen}
          onAction={runAction}
        />
      )}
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
    </Swipeable>
  );
}

export default memo(HistoryRow);

const styles = StyleSheet.create({
  // The card slides across the gutter to the edge of the screen.
  row: { overflow: 'visible', marginBottom: SPACING.sm },
});
