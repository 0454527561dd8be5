import { NORTHLINE_LOGO_DATA_URI } from '../../dev/samples/northlineLogo';
import { selectSettings } from '../../src/store/slices/settingsSlice';
import { loadDataOverview } from '../../src/store/thunks/backupThunks';
import { exportRevisionPdf } from '../../src/store/thunks/exportThunks';
import { restoreBytes, VERSION_1_BACKUP } from '../support/backupFixtures';
import { createPremiumTestStore } from '../support/storeFixtures';

// The fixture stands for the files that users keep, so it is never regenerated.

async function restoreVersion1() {
  const testStore = await createPremiumTestStore();
  await restoreBytes(testStore, VERSION_1_BACKUP);
  return testStore;
}

test('restores every kind of record', async () => {
  const { runThunk } = await restoreVersion1();

  const { recordCounts } = await runThunk(loadDataOverview());

  expect(recordCounts).toEqual({
    proposals: 4,
    profiles: 2,
    savedClients: 3,
    savedLineItems: 7,
    templates: 1,
  });
});

test('restores each proposal with its status and total', async () => {
  const { selectRows } = await restoreVersion1();

  const rows = await selectRows(
    'SELECT status, currency, total FROM proposal ORDER BY number',
  );

  expect(rows).toEqual([
    { status: 'Accepted', currency: 'GBP', total: 214200 },
    { status: 'Declined', currency: 'CAD', total: 9500 },
    { status: 'Sent', currency: 'JPY', total: 0 },
    { status: 'Draft', currency: 'GBP', total: 0 },
  ]);
});

test('restores the settings', async () => {
  const { store } = await restoreVersion1();

  expect(selectSettings(store.getState())).toMatchObject({
    numberPrefix: 'Q/2027/',
    dateFormat: 'dd/MM/yyyy',
  });
});

test('continues the numbering after the deleted proposal', async () => {
  const { addProposal } = await restoreVersion1();

  const proposal = await addProposal();

  expect(proposal.number).toBe('Q/2027/0006');
});

test.each([
  ['total', '£2,142.00'],
  ['signature', 'M40 200L40 200L200 80L380 220'],
  ['since replaced logo', NORTHLINE_LOGO_DATA_URI],
])('prints the signed copy with its %s', async (_description, expectedText) => {
  const { exportHtml, selectRows } = await restoreVersion1();
  const [{ id: decisionId }] = await selectRows(
    "SELECT id FROM decision WHERE signature ->> 'signerName' = 'Maya Okafor'",
  );

  const html = await exportHtml(exportRevisionPdf({ decisionId }));

  expect(html).toContain(expectedText);
});
