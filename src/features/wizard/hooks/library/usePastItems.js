import { useMemo } from 'react';
import { useLabels } from '../../../../components/proposal/useLabels';
import {
  listDistinctItems,
  toItemSuggestion,
} from '../../../../domain/library';
import { useLibraryList } from '../../../../hooks/useLibraryList';
import { useDraftField } from '../useDraftField';

/** Returns the saved items, priced only in the open draft's currency and tax mode. */
export function usePastItems() {
  const currency = useDraftField('currency');
  const pricesIncludeTax = useDraftField('pricesIncludeTax');
  const labels = useLabels();
  const list = useLibraryList('lineItems');
  const records = useMemo(
    () => listDistinctItems(list.records, { currency, pricesIncludeTax }),
    [list.records, currency, pricesIncludeTax],
  );

  function toSuggestion(record) {
    return toItemSuggestion(record, { currency, pricesIncludeTax });
  }

  function getRowProps(record) {
    const { description, unit, unitPrice, billingPeriod } =
      toSuggestion(record);
    return {
      title: description,
      subtitle: unit,
      value:
        unitPrice && labels.formatAmount(unitPrice, currency, billingPeriod),
    };
  }

  return { list: { ...list, records }, toSuggestion, getRowProps };
}
