import { File, Paths } from 'expo-file-system';
import { getDataDirectory } from '../../src/services/directories';
import { createFileStorage } from '../../src/services/fileStorage';
import {
  clearFileSystem,
  readByteValues,
  writeFile,
} from '../support/fileSystem';

const fileStorage = createFileStorage(getDataDirectory('data'));

async function exportFile(fileName, chunks = [[1]]) {
  const file = await fileStorage.createExportFile(fileName);
  for (const chunk of chunks) await file.write(Uint8Array.from(chunk));
  await file.close();
  return file.uri;
}

beforeEach(clearFileSystem);

test('writes the chunks of an export in order', async () => {
  const uri = await exportFile('backup.zip', [[1, 2], [3]]);

  expect(readByteValues(uri)).toEqual([1, 2, 3]);
});

test('does not overwrite an earlier export with the same name', async () => {
  const firstUri = await exportFile('backup.zip', [[1]]);

  await exportFile('backup.zip', [[2]]);

  expect(readByteValues(firstUri)).toEqual([1]);
});

test('deletes the exports', async () => {
  const uri = await exportFile('backup.zip');

  await fileStorage.deleteExports();

  expect(new File(uri).exists).toBe(false);
});

test('has no exports to delete on a fresh install', async () => {
  await expect(fileStorage.deleteExports()).resolves.toBeUndefined();
});

test.each(['file:///mock/cache', 'content://provider/document'])(
  'reads a byte range of a file in %s',
  async directoryUri => {
    const uri = writeFile(directoryUri, 'range.zip', [1, 2, 3, 4]);
    const file = await fileStorage.openFile(uri);

    const bytes = await file.read(1, 2);

    expect([...bytes]).toEqual([2, 3]);
  },
);

test('reads a provider document that is served as a pipe', async () => {
  const uri = writeFile('content://provider/document', 'pipe.zip', [1, 2, 3]);
  jest
    .spyOn(File.prototype, 'copy')
    .mockImplementationOnce(async destination => destination.create());
  const file = await fileStorage.openFile(uri);

  const bytes = await file.read(0, 3);

  expect([...bytes]).toEqual([1, 2, 3]);
});

test('reports the size of a provider document without copying it', async () => {
  const uri = writeFile('content://provider/document', 'size.zip', [1, 2, 3]);

  const { size } = await fileStorage.openFile(uri);

  expect(size).toBe(3);
  expect(Paths.cache.list()).toEqual([]);
});

test('keeps a retained file when the exports are deleted', async () => {
  await fileStorage.retainFile(await exportFile('backup.zip'), 'undo.zip');

  await fileStorage.deleteExports();

  expect(await fileStorage.listRetainedFiles()).toEqual([
    {
      fileName: 'undo.zip',
      uri: 'file:///mock/document/data/retained/undo.zip',
    },
  ]);
});

test('deletes a retained file', async () => {
  await fileStorage.retainFile(await exportFile('backup.zip'), 'undo.zip');

  await fileStorage.deleteRetainedFile('undo.zip');

  expect(await fileStorage.listRetainedFiles()).toEqual([]);
});
