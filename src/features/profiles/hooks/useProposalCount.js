import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { groupBy } from '../../../domain/objects';
import { selectSummaries } from '../../../store/slices/historySlice';

const selectSummariesByProfileId = createSelector(
  [selectSummaries],
  summaries => groupBy(summaries, summary => summary.profileId),
);

export function useProposalCount(profileId) {
  return useSelector(
    state => selectSummariesByProfileId(state).get(profileId)?.length ?? 0,
  );
}
