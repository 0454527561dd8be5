import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { selectHistoryChanges } from '../store/slices/historySlice';
import { useFocusedSelector } from './useFocusedSelector';

/**
 * Dispatches the memoized `thunkAction`, and again once a proposal has changed and
 * the screen is focused. Returns `{ data, hasFailed, retryQuery }`, where `data`
 * is undefined at first and then keeps its last value during a reload.
 */
export function useHistoryQuery(thunkAction) {
  const dispatch = useDispatch();
  const historyChanges = useFocusedSelector(selectHistoryChanges);
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState({ hasFailed: false });

  // The database runs one transaction at a time, so results arrive in request order.
  useEffect(() => {
    dispatch(thunkAction)
      .unwrap()
      .then(
        data => setResult({ data, hasFailed: false }),
        () => setResult({ hasFailed: true }),
      );
  }, [dispatch, thunkAction, historyChanges, retryCount]);

  return { ...result, retryQuery: () => setRetryCount(retryCount + 1) };
}
