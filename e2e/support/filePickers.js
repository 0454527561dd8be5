import path from 'node:path';
import { tapButton } from './controls';

const LOGO_PATH = path.join(__dirname, '../../src/assets/icon.png');

/** Taps the button that opens a file picker, and picks `file`: a path or a `{ name, mimeType, buffer }`. */
async function chooseFile(page, buttonName, file) {
  const chooserEvent = page.waitForEvent('filechooser');
  await tapButton(page, buttonName);
  await (await chooserEvent).setFiles(file);
}

export function chooseLogo({ page, t }) {
  return chooseFile(page, t('profiles.logo.add'), LOGO_PATH);
}

export function chooseBackupFile({ page, t }, file) {
  return chooseFile(page, t('backup.restore.choose'), file);
}
