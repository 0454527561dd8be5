import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { showSuccessToast } from '../components/feedback/toasts';
import { ROUTES } from '../constants/routeNames';
import { duplicateProposal } from '../store/slices/proposalsSlice';
import { useAsyncAction } from './useAsyncAction';
import { useFreeLimit } from './useFreeLimit';

/** Returns `[requestDuplicate(proposalId), isPending]`. The duplicate opens on its detail screen. */
export function useDuplicateProposal() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const runWithinLimit = useFreeLimit('proposal');

  const [createDuplicate, isPending] = useAsyncAction(async proposalId => {
    const { id, number } = await dispatch(
      duplicateProposal(proposalId),
    ).unwrap();
    navigation.push(ROUTES.PROPOSAL_DETAIL, { proposalId: id });
    showSuccessToast(t('proposal.duplicated', { number }));
  });

  return [
    proposalId => runWithinLimit(() => createDuplicate(proposalId)),
    isPending,
  ];
}
