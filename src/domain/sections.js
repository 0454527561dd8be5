import { sortLineItems } from './lineItems';
import { moveElement } from './objects';

// Each edit takes a proposal's pricing fields and returns the fields that change.

function findSectionIndex({ sections }, sectionId) {
  return sections.findIndex(({ id }) => id === sectionId);
}

/** Returns the section of a line that is added at the end of the list, or null. */
export function getLastSectionId({ sections }) {
  return sections.at(-1)?.id ?? null;
}

/** Replaces the section with the same id, or appends it. */
export function upsertSection({ sections }, section) {
  const isNew = sections.every(({ id }) => id !== section.id);
  if (isNew) return { sections: [...sections, section] };
  return {
    sections: sections.map(candidate =>
      candidate.id === section.id ? section : candidate,
    ),
  };
}

/** Moves the section, with its lines, by `offset` positions. */
export function moveSection(pricing, sectionId, offset) {
  const index = findSectionIndex(pricing, sectionId);
  const sections = moveElement(pricing.sections, index, index + offset);
  return { sections, lineItems: sortLineItems(pricing.lineItems, sections) };
}

/** Removes only the heading: its lines keep their position, so they join the preceding section. */
export function removeSection(pricing, sectionId) {
  const { sections, lineItems } = pricing;
  const precedingId =
    sections[findSectionIndex(pricing, sectionId) - 1]?.id ?? null;
  return {
    sections: sections.filter(({ id }) => id !== sectionId),
    lineItems: lineItems.map(lineItem =>
      lineItem.sectionId === sectionId
        ? { ...lineItem, sectionId: precedingId }
        : lineItem,
    ),
  };
}

/** Reverses `removeSection(previousPricing, sectionId)`, and keeps the edits made since. */
export function restoreSection(pricing, previousPricing, sectionId) {
  const index = findSectionIndex(previousPricing, sectionId);
  const sections = [...pricing.sections];
  sections.splice(index, 0, previousPricing.sections[index]);

  const memberIds = new Set(
    previousPricing.lineItems
      .filter(lineItem => lineItem.sectionId === sectionId)
      .map(({ id }) => id),
  );
  const lineItems = pricing.lineItems.map(lineItem =>
    memberIds.has(lineItem.id) ? { ...lineItem, sectionId } : lineItem,
  );
  return { sections, lineItems: sortLineItems(lineItems, sections) };
}
