import { File, Paths } from 'expo-file-system';

// jest-expo backs expo-file-system with an in-memory file system.

export function clearFileSystem() {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) {
    entry.delete();
  }
}

/** Returns the URI of a new file that holds `byteValues`. */
export function writeFile(directory, relativePath, byteValues) {
  const file = new File(directory, relativePath);
  file.create({ intermediates: true });
  file.write(Uint8Array.from(byteValues));
  return file.uri;
}

export function readByteValues(uri) {
  return [...new File(uri).bytesSync()];
}
