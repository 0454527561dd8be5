import { writeArchive } from './archiveWriter';
import { replaceRows } from './rowReplacement';
import { archiveUnreadableDatabase, countDeviceRecords } from './deviceData';
import { writeMissingLogos } from './logoRestoration';
import { splitProgress } from './progress';
import { deleteOldRetainedBackups, retainBackup } from './retainedBackups';

async function replaceData(connection, { backup, services, reportProgress }) {
  await writeMissingLogos(backup.logos, services.logoStorage);
  await replaceRows(connection, backup, reportProgress);
}

async function retainAndReplaceData(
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
    await replaceData(connection, {
      backup,
      services,
      reportProgress: reportReplacement,
    });
  } catch (error) {
    await fileStorage.deleteRetainedFile(retainedFileName);
    throw error;
  }
  // The restore is committed. If this fails, the next restore deletes the files.
  await Promise.allSettled([deleteOldRetainedBackups(fileStorage)]);
}

/**
 * Replaces the device's data with a `backup` from `openBackup`. The steps before
 * the transaction only add files, so a failure or a kill leaves the old data whole.
 */
export async function restoreBackup(backup, services, reportProgress) {
  const { database } = services;
  // Checked again, since a cause such as a full disk may have passed.
  const isDatabaseReadable = Boolean(
    backup.deviceRecordCounts ?? (await countDeviceRecords(database)),
  );
  if (!isDatabaseReadable) await archiveUnreadableDatabase(services);

  // One task, so that no write falls between retaining the data and replacing it.
  const restoreData = isDatabaseReadable ? retainAndReplaceData : replaceData;
  await database.runExclusiveTask(connection =>
    restoreData(connection, { backup, services, reportProgress }),
  );
}
