import { createMatchKey } from './matchKey';
import { createTextSearch } from './search';

/** What fits between a field and the keyboard on a small phone. */
const MAX_SUGGESTION_COUNT = 3;

/** The texts that a search reads, by list name. */
export const SEARCH_TEXT_GETTERS = {
  clients: client => [client.clientName, client.clientContact],
  lineItems: item => [item.description],
  templates: template => [template.name],
};

/**
 * Returns `findSuggestions(query)`, which returns the first few matches among `records`.
 * The record named `query` comes first, or newer names that contain it could hide it.
 */
export function createSuggestionSearch(listName, records) {
  const searchRecords = createTextSearch(
    records,
    SEARCH_TEXT_GETTERS[listName],
  );
  const recordsByMatchKey = new Map(
    records.map(record => [record.matchKey, record]),
  );

  return function findSuggestions(query) {
    const matches = searchRecords(query, MAX_SUGGESTION_COUNT);
    const exactMatch = recordsByMatchKey.get(createMatchKey(query));
    if (!exactMatch) return matches;
    const otherMatches = matches.filter(record => record !== exactMatch);
    return [exactMatch, ...otherMatches].slice(0, MAX_SUGGESTION_COUNT);
  };
}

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

/** Returns the price that `item` was last quoted at in `priceBasis`, per the same unit and billing period, or null. */
export function findLastPrice(savedItems, item, priceBasis) {
  const matchKey = createMatchKey(item.description);
  const match = savedItems.find(
    savedItem =>
      savedItem.matchKey === matchKey &&
      savedItem.unit === (item.unit || null) &&
      savedItem.billingPeriod === item.billingPeriod &&
      isQuotedIn(savedItem, priceBasis),
  );
  return match?.unitPrice ?? null;
}
