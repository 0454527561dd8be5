import path from 'node:path';
import { chooseBackupFile } from '../support/filePickers';
import { expect, test } from '../support/fixtures';

const BACKUP_PATH = path.join(
  __dirname,
  '../../__tests__/backup/fixtures/format-version-1.zip',
);
const TRUNCATED_FILE = {
  name: 'backup.zip',
  mimeType: 'application/zip',
  buffer: Buffer.from('PK'),
};

/** Holds the next export until `services.resumeExport()` is called. Runs in the page. */
function pauseNextExport(services) {
  const { fileStorage } = services;
  const { createExportFile } = fileStorage;
  const resumeSignal = new Promise(resolve => {
    services.resumeExport = resolve;
  });
  fileStorage.createExportFile = fileName =>
    resumeSignal.then(() => createExportFile(fileName));
}

function createActions({ page, captureScreen, t }) {
  return {
    tapButtonByKey: key =>
      page.getByRole('button', { name: new RegExp(`^${t(key)}(,|$)`) }).tap(),
    async captureState(screenName, visibleKey) {
      await expect(page.getByText(t(visibleKey))).toBeVisible();
      await captureScreen(screenName);
    },
  };
}

test('backup and CSV export', async ({
  page,
  openApp,
  captureScreen,
  evaluateServices,
  t,
}) => {
  const { tapButtonByKey, captureState } = createActions({
    page,
    captureScreen,
    t,
  });
  await openApp({
    isDemo: true,
    configureServices: services => {
      services.getCurrentDate = () => new Date('2027-02-09T09:41:00Z');
    },
  });
  await captureState('backup-reminder', 'backup.reminder');

  await tapButtonByKey('history.settings');
  await tapButtonByKey('settings.data.exportCsv');
  await captureState('backup-csv', 'backup.csv.note');

  await tapButtonByKey('common.back');
  await tapButtonByKey('settings.data.backUp');
  await captureState('backup', 'backup.create.status.changed');

  await evaluateServices(pauseNextExport);
  await tapButtonByKey('backup.create.action');
  await captureState('backup-progress', 'backup.create.progress');

  await evaluateServices(services => services.resumeExport());
  await captureState('backup-confirmation', 'backup.create.confirmation.title');
});

test('restore', async ({ page, openApp, captureScreen, t }) => {
  const { tapButtonByKey, captureState } = createActions({
    page,
    captureScreen,
    t,
  });
  await openApp();
  await tapButtonByKey('history.settings');
  await tapButtonByKey('settings.data.exportCsv');
  await captureState('backup-csv-empty', 'backup.csv.empty.title');

  await tapButtonByKey('common.back');
  await tapButtonByKey('startup.restore');
  await captureState('restore', 'backup.restore.intro.title');

  await chooseBackupFile({ page, t }, TRUNCATED_FILE);
  await captureState('restore-refused', 'errors.BACKUP_TRUNCATED');

  await chooseBackupFile({ page, t }, BACKUP_PATH);
  await tapButtonByKey('backup.restore.action');
  await captureState('restore-done', 'backup.restore.done');

  await expect(page.getByText(t('backup.restore.done'))).not.toBeInViewport();
  await tapButtonByKey('history.settings');
  await tapButtonByKey('startup.restore');
  await captureState('restore-undo', 'backup.restore.undo.row');

  await tapButtonByKey('backup.restore.undo.row');
  await captureState('restore-review', 'backup.restore.warning');

  await tapButtonByKey('backup.restore.action');
  await captureState(
    'restore-confirmation',
    'backup.restore.confirmation.title',
  );
});
