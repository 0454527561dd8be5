import {
  CONTENT_DEFAULTS,
  LINE_ITEM_DEFAULTS,
} from '../../src/domain/proposal';

/** Returns the pricing of a list whose outline is A, #Design, B, C, #Build, D. Ids are the names. */
export function createSectionedPricing() {
  const sectionIdsByLineId = { A: null, B: 'Design', C: 'Design', D: 'Build' };
  return {
    ...CONTENT_DEFAULTS,
    sections: ['Design', 'Build'].map(id => ({ id, title: id })),
    lineItems: Object.entries(sectionIdsByLineId).map(([id, sectionId]) => ({
      ...LINE_ITEM_DEFAULTS,
      id,
      sectionId,
    })),
  };
}

/** Returns each line as "sectionId/id", or as "id" without a section. */
export function listLinePaths({ lineItems }) {
  return lineItems.map(({ id, sectionId }) =>
    sectionId ? `${sectionId}/${id}` : id,
  );
}
