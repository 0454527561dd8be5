import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../../../../contexts/ServicesContext';
import { insertLineItems } from '../../../../domain/lineItems';
import { LINE_ITEM_DEFAULTS } from '../../../../domain/proposal';
import { getLastSectionId } from '../../../../domain/sections';
import {
  changeDraft,
  selectDraftPricing,
} from '../../../../store/slices/draftSlice';
import { useLimitCheck } from './useLimitCheck';

/** Returns stable functions that read the draft when called, so a caller does not render on every edit. */
export function usePricingEditor() {
  const store = useStore();
  const { createId } = useServices();
  const checkLimits = useLimitCheck();

  return useMemo(() => {
    const getPricing = () => selectDraftPricing(store.getState());

    /** Applies `getChanges(pricing)` and returns true, unless the result would exceed a limit. */
    function updatePricing(getChanges, onLimitError) {
      const pricing = getPricing();
      const changes = getChanges(pricing);
      if (!checkLimits({ ...pricing, ...changes }, onLimitError)) return false;
      store.dispatch(changeDraft(changes));
      return true;
    }

    /** Returns a line that is not in the draft yet. By default it belongs to the last section. */
    function createLineItem(fields) {
      return {
        ...LINE_ITEM_DEFAULTS,
        sectionId: getLastSectionId(getPricing()),
        ...fields,
        id: createId(),
      };
    }

    /** Returns whether `lineItem` can be added, and shows the limit when it cannot. */
    function checkCapacity(lineItem) {
      const pricing = getPricing();
      return checkLimits({
        ...pricing,
        ...insertLineItems(pricing, [lineItem]),
      });
    }

    return { getPricing, updatePricing, createLineItem, checkCapacity };
  }, [checkLimits, createId, store]);
}
