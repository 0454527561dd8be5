// A retained backup holds the data that a restore replaced. Each has its own
// file, so undoing a restore never overwrites the file that it reads.

/** More than one, so that restoring a second wrong file does not lose the original data. */
const MAX_RETAINED_COUNT = 3;

// The sequence number orders the files even if the clock was set back.
const FILE_NAME_PATTERN = /^replaced-(\d+)-(\d+)\.zip$/;

/** Returns `{ fileName, uri, sequenceNumber, createdAt }` entries, newest first. */
export async function listRetainedBackups(fileStorage) {
  const files = await fileStorage.listRetainedFiles();
  return files
    .filter(({ fileName }) => FILE_NAME_PATTERN.test(fileName))
    .map(file => {
      const [, sequenceNumber, epochMs] = file.fileName
        .match(FILE_NAME_PATTERN)
        .map(Number);
      return {
        ...file,
        sequenceNumber,
        createdAt: new Date(epochMs).toISOString(),
      };
    })
    .sort((first, second) => second.sequenceNumber - first.sequenceNumber);
}

/** Moves a finished backup file into permanent storage, and returns its file name. */
export async function retainBackup({ uri, createdAt }, fileStorage) {
  const [newest] = await listRetainedBackups(fileStorage);
  const sequenceNumber = (newest?.sequenceNumber ?? 0) + 1;
  const fileName = `replaced-${sequenceNumber}-${Date.parse(createdAt)}.zip`;
  await fileStorage.retainFile(uri, fileName);
  return fileName;
}

export async function deleteOldRetainedBackups(fileStorage) {
  const retainedBackups = await listRetainedBackups(fileStorage);
  for (const { fileName } of retainedBackups.slice(MAX_RETAINED_COUNT)) {
    await fileStorage.deleteRetainedFile(fileName);
  }
}
