import { strToU8, unzipSync, zipSync } from 'fflate';
import {
  dumpDeviceData,
  editBackupDatabase,
  replaceBackupFiles,
  restoreBytes,
  restoreFile,
  VERSION_1_BACKUP,
} from '../support/backupFixtures';
import { createTestStore } from '../support/storeFixtures';

const { 'manifest.json': MANIFEST, 'offerleaf.db': DATABASE } =
  unzipSync(VERSION_1_BACKUP);
const TEXT = strToU8('Dear Maya, here is the proposal.');

// Offsets within a central directory header.
const FIELD_OFFSETS = {
  flags: 8,
  compressionMethod: 10,
  compressedSize: 20,
  size: 24,
};

/** Returns a compressed backup whose directory declares `value` for a field of the database. */
function overwriteDirectoryField(fieldName, value) {
  const bytes = Buffer.from(
    zipSync({ 'manifest.json': MANIFEST, 'offerleaf.db': DATABASE }),
  );
  const headerOffset = bytes.lastIndexOf('PK\x01\x02');
  bytes.writeUInt32LE(value, headerOffset + FIELD_OFFSETS[fieldName]);
  return bytes;
}

function markAsZip64() {
  const bytes = Buffer.from(VERSION_1_BACKUP);
  const directoryOffsetIndex = bytes.lastIndexOf('PK\x05\x06') + 16;
  bytes.writeUInt32LE(0xffffffff, directoryOffsetIndex);
  return bytes;
}

function replaceManifest(changes) {
  const manifest = { ...JSON.parse(Buffer.from(MANIFEST)), ...changes };
  return replaceBackupFiles({
    'manifest.json': strToU8(JSON.stringify(manifest)),
  });
}

/** Changes one letter, which leaves a valid database that only the checksum exposes. */
function alterStoredText() {
  const bytes = Buffer.from(VERSION_1_BACKUP);
  bytes.write('B', bytes.indexOf('A faster storefront'));
  return bytes;
}

test.each([
  ['an empty file', 'BACKUP_EMPTY', () => new Uint8Array()],
  ['a ZIP64 archive', 'BACKUP_UNSUPPORTED_ZIP', markAsZip64],
  [
    'a ZIP64 entry',
    'BACKUP_UNSUPPORTED_ZIP',
    () => overwriteDirectoryField('compressedSize', 0xffffffff),
  ],
  ['a text file', 'BACKUP_NOT_ZIP', () => TEXT],
  ['the unzipped database', 'BACKUP_NOT_ZIP', () => DATABASE],
  [
    'the first part of a backup',
    'BACKUP_TRUNCATED',
    () => VERSION_1_BACKUP.slice(0, 80000),
  ],
  [
    'a backup without its last byte',
    'BACKUP_TRUNCATED',
    () => VERSION_1_BACKUP.slice(0, -1),
  ],
  [
    'a backup without its database',
    'BACKUP_TRUNCATED',
    () => zipSync({ 'manifest.json': MANIFEST }),
  ],
  [
    'a zip of only the database',
    'BACKUP_FOREIGN',
    () => zipSync({ 'offerleaf.db': DATABASE }),
  ],
  [
    'a zip of a letter',
    'BACKUP_FOREIGN',
    () => zipSync({ 'letter.txt': TEXT }),
  ],
  [
    'a zip with another app’s manifest',
    'BACKUP_FOREIGN',
    () => zipSync({ 'manifest.json': strToU8('{"name":"Notes"}') }),
  ],
  [
    'another app’s zip whose manifest is not JSON',
    'BACKUP_FOREIGN',
    () => zipSync({ 'manifest.json': strToU8('// Notes\n{}') }),
  ],
  [
    'a manifest of another format',
    'BACKUP_FOREIGN',
    () => replaceManifest({ format: 'notes' }),
  ],
  [
    'a zip of a backup',
    'BACKUP_NESTED',
    () => zipSync({ 'backup.zip': VERSION_1_BACKUP }),
  ],
  [
    'a zip of two unzipped backups',
    'BACKUP_NESTED',
    () =>
      zipSync({
        may: unzipSync(VERSION_1_BACKUP),
        june: unzipSync(VERSION_1_BACKUP),
      }),
  ],
  [
    'an encrypted zip',
    'BACKUP_UNSUPPORTED_ZIP',
    () => overwriteDirectoryField('flags', 1),
  ],
  [
    'an LZMA zip',
    'BACKUP_UNSUPPORTED_ZIP',
    () => overwriteDirectoryField('compressionMethod', 14),
  ],
  [
    'an entry named ../x',
    'BACKUP_UNSAFE_PATH',
    () => replaceBackupFiles({ '../x': TEXT }),
  ],
  [
    'an entry named logos\\..\\x',
    'BACKUP_UNSAFE_PATH',
    () => replaceBackupFiles({ 'logos\\..\\x': TEXT }),
  ],
  [
    'an entry named /x',
    'BACKUP_UNSAFE_PATH',
    () => replaceBackupFiles({ '/x': TEXT }),
  ],
  ['over 200 MB packed', 'BACKUP_TOO_LARGE', () => new Uint8Array(200_000_001)],
  [
    'over 200 MB unpacked',
    'BACKUP_TOO_LARGE',
    () => overwriteDirectoryField('size', 200_000_001),
  ],
  [
    'an entry larger than it declares',
    'BACKUP_CORRUPT',
    () => overwriteDirectoryField('size', 1000),
  ],
  ['one altered byte', 'BACKUP_CORRUPT', alterStoredText],
  [
    'a database that is not SQLite',
    'BACKUP_CORRUPT',
    () => replaceBackupFiles({ 'offerleaf.db': TEXT }),
  ],
  [
    'an empty database',
    'BACKUP_CORRUPT',
    () => replaceBackupFiles({ 'offerleaf.db': new Uint8Array() }),
  ],
  [
    'a database with a zeroed page',
    'BACKUP_CORRUPT',
    () =>
      replaceBackupFiles({
        'offerleaf.db': DATABASE.slice().fill(0, 16384, 20480),
      }),
  ],
  [
    'a manifest without a valid date',
    'BACKUP_INVALID_DATA',
    () => replaceManifest({ createdAt: 'today' }),
  ],
  [
    'a logo that is not a PNG',
    'BACKUP_INVALID_DATA',
    () => replaceBackupFiles({ 'logos/a.png': TEXT }),
  ],
  [
    'a newer format',
    'BACKUP_TOO_NEW',
    () => replaceManifest({ formatVersion: 99 }),
  ],
  [
    'a newer format with another layout',
    'BACKUP_TOO_NEW',
    () =>
      zipSync({
        'manifest.json': strToU8(
          '{"format":"offerleaf-backup","formatVersion":2}',
        ),
        'data.sqlite': DATABASE,
      }),
  ],
  [
    'a newer schema',
    'BACKUP_TOO_NEW',
    () => editBackupDatabase('PRAGMA user_version = 99'),
  ],
])(
  'refuses %s with %s and changes nothing',
  async (_description, code, createBytes) => {
    const testStore = await createTestStore();
    await testStore.addProposal();
    const expectedData = await dumpDeviceData(testStore.services);

    const result = restoreBytes(testStore, await createBytes());

    await expect(result).rejects.toMatchObject({ code });
    expect(await dumpDeviceData(testStore.services)).toEqual(expectedData);
  },
);

test('refuses an oversized file without reading it', async () => {
  const testStore = await createTestStore();
  const file = { size: 5_000_000_000, read: jest.fn(), close: jest.fn() };
  jest
    .spyOn(testStore.services.fileStorage, 'openFile')
    .mockResolvedValue(file);

  await Promise.allSettled([restoreFile(testStore, 'file:///film.mov')]);

  expect(file.read).not.toHaveBeenCalled();
});

test('does not call a backup damaged when reading it fails', async () => {
  const testStore = await createTestStore();
  jest.spyOn(testStore.services.fileStorage, 'openFile').mockResolvedValue({
    size: 1000,
    read: () => Promise.reject(new Error('No space left on device')),
    close: jest.fn(),
  });

  const result = restoreFile(testStore, 'content://drive/backup');

  await expect(result).rejects.toMatchObject({ code: 'BACKUP_UNREADABLE' });
});
