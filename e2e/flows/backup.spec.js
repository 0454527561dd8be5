import { tapButton } from '../support/controls';
import { chooseBackupFile } from '../support/filePickers';
import { expect, test } from '../support/fixtures';

test('backs up, then restores into an empty app', async ({
  page,
  openApp,
  evaluateServices,
  t,
}) => {
  await openApp({ isDemo: true });
  await tapButton(page, 'Settings');
  await tapButton(page, /^Back up,/);
  const downloadEvent = page.waitForEvent('download');
  await tapButton(page, 'Back up now');
  const backupPath = await (await downloadEvent).path();
  await tapButton(page, 'Yes, it’s saved');
  await expect(page.getByText('All your work is backed up.')).toBeVisible();

  await openApp();
  await tapButton(page, 'Restore a backup');
  await chooseBackupFile({ page, t }, backupPath);
  await tapButton(page, 'Restore this backup');
  await expect(page.getByText('Backup restored')).toBeVisible();
  await openApp();

  await expect(
    page.getByRole('button', { name: /^Website redesign/ }),
  ).toContainText('£13,848.00');
  expect(
    await evaluateServices(({ logoStorage }) => logoStorage.listLogos()),
  ).toEqual(['northline.png']);
});
