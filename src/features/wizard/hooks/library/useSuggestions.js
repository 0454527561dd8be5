import { useMemo } from 'react';
import { createSuggestionSearch } from '../../../../domain/library';

/** Returns those of a library list's `records` that are offered for `query`. */
export function useSuggestions(listName, records, query) {
  const findSuggestions = useMemo(
    () => createSuggestionSearch(listName, records),
    [listName, records],
  );
  return useMemo(() => findSuggestions(query), [findSuggestions, query]);
}
