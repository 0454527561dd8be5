import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/** Returns the permanent directory of the database, the logos and the retained files. */
export function getDataDirectory(storageName) {
  return new Directory(Paths.document, storageName);
}

export function getExportsDirectory() {
  return new Directory(Paths.cache, 'exports');
}

export function ensureDirectory(directory) {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

/**
 * Returns a `File`, not yet written, in a new cache directory. The URI is
 * unique because a viewer or a share target may still be reading an earlier
 * file with the same `fileName`.
 */
export function allocateExportFile(fileName) {
  const directory = new Directory(getExportsDirectory(), randomUUID());
  return new File(ensureDirectory(directory), fileName);
}

export function listFiles(directory) {
  return directory.exists ? directory.list() : [];
}

export function deleteIfExists(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}
