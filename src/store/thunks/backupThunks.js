import { createProgressReporter } from '../../backup/progress';
import { countRecords } from '../../backup/recordCounts';
import { listRetainedBackups } from '../../backup/retainedBackups';
import { getSettings } from '../../database/repositories/settingsRepository';
import { createThunk, createTransactionThunk } from '../createThunk';
import { loadAppData } from '../slices/startupSlice';

// `import()` keeps the zip and CSV libraries from loading at launch.
// `onProgress` is optional, and receives a fraction from 0 to 1.

/** Returns `{ recordCounts, hasChangesSinceBackup }`. */
export const loadDataOverview = createTransactionThunk(
  'backup/loadDataOverview',
  async transaction => {
    // Writes set this column without updating the settings slice.
    const { firstChangeSinceBackupAt } = await getSettings(transaction);
    return {
      recordCounts: await countRecords(transaction),
      hasChangesSinceBackup: firstChangeSinceBackupAt !== null,
    };
  },
);

export const loadRetainedBackups = createThunk(
  'backup/loadRetained',
  (_argument, { extra: services }) => listRetainedBackups(services.fileStorage),
);

/** Takes `{ onProgress }` and returns `{ uri, createdAt }`. The date is not recorded until the user has saved the file. */
export const createBackupFile = createThunk(
  'backup/create',
  async ({ onProgress } = {}, { extra: services }) => {
    const { createBackup } = await import('../../backup/createBackup');
    return createBackup(services, createProgressReporter(onProgress));
  },
);

/** Takes `{ uri, onProgress }` and returns the validated backup, which the caller must `close`. */
export const openBackupFile = createThunk(
  'backup/open',
  async ({ uri, onProgress }, { extra: services }) => {
    const { openBackup } = await import('../../backup/openBackup');
    return openBackup(uri, services, createProgressReporter(onProgress));
  },
);

/** Takes `{ backup, onProgress }`, with a `backup` from `openBackupFile`. */
export const restoreOpenedBackup = createThunk(
  'backup/restore',
  async ({ backup, onProgress }, { dispatch, extra: services }) => {
    const { restoreBackup } = await import('../../backup/restoreBackup');
    try {
      await restoreBackup(backup, services, createProgressReporter(onProgress));
    } finally {
      // A failed restore may already have archived an unreadable database.
      await dispatch(loadAppData());
    }
  },
);

/** Takes `{ tableName, language, onProgress }` and returns the file's URI. `tableName` is 'proposals' or 'lineItems'. */
export const exportCsvFile = createThunk(
  'backup/exportCsv',
  async ({ onProgress, ...request }, { extra: services }) => {
    const { exportCsv } = await import('../../backup/csv/exportCsv');
    return exportCsv(request, services, createProgressReporter(onProgress));
  },
);
