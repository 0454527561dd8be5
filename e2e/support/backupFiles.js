import { chooseFile } from './proposalScreens';

export function chooseBackupFile({ page, t }, file) {
  return chooseFile(page, t('backup.restore.choose'), file);
}
