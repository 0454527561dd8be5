import {
  createFakeServices,
  PICKED_LOGO_URI,
} from '../../dev/fakes/createFakeServices';
import { updateProfile } from '../../src/store/slices/profilesSlice';
import { exportProposalPdf } from '../../src/store/thunks/exportThunks';
import { createTestStore } from '../support/storeFixtures';

test('refreshes the sender snapshot at each export', async () => {
  const { addProposal, getProposal, runThunk } = await createTestStore();
  const { id, profileId } = await addProposal({ status: 'Sent' });
  await runThunk(
    updateProfile({ profileId, changes: { name: 'Northline Ltd' } }),
  );

  await runThunk(exportProposalPdf(id));

  expect(await getProposal(id)).toMatchObject({
    senderSnapshot: { name: 'Northline Ltd' },
  });
});

test('keeps the sender snapshot when only the profile is edited', async () => {
  const { addProposal, getProposal, runThunk } = await createTestStore();
  const { id, profileId } = await addProposal({ status: 'Sent' });

  await runThunk(
    updateProfile({ profileId, changes: { name: 'Northline Ltd' } }),
  );

  expect(await getProposal(id)).toMatchObject({
    senderSnapshot: { name: 'Northline Studio' },
  });
});

test('embeds the logo as a data URI', async () => {
  const testStore = await createTestStore();
  await testStore.addProfile({ pickedLogoUri: PICKED_LOGO_URI });
  const { id } = await testStore.addProposal();

  expect(await testStore.exportHtml(exportProposalPdf(id))).toContain(
    PICKED_LOGO_URI,
  );
});

test('skips a logo whose file is missing', async () => {
  const testStore = await createTestStore();
  await testStore.addProfile({ logoUri: 'missing.png' });
  const { id } = await testStore.addProposal();

  expect(await testStore.exportHtml(exportProposalPdf(id))).not.toContain(
    '<img',
  );
});

test('prints the next revision number on a draft that was sent before', async () => {
  const testStore = await createTestStore();
  const { id } = await testStore.addProposal({ status: 'Sent' });

  await testStore.editProposal(id, { title: 'Booking app' });

  expect(await testStore.exportHtml(exportProposalPdf(id))).toContain(
    'Revision 2',
  );
});

test('prints the date of sending, not that of an earlier or later export', async () => {
  let currentDate = new Date(2027, 0, 9, 12);
  const testStore = await createTestStore(
    createFakeServices({ getCurrentDate: () => currentDate }),
  );
  const { id } = await testStore.addProposal();
  await testStore.exportHtml(exportProposalPdf(id));
  currentDate = new Date(2027, 0, 11, 12);
  await testStore.markProposal(id, 'Sent');
  currentDate = new Date(2027, 0, 14, 12);

  const html = await testStore.exportHtml(exportProposalPdf(id));

  expect(html.match(/\d+ Jan 2027/g)).toEqual(['11 Jan 2027']);
});
