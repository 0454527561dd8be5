import { expect, test } from '../support/fixtures';
import { failNextDatabaseOpen } from '../support/databaseFaults';

test('database cannot be opened', async ({
  page,
  openApp,
  captureScreen,
  t,
}) => {
  await openApp({ configureServices: failNextDatabaseOpen });

  await expect(page.getByText(t('startup.unreadable.title'))).toBeVisible();
  await captureScreen('startup-failure');
});
