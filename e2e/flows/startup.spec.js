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

// Both queries run before the app renders, so neither joins one of its transactions.
test('keeps a committed write after a restart', async ({ page, openApp }) => {
  await openApp();
  await openApp({
    configureServices: async ({ databaseDriver }) => {
      const connection = await databaseDriver.open();
      await connection.runAsync("INSERT INTO issuedNumber VALUES ('PR-0001')");
    },
  });

  await openApp({
    configureServices: async ({ databaseDriver }) => {
      const connection = await databaseDriver.open();
      globalThis.issuedNumberRows = await connection.getAllAsync(
        'SELECT number FROM issuedNumber',
      );
    },
  });

  expect(await page.evaluate(() => globalThis.issuedNumberRows)).toEqual([
    { number: 'PR-0001' },
  ]);
});
