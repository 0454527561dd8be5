import { selectHistoryChanges } from '../store/slices/historySlice';
import { useFocusedSelector } from './useFocusedSelector';
import { useThunkQuery } from './useThunkQuery';

/**
 * `useThunkQuery` that reloads once a proposal has changed and the screen is
 * focused. After an error there is no `data`, as its figures would be outdated.
 */
export function useHistoryQuery(thunk, argument) {
  const historyChanges = useFocusedSelector(selectHistoryChanges);
  const { data, error, retry } = useThunkQuery(thunk, argument, historyChanges);
  return { data: error ? undefined : data, error, retry };
}
