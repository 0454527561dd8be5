import { hasReachedFreeLimit } from '../../domain/limits';
import { selectSummaryCount } from '../slices/historySlice';
import { selectProfiles } from '../slices/profilesSlice';
import { selectIsPremium } from '../slices/settingsSlice';

const COUNT_SELECTORS = {
  proposal: selectSummaryCount,
  profile: state => selectProfiles(state).length,
};

export function selectRecordCount(state, recordType) {
  return COUNT_SELECTORS[recordType](state);
}

export function selectIsAtFreeLimit(state, recordType) {
  return (
    !selectIsPremium(state) &&
    hasReachedFreeLimit(recordType, selectRecordCount(state, recordType))
  );
}
