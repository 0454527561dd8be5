import { expect, test } from '../support/fixtures';
import { failNextDatabaseOpen } from '../support/databaseFaults';

test('starts on Retry after the database failed to open', async ({
  page,
  openApp,
  t,
}) => {
  await openApp({ configureServices: failNextDatabaseOpen });

  await page.getByRole('button', { name: t('common.retry') }).tap();

  await expect(
    page.getByRole('heading', { name: 'Proposals', exact: true }),
  ).toBeVisible();
});

test('keeps the demo logo after a restart', async ({
  openApp,
  evaluateServices,
}) => {
  await openApp({ isDemo: true });

  await openApp({ isDemo: true });

  expect(
    await evaluateServices(({ logoStorage }) => logoStorage.listLogos()),
  ).toEqual(['northline.png']);
});

test('keeps a committed write after a restart', async ({
  openApp,
  evaluateServices,
}) => {
  const runQuery = sql =>
    evaluateServices(
      async ({ databaseDriver }, statement) =>
        (await databaseDriver.open()).getAllAsync(statement),
      sql,
    );
  await openApp();
  await runQuery("INSERT INTO issuedNumber VALUES ('PR-0001')");

  await openApp();

  expect(await runQuery('SELECT number FROM issuedNumber')).toEqual([
    { number: 'PR-0001' },
  ]);
});
