import { writeArchive } from './archiveWriter';
import { archiveUnreadableDatabase, countDeviceRecords } from './deviceData';
import { writeMissingLogos } from './logoRestoration';
import { splitProgress } from './progress';
import { deleteOldRetainedBackups, retainBackup } from './retainedBackups';
import { replaceRows } from './rowReplacement';

async function retainAndReplaceRows(
  connection,
  { backup, services, reportProgress },
) {
  const { fileStorage } = services;
  const [reportRetention, reportReplacement] = splitProgress(
    reportProgress,
    [2, 1],
  );
  const retainedFileName = await retainBackup(
    await writeArchive(connection, services, reportRetention),
    fileStorage,
  );
  try {
    await replaceRows(connection, backup, reportReplacement);
  } catch (error) {
    await fileStorage.deleteRetainedFile(retainedFileName);
    throw error;
  }
  // The restore is committed. If this fails, the next restore deletes the files.
  await Promise.allSettled([deleteOldRetainedBackups(fileStorage)]);
}

/**
 * Replaces the device's data with a `backup` from `openBackup`. The steps before
 * the transaction delete nothing, so a failure or a kill leaves the old data whole.
 */
export async function restoreBackup(backup, services, reportProgress) {
  const { database, logoStorage } = services;
  await writeMissingLogos(backup.logos, logoStorage);

  // Checked again, since a cause such as a full disk may have passed.
  const isDatabaseReadable = Boolean(
    backup.deviceRecordCounts ?? (await countDeviceRecords(database)),
  );
  if (isDatabaseReadable) {
    // One task, so that no write falls between retaining the data and replacing it.
    await database.runExclusiveTask(connection =>
      retainAndReplaceRows(connection, { backup, services, reportProgress }),
    );
  } else {
    await archiveUnreadableDatabase(services);
    await database.runExclusiveTask(connection =>
      replaceRows(connection, backup, reportProgress),
    );
  }
}
