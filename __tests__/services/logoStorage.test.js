import { Paths } from 'expo-file-system';
import { getDataDirectory } from '../../src/services/directories';
import { createLogoStorage } from '../../src/services/logoStorage';
import {
  clearFileSystem,
  readByteValues,
  writeFile,
} from '../support/fileSystem';

const logoStorage = createLogoStorage(getDataDirectory('data'));

beforeEach(clearFileSystem);

test('copies a picked logo into the data directory', async () => {
  const sourceUri = writeFile(Paths.cache, 'picked.png', [1, 2, 3]);

  await logoStorage.importLogo(sourceUri, 'a.png');

  expect(readByteValues('file:///mock/document/data/logos/a.png')).toEqual([
    1, 2, 3,
  ]);
});

test('returns the URI of a logo', () => {
  expect(logoStorage.getLogoUri('a.png')).toBe(
    'file:///mock/document/data/logos/a.png',
  );
});

test('writes over a logo with the same name', async () => {
  await logoStorage.writeLogo('a.png', Uint8Array.of(1));

  await logoStorage.writeLogo('a.png', Uint8Array.of(2));

  expect([...(await logoStorage.readLogo('a.png'))]).toEqual([2]);
});

test('reads a logo as a data URI after the app container has moved', async () => {
  await logoStorage.writeLogo('a.png', Uint8Array.of(1, 2, 3));
  getDataDirectory('data').rename('moved');
  const movedStorage = createLogoStorage(getDataDirectory('moved'));

  const dataUri = await movedStorage.readLogoDataUri('a.png');

  expect(dataUri).toBe('data:image/png;base64,AQID');
});

test.each(['readLogo', 'readLogoDataUri'])(
  '%s returns null for a missing file',
  async methodName => {
    expect(await logoStorage[methodName]('missing.png')).toBeNull();
  },
);

test('lists no logos on a fresh install', async () => {
  expect(await logoStorage.listLogos()).toEqual([]);
});

test('deletes only the named logo', async () => {
  await logoStorage.writeLogo('a.png', Uint8Array.of(1));
  await logoStorage.writeLogo('b.png', Uint8Array.of(2));

  await logoStorage.deleteLogo('a.png');

  expect(await logoStorage.listLogos()).toEqual(['b.png']);
});

test.each(['writeLogo', 'readLogo', 'readLogoDataUri', 'deleteLogo'])(
  '%s rejects a name outside the logo directory',
  async methodName => {
    await expect(logoStorage[methodName]('../a.png')).rejects.toThrow(
      'Invalid logoName="../a.png"',
    );
  },
);
