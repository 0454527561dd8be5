import { useCallback, useState } from 'react';
import { SHEET_NAMES } from '../../components/items/sheetNames';
import { usePricingEditor } from './usePricingEditor';

/** Tracks the items step's one open sheet, as `{ name, props }` or null. */
export function useItemSheets() {
  const { createLineItem, checkCapacity } = usePricingEditor();
  const [activeSheet, setActiveSheet] = useState(null);

  const openSheet = useCallback(
    (name, props) => setActiveSheet({ name, props }),
    [],
  );

  // The line limit is checked first, so that nobody types an item that cannot be added.
  const openNewItem = useCallback(
    fields => {
      const lineItem = createLineItem(fields);
      if (checkCapacity(lineItem))
        openSheet(SHEET_NAMES.ITEM_EDITOR, { lineItem });
    },
    [checkCapacity, createLineItem, openSheet],
  );

  return {
    activeSheet,
    openSheet,
    openNewItem,
    closeSheet: () => setActiveSheet(null),
  };
}
