import { useState } from 'react';

// Keeps the totals and the cards below them within reach on a long proposal.
const COLLAPSED_LINE_COUNT = 12;

/** `visibleLineItems` holds the first few of `lineItems` until `expandLines` is called. */
export function useCollapsedLines(lineItems = []) {
  const [isExpanded, setIsExpanded] = useState(false);
  return {
    lineCount: lineItems.length,
    visibleLineItems: isExpanded
      ? lineItems
      : lineItems.slice(0, COLLAPSED_LINE_COUNT),
    expandLines: () => setIsExpanded(true),
  };
}
