import { Directory, File, FileMode } from 'expo-file-system';
import {
  allocateExportFile,
  deleteIfExists,
  ensureDirectory,
  getExportsDirectory,
  listFiles,
} from './directories';

async function createExportFile(fileName) {
  const file = allocateExportFile(fileName);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  return {
    uri: file.uri,
    write: async bytes => handle.writeBytes(bytes),
    close: async () => handle.close(),
  };
}

async function openSeekableHandle(file) {
  if (!file.uri.startsWith('content:')) return file.open(FileMode.ReadOnly);

  // An Android document provider may serve a pipe, which cannot seek.
  const localCopy = allocateExportFile('import');
  await file.copy(localCopy);
  // `copy` reads a pipe's size as 0 and succeeds without copying. Only `bytes` reads to the end.
  if (localCopy.size === 0) await localCopy.write(await file.bytes());
  return localCopy.open(FileMode.ReadOnly);
}

async function openFile(uri) {
  const file = new File(uri);
  // Opened on first read, so that a file refused for its size is never copied.
  let handle = null;
  return {
    size: file.size,
    async read(offset, length) {
      handle ??= await openSeekableHandle(file);
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: async () => handle?.close(),
  };
}

export function createFileStorage(dataDirectory) {
  const retainedDirectory = new Directory(dataDirectory, 'retained');

  return {
    createExportFile,
    async deleteExports() {
      deleteIfExists(getExportsDirectory());
    },
    openFile,
    async retainFile(uri, fileName) {
      const retainedFile = new File(
        ensureDirectory(retainedDirectory),
        fileName,
      );
      await new File(uri).move(retainedFile, { overwrite: true });
      return retainedFile.uri;
    },
    async listRetainedFiles() {
      return listFiles(retainedDirectory).map(file => ({
        fileName: file.name,
        uri: file.uri,
      }));
    },
    async deleteRetainedFile(fileName) {
      deleteIfExists(new File(retainedDirectory, fileName));
    },
  };
}
