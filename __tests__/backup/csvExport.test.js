import Papa from 'papaparse';
import { updateProposal } from '../../src/store/slices/proposalsSlice';
import { exportCsvFile } from '../../src/store/thunks/backupThunks';
import { restoreBytes, VERSION_1_BACKUP } from '../support/backupFixtures';
import {
  createLineItem,
  createPremiumTestStore,
  createTestStore,
} from '../support/storeFixtures';

async function exportTable({ runThunk, services }, tableName, language = 'en') {
  const uri = await runThunk(exportCsvFile({ tableName, language }));
  const bytes = services.fileStorage.bytesByUri.get(uri);
  const { data: rows } = Papa.parse(new TextDecoder().decode(bytes), {
    header: true,
    skipEmptyLines: true,
  });
  return { uri, bytes, rows };
}

async function exportProposal(content, tableName = 'proposals', language) {
  const testStore = await createTestStore();
  await testStore.addProposal(content);
  return exportTable(testStore, tableName, language);
}

async function exportFixtureRows(tableName) {
  const testStore = await createTestStore();
  await restoreBytes(testStore, VERSION_1_BACKUP);
  return (await exportTable(testStore, tableName)).rows;
}

test.each([
  ['proposals', 'offerleaf-proposals-2027-01-09.csv'],
  ['lineItems', 'offerleaf-items-2027-01-09.csv'],
])('names the file of %s %s', async (tableName, expectedFileName) => {
  const { uri } = await exportProposal({}, tableName);

  expect(uri.split('/').at(-1)).toBe(expectedFileName);
});

test('starts with a UTF-8 byte-order mark', async () => {
  const { bytes } = await exportProposal({});

  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('writes ISO dates', async () => {
  const { rows } = await exportProposal({ status: 'Sent' });

  expect(rows).toMatchObject([
    {
      Created: '2027-01-09',
      Sent: '2027-01-09',
      Decided: '',
      'Valid until': '2027-02-08',
    },
  ]);
});

test.each([
  ['USD', '12345.60'],
  ['JPY', '1234560'],
  ['BHD', '1234.560'],
])('writes a plain amount in %s', async (currency, expectedTotal) => {
  const { rows } = await exportProposal({
    currency,
    lineItems: [createLineItem({ unitPrice: 1234560 })],
  });

  expect(rows).toMatchObject([{ Currency: currency, Total: expectedTotal }]);
});

test('translates the words but not the amounts', async () => {
  const { rows } = await exportProposal({}, 'proposals', 'de');

  expect(rows).toMatchObject([{ Status: 'Entwurf', Gesamt: '100.00' }]);
});

test('writes the accepted totals of a proposal', async () => {
  const [row] = await exportFixtureRows('proposals');

  expect(row).toMatchObject({
    Number: 'Q/2027/0001',
    Sender: 'Northline Studio',
    Subtotal: '2000.00',
    'Overall discount': '200.00',
    Tax: '342.00',
    Total: '2142.00',
    'Monthly total': '24.00',
    'Yearly total': '18.00',
  });
});

test('writes each line with its proposal', async () => {
  const rows = await exportFixtureRows('lineItems');

  expect(rows[1]).toEqual({
    Number: 'Q/2027/0001',
    Status: 'Accepted',
    Title: 'Website redesign',
    Client: 'Harbor Coffee Co.',
    Section: 'Build',
    Description: 'Build',
    Details: '',
    Quantity: '12.5',
    Unit: 'hours',
    Currency: 'GBP',
    'Prices include tax': 'No',
    'Unit price': '80.00',
    'Discount %': '10',
    Amount: '900.00',
    'Tax %': '20',
    'Second tax %': '0',
    Billing: 'One-time',
    Optional: 'No',
    'In total': 'Yes',
  });
});

test('counts only the options that the client chose', async () => {
  const testStore = await createTestStore();
  const lineItems = [
    createLineItem({ isOptional: true }),
    createLineItem({ isOptional: true }),
  ];
  const { id } = await testStore.addProposal({ lineItems, status: 'Sent' });
  await testStore.markProposal(id, 'Accepted', {
    selectedLineItemIds: [lineItems[1].id],
  });

  const { rows } = await exportTable(testStore, 'lineItems');

  expect(rows.map(row => row['In total'])).toEqual(['No', 'Yes']);
});

test.each([
  '=1+1',
  '+44 117',
  '- Design\n- Build',
  '@SUM(A1)',
  '  =1+1',
  '\t1',
  '＝1+1',
])('keeps %j from running as a formula', async details => {
  const { rows } = await exportProposal(
    { lineItems: [createLineItem({ details })] },
    'lineItems',
  );

  expect(rows[0].Details).toBe(`'${details}`);
});

test.each(['O\'Neil, "Sons" & Co; Ltd', 'Line 1\nLine 2', 'شركة النور 桜 🌿'])(
  'keeps the text %j in one cell',
  async clientAddress => {
    const { rows } = await exportProposal({ clientAddress });

    expect(rows).toMatchObject([{ 'Client address': clientAddress }]);
  },
);

test('writes one header for several batches of proposals', async () => {
  const testStore = await createPremiumTestStore();
  for (let index = 0; index < 260; index += 1) await testStore.addProposal();

  const { rows } = await exportTable(testStore, 'proposals');

  expect(rows).toHaveLength(260);
});

test('writes the header when no proposal has a line', async () => {
  const { bytes } = await exportProposal({ lineItems: [] }, 'lineItems');

  expect(new TextDecoder().decode(bytes)).toMatch(/^Number,.*,In total\r\n$/);
});

test('writes reordered lines in their new order', async () => {
  const testStore = await createTestStore();
  const design = createLineItem({ description: 'Design' });
  const build = createLineItem({ description: 'Build' });
  const { id: proposalId } = await testStore.addProposal({
    lineItems: [design, build],
  });
  await testStore.runThunk(
    updateProposal({ proposalId, changes: { lineItems: [build, design] } }),
  );

  const { rows } = await exportTable(testStore, 'lineItems');

  expect(rows.map(row => row.Description)).toEqual(['Build', 'Design']);
});
