import CRC32 from 'crc-32';
import { Inflate } from 'fflate';
import { AppError, ERROR_CODES } from '../../domain/errors';
import { findDataOffset } from './zipDirectory';

const STORE = {
  chunkSize: 256 * 1024,
  createDecoder: onChunk => ({ push: onChunk }),
};
const DEFLATE = {
  // A chunk expands up to 1,032 times before its size can be checked.
  chunkSize: 16 * 1024,
  createDecoder: onChunk => new Inflate(onChunk),
};
const CODECS_BY_COMPRESSION_METHOD = { 0: STORE, 8: DEFLATE };

function getCodec({ path, isEncrypted, compressionMethod }) {
  const codec = CODECS_BY_COMPRESSION_METHOD[compressionMethod];
  if (isEncrypted || !codec) {
    throw new AppError(
      ERROR_CODES.BACKUP_UNSUPPORTED_ZIP,
      `Cannot read path=${path}: isEncrypted=${isEncrypted}, compressionMethod=${compressionMethod}`,
    );
  }
  return codec;
}

/**
 * Passes the bytes of an entry of `listZipEntries` to `writeChunk(chunk, offset)`.
 * Rejects unless they match the entry's declared size and CRC-32.
 */
export async function streamZipEntry(file, entry, writeChunk, reportProgress) {
  const { chunkSize, createDecoder } = getCodec(entry);
  const { path, size, compressedSize, crc } = entry;
  const dataOffset = await findDataOffset(file, entry);

  const pendingChunks = [];
  const decoder = createDecoder(chunk => pendingChunks.push(chunk));
  let actualSize = 0;
  let actualCrc = 0;
  for (let start = 0; start < compressedSize; start += chunkSize) {
    const end = Math.min(start + chunkSize, compressedSize);
    const compressedChunk = await file.read(dataOffset + start, end - start);
    decoder.push(compressedChunk, end === compressedSize);
    for (const chunk of pendingChunks.splice(0)) {
      if (actualSize + chunk.length > size)
        throw new RangeError(`path=${path} exceeds its declared size=${size}`);
      await writeChunk(chunk, actualSize);
      actualSize += chunk.length;
      actualCrc = CRC32.buf(chunk, actualCrc);
    }
    await reportProgress?.(end / compressedSize);
  }

  // `CRC32.buf` returns a signed integer.
  if (actualSize !== size || actualCrc >>> 0 !== crc) {
    throw new Error(`path=${path} does not match size=${size} and crc=${crc}`);
  }
}

export async function readZipEntry(file, entry) {
  const bytes = new Uint8Array(entry.size);
  await streamZipEntry(file, entry, (chunk, offset) =>
    bytes.set(chunk, offset),
  );
  return bytes;
}
