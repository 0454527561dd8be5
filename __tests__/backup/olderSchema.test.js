import { restoreBytes, VERSION_1_BACKUP } from '../support/backupFixtures';
import { createTestStore } from '../support/storeFixtures';

// Stands for a later release, whose second migration changes stored data.
jest.mock('../../src/database/migrations', () => {
  const migrations = jest.requireActual('../../src/database/migrations');
  const { INITIAL_SCHEMA } = jest.requireActual(
    '../../src/database/migrations/001-initialSchema',
  );
  return {
    ...migrations,
    SCHEMA_VERSION: 2,
    runMigrations: connection =>
      migrations.runMigrations(connection, [
        INITIAL_SCHEMA,
        'UPDATE template SET name = upper(name)',
      ]),
  };
});

test('migrates the backup of an older version', async () => {
  const testStore = await createTestStore();

  await restoreBytes(testStore, VERSION_1_BACKUP);

  expect(await testStore.selectRows('SELECT name FROM template')).toEqual([
    { name: 'WEBSITE' },
  ]);
});
