import { groupBy, moveElement } from './objects';

export const ROW_TYPES = { SECTION: 'section', LINE_ITEM: 'lineItem' };

function toLineItemRows(lineItems = []) {
  return lineItems.map(({ id }, index) => ({
    type: ROW_TYPES.LINE_ITEM,
    id,
    isFirst: index === 0,
    isLast: index === lineItems.length - 1,
  }));
}

/**
 * Flattens headings and lines into one list. A row holds no content, so it does not
 * change when its line is edited. `isFirst` and `isLast` are relative to the section.
 */
export function buildItemRows({ sections, lineItems }) {
  const linesBySectionId = groupBy(lineItems, lineItem => lineItem.sectionId);
  return [
    ...toLineItemRows(linesBySectionId.get(null)),
    ...sections.flatMap(({ id }) => [
      { type: ROW_TYPES.SECTION, id, isEmpty: !linesBySectionId.has(id) },
      ...toLineItemRows(linesBySectionId.get(id)),
    ]),
  ];
}

/** Moves a line between two indexes of `buildItemRows`. It joins the section whose heading precedes it. */
export function moveLineItemRow(pricing, fromIndex, toIndex) {
  const lineItemsById = new Map(
    pricing.lineItems.map(lineItem => [lineItem.id, lineItem]),
  );
  const lineItems = [];
  let sectionId = null;
  for (const row of moveElement(buildItemRows(pricing), fromIndex, toIndex)) {
    if (row.type === ROW_TYPES.SECTION) {
      sectionId = row.id;
    } else {
      const lineItem = lineItemsById.get(row.id);
      lineItems.push(
        lineItem.sectionId === sectionId
          ? lineItem
          : { ...lineItem, sectionId },
      );
    }
  }
  return { lineItems };
}
