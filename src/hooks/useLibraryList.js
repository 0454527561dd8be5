import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  loadLibraryPage,
  selectLibraryList,
} from '../store/slices/librarySlice';

const PAGE_SIZE = 500;

/**
 * Returns `{ records, isComplete, hasFailed, retry }` for 'clients',
 * 'lineItems' or 'templates'. The records arrive page by page, so that input
 * and autosave get between the pages of a long list.
 */
export function useLibraryList(listName) {
  const dispatch = useDispatch();
  const { records, isComplete } = useSelector(state =>
    selectLibraryList(state, listName),
  );
  const [hasFailed, setHasFailed] = useState(false);
  const offset = records.length;

  useEffect(() => {
    if (isComplete || hasFailed) return;
    dispatch(loadLibraryPage({ listName, offset, pageSize: PAGE_SIZE }))
      .unwrap()
      .catch(() => setHasFailed(true));
  }, [dispatch, listName, offset, isComplete, hasFailed]);

  return {
    records,
    isComplete,
    hasFailed,
    retry: () => setHasFailed(false),
  };
}
