import { useSelector } from 'react-redux';
import { loadProposal, selectProposal } from '../store/slices/proposalsSlice';
import { useThunkQuery } from './useThunkQuery';

/** Returns `{ proposal, error, retry }`. `proposal` follows every later write. */
export function useProposal(proposalId) {
  const { data, error, retry } = useThunkQuery(loadProposal, proposalId);
  const proposal = useSelector(state => selectProposal(state, proposalId));
  // `data` keeps a deleted proposal rendered while its screen animates out.
  return { proposal: proposal ?? data, error, retry };
}
