import { useMemo } from 'react';
import { SEARCH_TEXT_GETTERS } from '../../domain/library';
import { createTextSearch } from '../../domain/search';

/** Returns those of a list's `records` that match `query`. */
export function useLibrarySearch(listName, records, query) {
  const searchRecords = useMemo(
    () => createTextSearch(records, SEARCH_TEXT_GETTERS[listName]),
    [listName, records],
  );
  return useMemo(() => searchRecords(query), [searchRecords, query]);
}
