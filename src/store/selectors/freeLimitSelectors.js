import { hasReachedFreeLimit } from '../../domain/limits';
import { selectSummaries } from '../slices/historySlice';
import { selectProfiles } from '../slices/profilesSlice';
import { selectIsPremium } from '../slices/settingsSlice';

const RECORD_SELECTORS = { proposal: selectSummaries, profile: selectProfiles };

export function selectRecordCount(state, recordType) {
  return RECORD_SELECTORS[recordType](state).length;
}

export function selectIsAtFreeLimit(state, recordType) {
  return (
    !selectIsPremium(state) &&
    hasReachedFreeLimit(recordType, selectRecordCount(state, recordType))
  );
}
