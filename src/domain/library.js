/** What fits between a field and the keyboard on a small phone. */
export const MAX_SUGGESTION_COUNT = 3;

/** The texts that a search reads, by list name. */
export const SEARCH_TEXT_GETTERS = {
  clients: client => [client.clientName, client.clientContact],
  lineItems: item => [item.description],
  templates: template => [template.name],
};

function isQuotedIn(item, { currency, pricesIncludeTax }) {
  return (
    item.currency === currency &&
    item.pricesIncludeTax === pricesIncludeTax &&
    item.unitPrice > 0
  );
}

/**
 * Returns one of `savedItems`, which are newest first, per description: the
 * one priced in the currency and tax mode of `priceBasis`, or else the newest.
 */
export function listDistinctItems(savedItems, priceBasis) {
  const itemsByMatchKey = new Map();
  for (const item of savedItems) {
    if (isQuotedIn(item, priceBasis) || !itemsByMatchKey.has(item.matchKey))
      itemsByMatchKey.set(item.matchKey, item);
  }
  return [...itemsByMatchKey.values()];
}

/** Returns the line fields that `savedItem` fills in. `unitPrice` is null unless it was quoted in `priceBasis`. */
export function toItemSuggestion(savedItem, priceBasis) {
  const { description, details, unit, billingPeriod, unitPrice } = savedItem;
  return {
    description,
    details,
    unit,
    billingPeriod,
    unitPrice: isQuotedIn(savedItem, priceBasis) ? unitPrice : null,
  };
}
