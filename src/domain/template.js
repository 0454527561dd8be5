import { createMatchKey } from './matchKey';
import { pickFields } from './objects';
import { copyLineItems } from './proposal';

const TEXT_FIELDS = ['title', 'intro', 'scope', 'terms', 'notes'];
const LIST_FIELDS = ['sections', 'lineItems', 'installments'];

/** What an amount is quoted in. */
export const PRICE_BASIS_FIELDS = ['currency', 'pricesIncludeTax'];

/**
 * Returns what a template keeps of `proposal`. Taxes and payment details belong
 * to the sender and the overall discount to the client, so they are left out.
 */
export function toTemplateContent(proposal) {
  return pickFields(proposal, [
    ...TEXT_FIELDS,
    ...LIST_FIELDS,
    ...PRICE_BASIS_FIELDS,
    'documentOptions',
  ]);
}

/** Returns `text` with one space around each word, so that " mark " is not found in " marketing ". */
function delimitWords(text) {
  return ` ${createMatchKey(text)} `.replace(/[^\p{L}\p{N}]+/gu, ' ');
}

/** Returns the client's or the contact's name if a template of `proposal` would contain it. */
export function findClientMention(proposal) {
  const templateText = delimitWords(
    [
      ...TEXT_FIELDS.map(field => proposal[field]),
      ...proposal.sections.map(({ title }) => title),
      ...proposal.lineItems.flatMap(line => [line.description, line.details]),
    ].join('\n'),
  );
  return [proposal.clientName, proposal.clientContact].find(name => {
    const nameText = delimitWords(name ?? '');
    return nameText !== ' ' && templateText.includes(nameText);
  });
}

function removeTaxRates(lineItem) {
  return { ...lineItem, taxRate: null, secondTaxRate: null };
}

/**
 * Returns the fields that `template` sets on a proposal from `sender`. The
 * amounts are still in the template's currency and tax mode.
 */
export function getTemplateChanges({ profileId, content }, sender, createId) {
  const lineItems =
    profileId === sender.id
      ? content.lineItems
      : content.lineItems.map(removeTaxRates);
  const changes = {
    ...pickFields(content, [...TEXT_FIELDS, ...LIST_FIELDS]),
    lineItems: copyLineItems(lineItems, createId),
    overallDiscountPct: null,
    overallDiscountAmount: null,
  };
  if (changes.terms === null) changes.terms = sender.defaultTerms;
  return changes;
}

/** True when `changes` would overwrite something that the author put in `proposal`. */
export function overwritesContent(changes, proposal, sender) {
  const authoredContent = {
    ...proposal,
    terms: proposal.terms === sender.defaultTerms ? null : proposal.terms,
  };
  return [...TEXT_FIELDS, ...LIST_FIELDS].some(
    field => field in changes && authoredContent[field]?.length > 0,
  );
}
