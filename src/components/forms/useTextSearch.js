import { useMemo } from 'react';
import { createTextSearch } from '../../domain/search';

/** Returns the `records` that match `query`. `getSearchTexts` must keep its identity between renders. */
export function useTextSearch(records, getSearchTexts, query) {
  const searchRecords = useMemo(
    () => createTextSearch(records, getSearchTexts),
    [records, getSearchTexts],
  );
  return useMemo(() => searchRecords(query), [searchRecords, query]);
}
