import { useCallback, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '../../../../components/feedback/toasts';

// Scrolling renders every row that it passes, so a longer distance would be a visible wait.
const MAX_SCROLLED_ROW_COUNT = 50;
// A row is viewable when all of it is on screen, or it fills the list.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 100 };

/**
 * Returns the props of a FlatList that scrolls to the rows appended to `rows`, or shows a
 * toast when they are far away. A FlatList cannot scroll past the rows that it has measured,
 * so this repeats as the content grows, until the last row is viewable or the user scrolls.
 */
export function useScrollOnAppend(rows) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const rowsRef = useRef(rows);
  const lastViewableIndexRef = useRef(0);
  const isScrollingRef = useRef(false);

  useLayoutEffect(() => {
    const previousRows = rowsRef.current;
    rowsRef.current = rows;
    const hasAppendedRows =
      rows.length > previousRows.length &&
      rows.at(-1).id !== previousRows.at(-1).id;
    if (!hasAppendedRows) return;

    const rowDistance = rows.length - lastViewableIndexRef.current;
    if (rowDistance > MAX_SCROLLED_ROW_COUNT) {
      showSuccessToast(t('items.addedAtEnd'));
    } else {
      isScrollingRef.current = true;
      listRef.current.scrollToEnd({ animated: false });
    }
  }, [rows, t]);

  function continueScrolling(_contentWidth, contentHeight) {
    if (!isScrollingRef.current) return;
    listRef.current.scrollToOffset({ offset: contentHeight, animated: false });
  }

  function stopScrolling() {
    isScrollingRef.current = false;
  }

  const trackViewableRows = useCallback(({ viewableItems }) => {
    if (viewableItems.length === 0) return;
    const { index } = viewableItems.at(-1);
    lastViewableIndexRef.current = index;
    if (index === rowsRef.current.length - 1) stopScrolling();
  }, []);

  return {
    ref: listRef,
    viewabilityConfig: VIEWABILITY_CONFIG,
    onContentSizeChange: continueScrolling,
    onScrollBeginDrag: stopScrolling,
    onViewableItemsChanged: trackViewableRows,
  };
}
