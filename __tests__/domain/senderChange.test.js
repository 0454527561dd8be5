import { PROFILE_DEFAULTS } from '../../src/domain/profile';
import { getSenderDefaults } from '../../src/domain/proposal';
import {
  createSenderChanges,
  findEditedSenderGroups,
} from '../../src/domain/senderChange';

const currentProfile = { ...PROFILE_DEFAULTS, defaultTerms: 'Net 30.' };
const nextProfile = { ...PROFILE_DEFAULTS, id: 'next', defaultTerms: 'Net 7.' };

test.each([
  [{}, []],
  [{ terms: 'Net 7.' }, []],
  [{ terms: null }, ['terms']],
  [{ currency: 'EUR', taxName: 'VAT' }, ['currency', 'tax']],
])('the edited groups of %j are %j', (changes, expectedGroups) => {
  const proposal = { ...getSenderDefaults(currentProfile), ...changes };

  expect(findEditedSenderGroups(proposal, currentProfile, nextProfile)).toEqual(
    expectedGroups,
  );
});

test('replaces every sender default when no group is kept', () => {
  expect(createSenderChanges(nextProfile, [])).toEqual({
    profileId: 'next',
    currency: 'USD',
    taxRate: '0',
    taxName: null,
    secondTaxName: null,
    secondTaxRate: null,
    pricesIncludeTax: false,
    taxNote: null,
    terms: 'Net 7.',
    paymentDetails: null,
  });
});

test('leaves out every field of a kept group', () => {
  expect(createSenderChanges(nextProfile, ['tax'])).toEqual({
    profileId: 'next',
    currency: 'USD',
    terms: 'Net 7.',
    paymentDetails: null,
  });
});
