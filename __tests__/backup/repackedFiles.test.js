import { strToU8, unzipSync, zipSync } from 'fflate';
import {
  addPickedFile,
  dumpDeviceData,
  restoreFile,
  VERSION_1_BACKUP,
} from '../support/backupFixtures';
import { createTestStore } from '../support/storeFixtures';

const FILES = unzipSync(VERSION_1_BACKUP);
const METADATA = strToU8('Mac OS X');

async function dumpRestoredData(bytes, fileName) {
  const testStore = await createTestStore();
  await restoreFile(
    testStore,
    addPickedFile(testStore.services, bytes, fileName),
  );
  return dumpDeviceData(testStore.services);
}

function toWindowsPaths(files) {
  return Object.fromEntries(
    Object.entries(files).map(([path, bytes]) => [
      `backup\\${path.replace('/', '\\')}`,
      bytes,
    ]),
  );
}

test('restores a renamed backup', async () => {
  const restoredData = await dumpRestoredData(VERSION_1_BACKUP, 'Copy (2).bin');

  expect(restoredData.tables.proposal).toHaveLength(4);
});

test.each([
  ['with compression', FILES],
  ['in an enclosing directory', { Sicherungen: { 'März 2027': FILES } }],
  [
    'by macOS',
    {
      backup: { ...FILES, '.DS_Store': METADATA, 'logos/._a.png': METADATA },
      __MACOSX: { backup: { '._manifest.json': METADATA } },
    },
  ],
  ['with backslashes in its paths', toWindowsPaths(FILES)],
])(
  'restores a backup that was zipped again %s',
  async (_description, files) => {
    const restoredData = await dumpRestoredData(zipSync(files));

    expect(restoredData).toEqual(await dumpRestoredData(VERSION_1_BACKUP));
  },
);
