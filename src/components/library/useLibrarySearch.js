import { SEARCH_TEXT_GETTERS } from '../../domain/library';
import { useTextSearch } from '../forms/useTextSearch';

/** Returns those of a list's `records` that match `query`. */
export function useLibrarySearch(listName, records, query) {
  return useTextSearch(records, SEARCH_TEXT_GETTERS[listName], query);
}
