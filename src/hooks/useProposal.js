import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { loadProposal, selectProposal } from '../store/slices/proposalsSlice';
import { useThunkQuery } from './useThunkQuery';

function haveSameStatus(proposal, otherProposal) {
  return proposal?.status === otherProposal?.status;
}

/**
 * Returns `{ proposal, error, retry }`. `proposal` follows every later write, except under
 * another screen, where it follows only status changes, so an autosave causes no render.
 */
export function useProposal(proposalId) {
  const { data, error, retry } = useThunkQuery(loadProposal, proposalId);
  const isFocused = useIsFocused();
  const proposal = useSelector(
    state => selectProposal(state, proposalId),
    isFocused ? Object.is : haveSameStatus,
  );
  // `data` keeps a deleted proposal rendered while its screen animates out.
  return { proposal: proposal ?? data, error, retry };
}
