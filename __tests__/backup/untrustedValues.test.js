import { listRuleSets } from '../../src/backup/validation/recordRules';
import * as tablesByName from '../../src/database/tables';
import { editBackupDatabase, restoreBytes } from '../support/backupFixtures';
import { createTestStore } from '../support/storeFixtures';

const MARKUP = '"><script>alert(1)</script>';

async function expectRefusal(sql, cause) {
  const testStore = await createTestStore();

  const result = restoreBytes(testStore, await editBackupDatabase(sql));

  await expect(result).rejects.toMatchObject({
    code: 'BACKUP_INVALID_DATA',
    message: expect.stringContaining(cause),
  });
}

test.each([
  ['companyProfile', 'brandColor', '#000}</style>'],
  ['companyProfile', 'logoUri', '../database/offerleaf.db'],
  ['companyProfile', 'logoUri', 'file:///private/a.png'],
  ['companyProfile', 'currency', 'ZZZ'],
  ['settings', 'language', 'tlh'],
  ['settings', 'dateFormat', 'jjjj'],
  ['proposal', 'updatedAt', '2027-02-30T10:00:00.000Z'],
  ['proposal', 'clientEmail', 'a@harbor.example,b@harbor.example'],
  ['proposal', 'title', 'T'.repeat(121)],
  ['proposal', 'displayTotals', '[]'],
  ['proposal', 'sections', '[null]'],
  ['lineItem', 'quantity', '1e3'],
  ['lineItem', 'discountPct', 'ten'],
  ['template', 'id', '__proto__'],
])('refuses %s.%s = %s', (tableName, column, value) =>
  expectRefusal(
    `UPDATE ${tableName} SET ${column} = '${value}'`,
    `table=${tableName}, column=${column}`,
  ),
);

test.each([
  ['decision', 'signature', 'strokes[0][0][0]', MARKUP],
  ['decision', 'signature', 'strokes[0]', []],
  ['decision', 'signature', 'signedOn', 'today'],
  ['decision', 'totals', 'total', MARKUP],
  ['proposal', 'senderSnapshot', 'logoUri', '../x.png'],
  ['proposal', 'documentOptions', 'design', MARKUP],
  ['proposal', 'documentOptions', 'paperSize', 'A0'],
  ['revision', 'snapshot', 'sender.brandColor', MARKUP],
  ['revision', 'snapshot', 'sender.logoUri', '../x.png'],
  ['revision', 'snapshot', 'locale', MARKUP],
  ['revision', 'snapshot', 'signature', { signerName: 'Maya Okafor' }],
  ['revision', 'snapshot', 'proposal.lineItems[0].unitPrice', -1],
  ['template', 'content', 'lineItems', null],
  ['template', 'content', 'title', { text: 'Website' }],
])('refuses %s.%s.%s = %j', (tableName, column, path, value) =>
  expectRefusal(
    `UPDATE ${tableName} SET ${column} = json_set(${column}, '$.${path}', json('${JSON.stringify(value)}'))`,
    `table=${tableName}, column=${column}`,
  ),
);

test.each(['-1', '250', '9007199254740993'])(
  'refuses an invalid value in the row with rowid=%s',
  rowId =>
    expectRefusal(
      `UPDATE companyProfile SET rowid = ${rowId}, logoUri = '../x.png' WHERE isDefault`,
      'table=companyProfile, column=logoUri',
    ),
);

test.each([
  ['foreignKeys', 'DELETE FROM companyProfile'],
  ['oneSettingsRow', 'DELETE FROM settings'],
  ['oneDefaultProfile', 'UPDATE companyProfile SET isDefault = 0'],
  ['uniqueLinePositions', 'UPDATE lineItem SET position = 0'],
  ['lineAmountLimit', "UPDATE lineItem SET quantity = '99999999999'"],
  [
    'consecutiveRevisions',
    'UPDATE revision SET revisionNumber = revisionNumber + 5',
  ],
  ['sentProposalHasRevision', 'DELETE FROM decision; DELETE FROM revision'],
])('refuses rows that violate %s', (invariant, sql) =>
  expectRefusal(sql, `invariant=${invariant}`),
);

test.each([
  ['a missing table', 'DROP TABLE template'],
  [
    'a view for a table',
    `ALTER TABLE template RENAME TO source;
     CREATE VIEW template AS SELECT rowid, * FROM source`,
  ],
  [
    'a column at another position',
    `ALTER TABLE companyProfile DROP COLUMN logoUri;
     ALTER TABLE companyProfile ADD COLUMN logoUri TEXT`,
  ],
])('refuses a schema with %s', (_description, sql) =>
  expectRefusal(sql, 'The tables differ'),
);

test('refuses orphaned rows under a schema without their foreign key', () =>
  expectRefusal(
    `UPDATE template SET profileId = 'missing';
     PRAGMA writable_schema = ON;
     UPDATE sqlite_schema SET sql = replace(sql, 'REFERENCES companyProfile ON DELETE SET NULL', '')`,
    'table=template has no parent',
  ));

test.each(Object.values(tablesByName))(
  'has a rule for each column of $name',
  ({ name, columnNames }) => {
    const [{ rulesByColumn }] = listRuleSets(name);

    expect(Object.keys(rulesByColumn).sort()).toEqual([...columnNames].sort());
  },
);
