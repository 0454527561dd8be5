/** Picks `file`, a path or a `{ name, mimeType, buffer }`, on the Restore screen. */
export async function chooseBackupFile({ page, t }, file) {
  const chooserEvent = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('backup.restore.choose') }).tap();
  await (await chooserEvent).setFiles(file);
}
