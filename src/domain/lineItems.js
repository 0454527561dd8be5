// Each edit takes a proposal's pricing fields and returns the fields that change.

/** Orders lines section by section, after those without one. Lines of one section keep their order. */
export function sortLineItems(lineItems, sections) {
  const indexesById = new Map(sections.map(({ id }, index) => [id, index]));
  const getSectionIndex = ({ sectionId }) => indexesById.get(sectionId) ?? -1;
  return [...lineItems].sort(
    (first, second) => getSectionIndex(first) - getSectionIndex(second),
  );
}

/** Inserts at `index`, or as near to it as each line's section allows. */
export function insertLineItems(
  { lineItems, sections },
  newLineItems,
  index = lineItems.length,
) {
  return {
    lineItems: sortLineItems(
      [
        ...lineItems.slice(0, index),
        ...newLineItems,
        ...lineItems.slice(index),
      ],
      sections,
    ),
  };
}

export function removeLineItem({ lineItems }, lineItemId) {
  return { lineItems: lineItems.filter(({ id }) => id !== lineItemId) };
}

export function findLineItemIndex({ lineItems }, lineItemId) {
  return lineItems.findIndex(({ id }) => id === lineItemId);
}

/** Replaces the line with the same id. A line that is new to its section goes to that section's end. */
export function upsertLineItem(pricing, lineItem) {
  const oldLineItem = pricing.lineItems.find(({ id }) => id === lineItem.id);
  if (oldLineItem?.sectionId !== lineItem.sectionId) {
    return insertLineItems(
      { ...pricing, ...removeLineItem(pricing, lineItem.id) },
      [lineItem],
    );
  }
  return {
    lineItems: pricing.lineItems.map(candidate =>
      candidate === oldLineItem ? lineItem : candidate,
    ),
  };
}

export function listUnpricedLineItems(lineItems) {
  return lineItems.filter(({ unitPrice }) => unitPrice === 0);
}

export function hasDiscount(lineItem) {
  return Number(lineItem.discountPct) > 0;
}
