import { pickFields } from './objects';
import { getSenderDefaults } from './proposal';

// A group is kept or replaced whole, so a rate never gets another tax's name.
const SENDER_FIELDS_BY_GROUP = {
  currency: ['currency'],
  tax: [
    'taxRate',
    'taxName',
    'secondTaxName',
    'secondTaxRate',
    'pricesIncludeTax',
    'taxNote',
  ],
  terms: ['terms'],
  paymentDetails: ['paymentDetails'],
};

const SENDER_GROUPS = Object.keys(SENDER_FIELDS_BY_GROUP);

function matchesSenderDefaults(proposal, profile, group) {
  const defaults = getSenderDefaults(profile);
  return SENDER_FIELDS_BY_GROUP[group].every(
    field => proposal[field] === defaults[field],
  );
}

/** Returns the groups of sender fields whose values come from neither profile. */
export function findEditedSenderGroups(proposal, currentProfile, nextProfile) {
  return SENDER_GROUPS.filter(
    group =>
      !matchesSenderDefaults(proposal, currentProfile, group) &&
      !matchesSenderDefaults(proposal, nextProfile, group),
  );
}

/** Returns the changes that make `profile` the sender, without the fields of `keptGroups`. */
export function createSenderChanges(profile, keptGroups) {
  const replacedFields = SENDER_GROUPS.filter(
    group => !keptGroups.includes(group),
  ).flatMap(group => SENDER_FIELDS_BY_GROUP[group]);
  return {
    profileId: profile.id,
    ...pickFields(getSenderDefaults(profile), replacedFields),
  };
}
