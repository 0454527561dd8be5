import {
  CONTENT_DEFAULTS,
  LINE_ITEM_DEFAULTS,
} from '../../src/domain/proposal';
import {
  findClientMention,
  getTemplateChanges,
  overwritesContent,
  toTemplateContent,
} from '../../src/domain/template';

const SENDER = { id: 'studio', defaultTerms: 'Payable in 14 days.' };
const LINE_ITEM = {
  ...LINE_ITEM_DEFAULTS,
  id: 'original',
  description: 'Design',
  taxRate: '5',
  secondTaxRate: '2',
};

function getChanges(content, profileId = SENDER.id) {
  const template = {
    profileId,
    content: toTemplateContent({ ...CONTENT_DEFAULTS, ...content }),
  };
  return getTemplateChanges(template, SENDER, () => 'copy');
}

describe('getTemplateChanges', () => {
  test('gives the lines new ids', () => {
    expect(getChanges({ lineItems: [LINE_ITEM] }).lineItems[0].id).toBe('copy');
  });

  test.each([
    ['studio', { taxRate: '5', secondTaxRate: '2' }],
    ['workshops', { taxRate: null, secondTaxRate: null }],
    [null, { taxRate: null, secondTaxRate: null }],
  ])('from profileId=%s, sets the line rates to %j', (profileId, expected) => {
    const { lineItems } = getChanges({ lineItems: [LINE_ITEM] }, profileId);

    expect(lineItems).toMatchObject([expected]);
  });

  test.each([
    ['Payable in advance.', 'Payable in advance.'],
    [null, 'Payable in 14 days.'],
  ])('from terms=%j, sets the terms to %j', (terms, expectedTerms) => {
    expect(getChanges({ terms }).terms).toBe(expectedTerms);
  });

  test('removes the overall discount of the replaced items', () => {
    expect(getChanges({})).toMatchObject({
      overallDiscountPct: null,
      overallDiscountAmount: null,
    });
  });
});

describe('overwritesContent', () => {
  test.each([
    [false, 'nothing', {}],
    [false, 'only a client', { clientName: 'Acme' }],
    [false, 'the sender’s terms', { terms: 'Payable in 14 days.' }],
    [true, 'edited terms', { terms: 'Payable in advance.' }],
    [true, 'a title', { title: 'Audit' }],
    [true, 'a scope', { scope: '- Interviews' }],
    [true, 'an item', { lineItems: [LINE_ITEM] }],
  ])('is %s for a draft with %s', (expected, _description, content) => {
    const draft = { ...CONTENT_DEFAULTS, ...content };

    expect(overwritesContent(getChanges({}), draft, SENDER)).toBe(expected);
  });
});

describe('findClientMention', () => {
  test.each([
    [{ title: 'Website' }, undefined],
    [{ title: 'Website for ACME LTD' }, 'Acme Ltd'],
    [{ intro: 'Dear Maya Lind,' }, 'Maya Lind'],
    [{ lineItems: [{ details: 'Signs for Acme Ltd' }] }, 'Acme Ltd'],
  ])('in %j, finds %s', (content, expectedName) => {
    const proposal = {
      ...CONTENT_DEFAULTS,
      clientName: 'Acme Ltd',
      clientContact: 'Maya Lind',
      ...content,
    };

    expect(findClientMention(proposal)).toBe(expectedName);
  });

  test.each([
    ['Marketing plan', undefined],
    ['Mark’s kitchen', 'Mark'],
  ])('matches whole words of %j', (title, expectedName) => {
    const proposal = { ...CONTENT_DEFAULTS, clientContact: 'Mark', title };

    expect(findClientMention(proposal)).toBe(expectedName);
  });
});
