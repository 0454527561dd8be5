import { createSelector } from '@reduxjs/toolkit';
import { buildItemRows } from '../../domain/itemRows';
import { listUnpricedLineItems } from '../../domain/lineItems';
import { isRecurringOnly } from '../../domain/totals';
import {
  selectDraft,
  selectDraftPricing,
  selectDraftTotals,
} from '../slices/draftSlice';

const selectLineItems = state => selectDraft(state).lineItems;

const selectLineItemsById = createSelector(
  [selectLineItems],
  lineItems => new Map(lineItems.map(lineItem => [lineItem.id, lineItem])),
);

export const selectLineItemCount = state => selectLineItems(state).length;
export const selectIsRecurringOnly = state =>
  isRecurringOnly(selectDraftTotals(state));

export const selectItemRows = createSelector(
  [selectDraftPricing],
  buildItemRows,
);

export const selectUnpricedLineItems = createSelector(
  [selectLineItems],
  listUnpricedLineItems,
);

export function selectLineItem(state, lineItemId) {
  return selectLineItemsById(state).get(lineItemId);
}

export function selectSection(state, sectionId) {
  return selectDraft(state).sections.find(({ id }) => id === sectionId);
}

/** A subtotal covers one-time lines only, so it is null when every line recurs. */
export function selectSectionSubtotal(state, sectionId) {
  const totals = selectDraftTotals(state);
  return isRecurringOnly(totals) ? null : totals.sectionSubtotals[sectionId];
}
