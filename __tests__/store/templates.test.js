import {
  renameTemplate,
  saveTemplate,
} from '../../src/store/slices/librarySlice';
import { deleteProfile } from '../../src/store/slices/profilesSlice';
import { createLibraryStore } from '../support/libraryFixtures';
import { createLineItem } from '../support/storeFixtures';

let library;

beforeEach(async () => {
  library = await createLibraryStore();
});

test('keeps the title, texts, items, schedule and document options, and nothing about the client', async () => {
  const expectedContent = {
    title: 'Online store',
    intro: 'Thank you.',
    scope: '- Checkout',
    terms: 'Payable in 14 days.',
    notes: 'Starts in May.',
    currency: 'EUR',
    pricesIncludeTax: true,
    sections: [{ id: 'build', title: 'Build' }],
    lineItems: [createLineItem({ sectionId: 'build', taxRate: '5' })],
    installments: [{ label: 'On acceptance', percent: '100' }],
    documentOptions: {
      design: 'classic',
      documentType: 'quote',
      paperSize: 'Letter',
      language: 'fr',
      hasCoverPage: true,
      hasAcceptanceBlock: true,
    },
  };

  await library.addTemplate({
    ...expectedContent,
    clientEmail: 'hello@harbor.example',
    overallDiscountPct: '10',
  });

  const [template] = await library.listRecords('templates');
  expect(template.content).toEqual(expectedContent);
});

test('does not count templates toward the free limit', async () => {
  for (const name of ['A', 'B', 'C']) await library.addTemplate({ name });
  await library.addProposal();
  await library.addProposal();
  const { id: proposalId } = await library.addProposal();

  await library.runThunk(saveTemplate({ proposalId, name: 'D' }));

  expect(await library.listRecords('templates')).toHaveLength(4);
});

test('rejects a new template with the name of another', async () => {
  await library.addTemplate({ name: 'Online store' });

  await expect(
    library.addTemplate({ name: 'online STORE' }),
  ).rejects.toMatchObject({ code: 'NAME_IN_USE' });
});

test('rejects a rename to the name of another template', async () => {
  await library.addTemplate({ name: 'Online store' });
  const { id: recordId } = await library.addTemplate({ name: 'Audit' });

  await expect(
    library.runThunk(
      renameTemplate({ recordId, changes: { name: 'online store' } }),
    ),
  ).rejects.toMatchObject({ code: 'NAME_IN_USE' });
});

test('keeps a template when its sender is deleted', async () => {
  const { profileId } = await library.addTemplate();

  await library.runThunk(deleteProfile(profileId));

  expect(await library.listRecords('templates')).toMatchObject([
    { name: 'Online store', profileId: null },
  ]);
});
