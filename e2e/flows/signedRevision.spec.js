import { getField, tapButton } from '../support/controls';
import { chooseBackupFile } from '../support/filePickers';
import { expect, test } from '../support/fixtures';

test.use({ reducedMotion: 'reduce' });

test('a repeat proposal is revised, signed, backed up and restored into an empty app', async ({
  page,
  openApp,
  swipe,
  t,
}) => {
  const pdfPage = page.frameLocator('[title="PDF page 1"]').locator('body');
  const tapStep = name => page.getByRole('tab', { name }).tap();

  async function shareAndMarkSent(expectedTotal) {
    await tapStep('Terms');
    await tapButton(page, 'Preview PDF');
    await expect(pdfPage).toContainText(expectedTotal);
    await tapButton(page, 'Share');
    await page
      .getByRole('alertdialog')
      .getByRole('button', { name: 'Mark as sent' })
      .tap();
    await expect(page.getByText('Marked as sent')).toBeVisible();
    await tapButton(page, 'Back');
  }

  await test.step('repeat', async () => {
    await openApp({ isDemo: true });
    await tapButton(page, 'New proposal');
    await page.getByRole('radio', { name: /^Online store/ }).tap();
    await tapButton(page, 'Next');
    await tapButton(page, /^Fern Bikes/);
    await shareAndMarkSent('£13,848.00');
  });

  await test.step('revise', async () => {
    await tapButton(page, 'Edit');
    await page
      .getByRole('alertdialog')
      .getByRole('button', { name: 'Edit' })
      .tap();
    await tapStep('Items');
    await tapButton(page, 'Add item');
    await getField(page, 'Description').fill('Gift vouchers');
    await getField(page, 'Unit price').fill('500');
    await tapButton(page, 'Done');
    await shareAndMarkSent('£14,448.00');
  });

  await test.step('sign', async () => {
    await tapButton(page, /^Sign on this device/);
    await tapButton(page, 'Continue to sign');
    await getField(page, 'Your name').fill('Thomas Whitlock');
    await swipe(page.getByRole('img', { name: 'Signature' }), {
      deltaX: 200,
      deltaY: -30,
    });
    await tapButton(page, 'Accept and sign');
    await tapButton(page, 'Done');
    await tapButton(page, 'Back');
  });

  const backupPath = await test.step('back up', async () => {
    await tapButton(page, 'Settings');
    await tapButton(page, /^Back up,/);
    const downloadEvent = page.waitForEvent('download');
    await tapButton(page, 'Back up now');
    await tapButton(page, 'Yes, it’s saved');
    return (await downloadEvent).path();
  });

  await test.step('restore', async () => {
    await openApp();
    await tapButton(page, 'Restore a backup');
    await chooseBackupFile({ page, t }, backupPath);
    await tapButton(page, 'Restore this backup');
    await tapButton(page, /Fern Bikes, £14,448\.00, Accepted/);
  });

  await test.step('open the signed copy', async () => {
    await tapButton(page, /Thomas Whitlock/);
    await expect(pdfPage).toContainText('Revision 2');
    await expect(pdfPage).toContainText('£14,448.00');
    await expect(pdfPage).toContainText('Thomas Whitlock');
    await tapButton(page, 'Back');
  });

  await test.step('open the first revision', async () => {
    await tapButton(page, /^Revision 1 sent/);
    await expect(pdfPage).toContainText('£13,848.00');
    await expect(pdfPage).not.toContainText('Gift vouchers');
  });
});
