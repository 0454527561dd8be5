import { useMemo, useState } from 'react';
import { groupBy } from '../../../domain/objects';
import { createProposalSearch } from '../../../domain/search';
import { useBackgroundIndexing } from './useBackgroundIndexing';

/** Holds the search text and the status filter, where a `status` of null means all. */
export function useHistoryFilter(summaries) {
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState(null);
  const startIndexing = useBackgroundIndexing(summaries);

  const searchProposals = useMemo(
    () => createProposalSearch(summaries),
    [summaries],
  );
  const matches = useMemo(
    () => searchProposals(query),
    [searchProposals, query],
  );
  const matchesByStatus = useMemo(
    () => groupBy(matches, summary => summary.status).set(null, matches),
    [matches],
  );

  return {
    query,
    setQuery,
    status,
    setStatus,
    startIndexing,
    getMatches: matchStatus => matchesByStatus.get(matchStatus) ?? [],
  };
}
