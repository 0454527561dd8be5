import { useEffect, useState } from 'react';
import { indexProposals } from '../../../domain/search';

const BATCH_SIZE = 500;

/** Returns `startIndexing()`. From then on `summaries` are indexed in batches, so that input is handled between them. */
export function useBackgroundIndexing(summaries) {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    let timeoutId;
    function indexBatch(startIndex) {
      const endIndex = startIndex + BATCH_SIZE;
      indexProposals(summaries.slice(startIndex, endIndex));
      if (endIndex < summaries.length)
        timeoutId = setTimeout(() => indexBatch(endIndex));
    }
    if (isEnabled) indexBatch(0);
    return () => clearTimeout(timeoutId);
  }, [isEnabled, summaries]);

  return () => setIsEnabled(true);
}
