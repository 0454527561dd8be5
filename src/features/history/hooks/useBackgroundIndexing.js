import { useEffect, useState } from 'react';
import { indexProposals } from '../../../domain/search';

const BATCH_SIZE = 500;

/** Returns `startIndexing()`, which indexes `summaries` in batches so that input is handled between them. */
export function useBackgroundIndexing(summaries) {
  const [pendingSummaries, setPendingSummaries] = useState([]);

  useEffect(() => {
    let timeoutId;
    function indexBatch(startIndex) {
      const endIndex = startIndex + BATCH_SIZE;
      indexProposals(pendingSummaries.slice(startIndex, endIndex));
      if (endIndex < pendingSummaries.length)
        timeoutId = setTimeout(() => indexBatch(endIndex));
    }
    indexBatch(0);
    return () => clearTimeout(timeoutId);
  }, [pendingSummaries]);

  return () => setPendingSummaries(summaries);
}
