import fc from 'fast-check';
import { PICKED_LOGO_URI } from '../../dev/fakes/createFakeServices';
import { DATE_FORMATS } from '../../src/domain/dateFormats';
import { LANGUAGES } from '../../src/domain/languages';
import { saveTemplate } from '../../src/store/slices/librarySlice';
import { updateProfile } from '../../src/store/slices/profilesSlice';
import { saveSettings } from '../../src/store/slices/settingsSlice';
import {
  lineItemArbitrary,
  percentArbitrary,
  PROPERTY_OPTIONS,
} from '../support/arbitraries';
import {
  createBackupBytes,
  dumpDeviceData,
  restoreBytes,
} from '../support/backupFixtures';
import {
  createLineItem,
  createPremiumTestStore,
} from '../support/storeFixtures';

const [PNG_URI_PREFIX, PNG_BASE64] = PICKED_LOGO_URI.split(',');

const textArbitrary = fc.oneof(
  fc.string({ maxLength: 20 }),
  fc.string({ unit: 'grapheme', maxLength: 4 }),
);
const nameArbitrary = textArbitrary.map(text => `A${text}`);

/** Trailing bytes make each PNG file distinct. */
const logoUriArbitrary = fc.uint8Array().map(trailingBytes => {
  const bytes = Buffer.concat([
    Buffer.from(PNG_BASE64, 'base64'),
    trailingBytes,
  ]);
  return `${PNG_URI_PREFIX},${bytes.toString('base64')}`;
});

const contentArbitrary = fc.record({
  title: nameArbitrary,
  clientName: nameArbitrary,
  scope: textArbitrary,
  taxRate: percentArbitrary,
  lineItems: fc.array(lineItemArbitrary, { minLength: 1, maxLength: 5 }),
});

const profileArbitrary = fc.record({
  name: nameArbitrary,
  currency: fc.constantFrom('GBP', 'JPY', 'BHD'),
  addressLines: fc.array(textArbitrary),
  pickedLogoUri: logoUriArbitrary,
});

const historyArbitrary = fc.record({
  settings: fc.record({
    numberPrefix: textArbitrary,
    nextNumber: fc.integer({ min: 1, max: 10 ** 9 }),
    dateFormat: fc.constantFrom(...DATE_FORMATS),
    language: fc.constantFrom(null, ...LANGUAGES),
  }),
  profiles: fc.array(profileArbitrary, { minLength: 1, maxLength: 3 }),
  signedContent: contentArbitrary,
  signerName: nameArbitrary,
  replacementLogoUri: logoUriArbitrary,
  otherProposals: fc.array(
    fc.tuple(
      contentArbitrary,
      fc.constantFrom('Draft', 'Sent', 'Accepted', 'Declined'),
    ),
    { maxLength: 4 },
  ),
});

/** Returns a store with at least one row in every table. */
async function createStoreWithHistory(history) {
  const testStore = await createPremiumTestStore();
  const { runThunk } = testStore;
  const addProposal = (content, status) =>
    testStore.addProposal({
      ...content,
      status,
      lineItems: content.lineItems.map(createLineItem),
    });

  await runThunk(saveSettings(history.settings));
  for (const profile of history.profiles) await testStore.addProfile(profile);
  const { id: proposalId, profileId } = await addProposal(
    history.signedContent,
    'Sent',
  );
  await testStore.markProposal(proposalId, 'Accepted', {
    signature: {
      signerName: history.signerName,
      signedOn: '2027-01-09',
      strokes: [[[10, 20.5]]],
    },
  });
  await runThunk(saveTemplate({ proposalId, name: 'Website' }));
  await runThunk(
    updateProfile({
      profileId,
      changes: { pickedLogoUri: history.replacementLogoUri },
    }),
  );
  for (const [content, status] of history.otherProposals) {
    await addProposal(content, status);
  }
  return testStore;
}

test('restores every row of every table and every logo', () =>
  fc.assert(
    fc.asyncProperty(historyArbitrary, async history => {
      const source = await createStoreWithHistory(history);
      const destination = await createPremiumTestStore();
      const expected = await dumpDeviceData(source.services);
      Object.assign(expected.tables.settings[0], {
        lastBackupAt: source.services.getCurrentDate().toISOString(),
        firstChangeSinceBackupAt: null,
      });

      await restoreBytes(destination, await createBackupBytes(source));

      expect(await dumpDeviceData(destination.services)).toEqual(expected);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 20 },
  ));

// A new table fails here until the history fills it, so the round trip covers it.
test('generates a history that leaves no table of the schema empty', async () => {
  const [history] = fc.sample(historyArbitrary, {
    ...PROPERTY_OPTIONS,
    numRuns: 1,
  });

  const { services } = await createStoreWithHistory(history);

  const { tables } = await dumpDeviceData(services);
  expect(Object.keys(tables).filter(name => tables[name].length === 0)).toEqual(
    [],
  );
});
