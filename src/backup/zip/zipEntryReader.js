import CRC32 from 'crc-32';
import { Inflate } from 'fflate';
import { AppError, ERROR_CODES } from '../../domain/errors';
import { findDataOffset } from './zipDirectory';

const COMPRESSION_METHODS = { STORE: 0, DEFLATE: 8 };

// DEFLATE expands a chunk up to 1,032 times before its size can be checked.
const CHUNK_SIZE = 16 * 1024;

function assertSupported({ path, isEncrypted, compressionMethod }) {
  const isKnownMethod =
    Object.values(COMPRESSION_METHODS).includes(compressionMethod);
  if (isEncrypted || !isKnownMethod) {
    throw new AppError(
      ERROR_CODES.BACKUP_UNSUPPORTED_ZIP,
      `Cannot read path=${path}: isEncrypted=${isEncrypted}, compressionMethod=${compressionMethod}`,
    );
  }
}

function createDecoder({ compressionMethod }, onChunk) {
  return compressionMethod === COMPRESSION_METHODS.DEFLATE
    ? new Inflate(onChunk)
    : { push: onChunk };
}

/**
 * Passes the bytes of an entry of `listZipEntries` to `writeChunk(chunk, offset)`.
 * Rejects unless they match the entry's declared size and CRC-32.
 */
export async function streamZipEntry(file, entry, writeChunk, reportProgress) {
  assertSupported(entry);
  const { path, size, compressedSize, crc } = entry;
  const dataOffset = await findDataOffset(file, entry);

  const pendingChunks = [];
  const decoder = createDecoder(entry, chunk => pendingChunks.push(chunk));
  let actualSize = 0;
  let actualCrc = 0;
  for (let start = 0; start < compressedSize; start += CHUNK_SIZE) {
    const end = Math.min(start + CHUNK_SIZE, compressedSize);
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
