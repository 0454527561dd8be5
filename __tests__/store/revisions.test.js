import { PICKED_LOGO_URI } from '../../dev/fakes/createFakeServices';
import { createSampleSignature } from '../../dev/samples/signature';
import {
  deleteUnusedLogos,
  updateProfile,
} from '../../src/store/slices/profilesSlice';
import { updateDocumentOptions } from '../../src/store/slices/proposalsSlice';
import { saveSettings } from '../../src/store/slices/settingsSlice';
import {
  exportProposalPdf,
  exportRevisionPdf,
} from '../../src/store/thunks/exportThunks';
import { loadTimeline } from '../../src/store/thunks/timelineThunks';
import { createLineItem, createTestStore } from '../support/storeFixtures';

/** Stores a proposal of £100.00 with a logo, signed by Maya Okafor. */
async function createSignedProposal() {
  const testStore = await createTestStore();
  const { runThunk, exportHtml } = testStore;
  await testStore.addProfile({ pickedLogoUri: PICKED_LOGO_URI });
  const { id, profileId } = await testStore.addProposal({ status: 'Sent' });
  await testStore.markProposal(id, 'Accepted', {
    signature: createSampleSignature(),
  });
  const [sending, acceptance] = await runThunk(loadTimeline(id));

  return {
    ...testStore,
    id,
    profileId,
    exportCurrentHtml: () => exportHtml(exportProposalPdf(id)),
    exportSentHtml: () =>
      exportHtml(exportRevisionPdf({ revisionId: sending.id })),
    exportSignedHtml: () =>
      exportHtml(exportRevisionPdf({ decisionId: acceptance.id })),
  };
}

const raisePrice = ({ id, editProposal }) =>
  editProposal(id, { lineItems: [createLineItem({ unitPrice: 25000 })] });

test('prints the same signed copy after the prices, logo and language change', async () => {
  const fixture = await createSignedProposal();
  const { profileId, runThunk, exportSignedHtml } = fixture;
  const originalHtml = await exportSignedHtml();

  await raisePrice(fixture);
  await runThunk(
    updateProfile({
      profileId,
      changes: { pickedLogoUri: 'data:image/png;base64,AAAA' },
    }),
  );
  await runThunk(deleteUnusedLogos());
  await runThunk(saveSettings({ language: 'de', dateFormat: 'yyyy-MM-dd' }));

  const html = await exportSignedHtml();
  expect(html).toBe(originalHtml);
  expect(html).toContain(PICKED_LOGO_URI);
  expect(html).toContain('£100.00');
});

describe.each([
  ['while it is accepted', () => {}],
  ['after an edit', raisePrice],
  [
    'after a correction to Declined',
    ({ id, markProposal }) => markProposal(id, 'Declined'),
  ],
  [
    'after a correction to Sent',
    ({ id, markProposal }) => markProposal(id, 'Sent'),
  ],
])('a signed proposal, %s,', (_description, applyChange) => {
  test('has the signature in its timeline', async () => {
    const fixture = await createSignedProposal();

    await applyChange(fixture);

    expect(await fixture.runThunk(loadTimeline(fixture.id))).toContainEqual(
      expect.objectContaining({ signerName: 'Maya Okafor' }),
    );
  });

  test('prints the name, signature and date in its signed copy', async () => {
    const fixture = await createSignedProposal();

    await applyChange(fixture);

    expect(await fixture.exportSignedHtml()).toMatch(
      /Maya Okafor.+<svg class="signature".+12 Jan 2027/s,
    );
  });

  test('prints no signature in an ordinary export', async () => {
    const fixture = await createSignedProposal();

    await applyChange(fixture);

    expect(await fixture.exportCurrentHtml()).not.toMatch(
      /Maya Okafor|<svg class="signature"/,
    );
  });
});

test('prints no signature in the revision as it was sent', async () => {
  const { exportSentHtml } = await createSignedProposal();

  expect(await exportSentHtml()).not.toContain('Maya Okafor');
});

describe('after the document options change', () => {
  const changeOptions = ({ id, runThunk }) =>
    runThunk(
      updateDocumentOptions({
        proposalId: id,
        changes: { design: 'classic', documentType: 'quote', language: 'de' },
      }),
    );

  test('prints the signed copy as before', async () => {
    const fixture = await createSignedProposal();
    const originalHtml = await fixture.exportSignedHtml();

    await changeOptions(fixture);

    expect(await fixture.exportSignedHtml()).toBe(originalHtml);
  });

  test('prints an ordinary export with the new options', async () => {
    const fixture = await createSignedProposal();

    await changeOptions(fixture);

    expect(await fixture.exportCurrentHtml()).toContain('Kostenvoranschlag');
  });
});

test('lists each sending with its own total, followed by its decisions', async () => {
  const fixture = await createSignedProposal();
  await raisePrice(fixture);
  await fixture.markProposal(fixture.id, 'Sent');
  await fixture.markProposal(fixture.id, 'Declined');

  const events = await fixture.runThunk(loadTimeline(fixture.id));

  expect(events).toMatchObject([
    { status: 'Sent', revisionNumber: 1, displayTotals: [{ amount: 10000 }] },
    { status: 'Accepted', signerName: 'Maya Okafor' },
    { status: 'Sent', revisionNumber: 2, displayTotals: [{ amount: 25000 }] },
    { status: 'Declined', signerName: null },
  ]);
});
