// A backup validates the data as a restore does, so a rule that is stricter than
// the app's own input would leave a user unable to back up.
import {
  createFakeServices,
  PICKED_LOGO_URI,
} from '../../dev/fakes/createFakeServices';
import { saveTemplate } from '../../src/store/slices/librarySlice';
import { createBackupBytes, restoreBytes } from '../support/backupFixtures';
import { dumpDatabase } from '../support/databaseFaults';
import { createLineItem, createTestStore } from '../support/storeFixtures';

async function expectRoundTrip(source) {
  const destination = await createTestStore();

  await restoreBytes(destination, await createBackupBytes(source));

  expect(await dumpDatabase(destination.services)).toEqual({
    ...(await dumpDatabase(source.services)),
    // A restore records the backup's date here.
    settings: expect.any(Array),
  });
}

test.each([
  ['nothing filled in', { title: '', clientName: '', lineItems: [] }],
  [
    'text over the limits',
    { title: 'T'.repeat(121), notes: 'N'.repeat(20001) },
  ],
  ['a discount above the subtotal', { overallDiscountAmount: 99999999 }],
  ['an unfinished schedule', { installments: [{ label: '', percent: '0' }] }],
  ['no expiry date', { validUntil: null }],
])(
  'keeps a draft with %s, and a template of it',
  async (_description, content) => {
    const source = await createTestStore();
    const { id: proposalId } = await source.addProposal(content);
    await source.runThunk(saveTemplate({ proposalId, name: 'Website' }));

    await expectRoundTrip(source);
  },
);

test.each([
  ['spaces around its longest title', { title: ` ${'T'.repeat(120)} ` }],
  ['emoji up to the title limit', { title: '🌿'.repeat(60) }],
  ['spaces around an e-mail address', { clientEmail: ' maya@harbor.example ' }],
  ['only spaces for an e-mail address', { clientEmail: '  ' }],
  ['control characters', { scope: 'a\u0001\u2028\u202E\uFEFF\\"\u0000b' }],
  ['half of a surrogate pair', { clientName: 'Harbor \uD83C Coffee' }],
  [
    'the largest price',
    { lineItems: [createLineItem({ unitPrice: 10 ** 14 })] },
  ],
  [
    'the largest quantity',
    {
      lineItems: [
        createLineItem({ quantity: '100000000000', unitPrice: 1000 }),
      ],
    },
  ],
  [
    'only optional lines',
    { lineItems: [createLineItem({ isOptional: true })] },
  ],
  [
    'two taxes included in one cent',
    {
      taxRate: '100',
      secondTaxRate: '99.999',
      pricesIncludeTax: true,
      lineItems: [createLineItem({ unitPrice: 1 })],
    },
  ],
  [
    'a discount and a schedule that its recurring lines ignore',
    {
      overallDiscountAmount: 5000,
      installments: [{ label: 'L'.repeat(201), percent: '0' }],
      lineItems: [createLineItem({ billingPeriod: 'month' })],
    },
  ],
])('keeps an accepted proposal with %s', async (_description, content) => {
  const source = await createTestStore();
  await source.addProposal({ ...content, status: 'Accepted' });

  await expectRoundTrip(source);
});

test.each([null, '419', 'GLOBAL'])(
  'keeps a proposal sent from a device with regionCode=%s',
  async regionCode => {
    const source = await createTestStore(
      createFakeServices({
        getDeviceLocale: () => ({ languageCode: 'en', regionCode }),
      }),
    );
    await source.addProposal({ status: 'Sent' });

    await expectRoundTrip(source);
  },
);

test('keeps a proposal whose logo file is missing', async () => {
  const source = await createTestStore();
  const { logoStorage } = source.services;
  await source.addProfile({ pickedLogoUri: PICKED_LOGO_URI });
  await source.addProposal({ status: 'Sent' });
  const [logoName] = await logoStorage.listLogos();
  await logoStorage.deleteLogo(logoName);

  await expectRoundTrip(source);
});
