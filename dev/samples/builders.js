import { PROFILE_DEFAULTS } from '../../src/domain/profile';
import {
  CONTENT_DEFAULTS,
  getSenderDefaults,
  LINE_ITEM_DEFAULTS,
} from '../../src/domain/proposal';

/**
 * Completes partial data into a sample: `sender` holds a profile's fields,
 * `content` a proposal's, and `options` the document options that differ from
 * the defaults. Lines get the ids 'line-1', 'line-2' and so on.
 */
export function createSample({
  sender: senderFields,
  content = {},
  options = {},
  regionCode = 'US',
  logoDataUri = null,
} = {}) {
  const sender = { ...PROFILE_DEFAULTS, name: 'Acme Design', ...senderFields };
  const { lineItems = [{ description: 'Consulting', unitPrice: 100_00 }] } =
    content;
  return {
    sender,
    content: {
      ...CONTENT_DEFAULTS,
      ...getSenderDefaults(sender),
      clientName: 'Harbor Coffee Co.',
      title: 'Spring campaign',
      validUntil: '2027-02-08',
      ...content,
      lineItems: lineItems.map((lineItem, index) => ({
        ...LINE_ITEM_DEFAULTS,
        id: `line-${index + 1}`,
        ...lineItem,
      })),
    },
    options,
    regionCode,
    logoDataUri,
  };
}

/** Returns `sample` with some of its sender fields, content fields or options replaced. */
export function extendSample(sample, { sender, content, options }) {
  return createSample({
    ...sample,
    sender: { ...sample.sender, ...sender },
    content: { ...sample.content, ...content },
    options: { ...sample.options, ...options },
  });
}

/** Turns `{ 'Section title': lineItems }` into a proposal's `sections` and `lineItems`. */
export function createSections(lineItemsByTitle) {
  const sections = Object.keys(lineItemsByTitle).map((title, index) => ({
    id: `section-${index + 1}`,
    title,
  }));
  const lineItems = sections.flatMap(({ id, title }) =>
    lineItemsByTitle[title].map(lineItem => ({ ...lineItem, sectionId: id })),
  );
  return { sections, lineItems };
}
