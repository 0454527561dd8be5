import { strFromU8 } from 'fflate';
import { AppError, ERROR_CODES } from '../../domain/errors';

// Neither of fflate's readers checks or exposes a CRC-32. `unzipSync` also needs
// the whole file in memory, and the streaming `Unzip` ends an entry at the first
// bytes in it that look like a zip signature.
// Byte offsets are those of PKWARE's APPNOTE.TXT, sections 4.3.7 to 4.3.16.
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_SIZE = 22;
const MAX_COMMENT_SIZE = 0xffff;
const DIRECTORY_HEADER_SIZE = 46;
const LOCAL_HEADER_SIZE = 30;
const ENCRYPTION_FLAG = 1;
const ZIP64_MARKER = 0xffffffff;

/** Reads a range of `file` and returns getters for its little-endian fields. */
async function readFields(file, fileOffset, length) {
  const bytes = await file.read(fileOffset, length);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return {
    getUint16: offset => view.getUint16(offset, true),
    getUint32: offset => view.getUint32(offset, true),
    getText: (offset, size) => strFromU8(bytes.subarray(offset, offset + size)),
  };
}

function assertWithinFile(file, offset, length) {
  if (offset + length > file.size) {
    throw new RangeError(
      `offset=${offset} plus length=${length} exceeds file size=${file.size}`,
    );
  }
}

function assertNotZip64(fieldValue) {
  if (fieldValue === ZIP64_MARKER) {
    throw new AppError(
      ERROR_CODES.BACKUP_UNSUPPORTED_ZIP,
      'Cannot read a ZIP64 directory',
    );
  }
}

async function readEndRecord(file) {
  const tailSize = Math.min(file.size, END_RECORD_SIZE + MAX_COMMENT_SIZE);
  const tail = await readFields(file, file.size - tailSize, tailSize);
  for (let offset = tailSize - END_RECORD_SIZE; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset) === END_RECORD_SIGNATURE) {
      return {
        entryCount: tail.getUint16(offset + 10),
        directorySize: tail.getUint32(offset + 12),
        directoryOffset: tail.getUint32(offset + 16),
      };
    }
  }

  const isZip = strFromU8(await file.read(0, 2)) === 'PK';
  throw new AppError(
    isZip ? ERROR_CODES.BACKUP_TRUNCATED : ERROR_CODES.BACKUP_NOT_ZIP,
    `No end of central directory record in a file of size=${file.size}`,
  );
}

/** Returns the entries that the central directory declares, without reading their data. */
export async function listZipEntries(file) {
  const { entryCount, directorySize, directoryOffset } =
    await readEndRecord(file);
  assertNotZip64(directoryOffset);
  assertWithinFile(file, directoryOffset, directorySize);
  const directory = await readFields(file, directoryOffset, directorySize);

  const entries = [];
  let offset = 0;
  while (entries.length < entryCount) {
    const pathSize = directory.getUint16(offset + 28);
    const extraFieldSize = directory.getUint16(offset + 30);
    const commentSize = directory.getUint16(offset + 32);
    entries.push({
      isEncrypted: Boolean(directory.getUint16(offset + 8) & ENCRYPTION_FLAG),
      compressionMethod: directory.getUint16(offset + 10),
      crc: directory.getUint32(offset + 16),
      compressedSize: directory.getUint32(offset + 20),
      size: directory.getUint32(offset + 24),
      headerOffset: directory.getUint32(offset + 42),
      // Some Windows tools separate directories with backslashes.
      path: directory
        .getText(offset + DIRECTORY_HEADER_SIZE, pathSize)
        .replaceAll('\\', '/'),
    });
    offset += DIRECTORY_HEADER_SIZE + pathSize + extraFieldSize + commentSize;
  }
  for (const { compressedSize } of entries) assertNotZip64(compressedSize);
  return entries;
}

/** Returns the offset in `file` of the entry's compressed bytes. */
export async function findDataOffset(file, { headerOffset, compressedSize }) {
  const header = await readFields(file, headerOffset, LOCAL_HEADER_SIZE);
  const pathSize = header.getUint16(26);
  const extraFieldSize = header.getUint16(28);
  const dataOffset =
    headerOffset + LOCAL_HEADER_SIZE + pathSize + extraFieldSize;
  assertWithinFile(file, dataOffset, compressedSize);
  return dataOffset;
}
