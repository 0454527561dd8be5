import { useRef } from 'react';

/** Returns the props of a FlatList that scrolls to its end when rows are appended to `rows`. */
export function useScrollOnAppend(rows) {
  const listRef = useRef(null);
  const measuredRowsRef = useRef(rows);

  function revealAppendedRows(_contentWidth, contentHeight) {
    const previousRows = measuredRowsRef.current;
    measuredRowsRef.current = rows;
    const hasAppendedRows =
      rows.length > previousRows.length &&
      rows.at(-1).id !== previousRows.at(-1)?.id;
    if (hasAppendedRows)
      listRef.current.scrollToOffset({ offset: contentHeight });
  }

  return { ref: listRef, onContentSizeChange: revealAppendedRows };
}
