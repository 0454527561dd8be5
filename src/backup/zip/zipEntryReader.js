import { Inflate, ZipPassThrough } from 'fflate';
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

/** Returns the bytes of an entry of `listZipEntries`, verified against its declared size and CRC-32. */
export async function readZipEntry(file, entry, reportProgress) {
  assertSupported(entry);
  const { path, size, compressedSize, compressionMethod, crc } = entry;
  const dataOffset = await findDataOffset(file, entry);

  const bytes = new Uint8Array(size);
  // This stream counts the size and the CRC-32 of what passes through it.
  const output = new ZipPassThrough(path);
  // `set` throws as soon as the data exceeds the declared size.
  output.ondata = (_error, chunk) =>
    bytes.set(chunk, output.size - chunk.length);
  const input =
    compressionMethod === COMPRESSION_METHODS.DEFLATE
      ? new Inflate((chunk, isFinal) => output.push(chunk, isFinal))
      : output;

  for (let start = 0; start < compressedSize; start += CHUNK_SIZE) {
    const end = Math.min(start + CHUNK_SIZE, compressedSize);
    const chunk = await file.read(dataOffset + start, end - start);
    input.push(chunk, end === compressedSize);
    await reportProgress?.(end / compressedSize);
  }

  // fflate's CRC-32 is a signed integer.
  if (output.size !== size || output.crc >>> 0 !== crc) {
    throw new Error(`path=${path} does not match size=${size} and crc=${crc}`);
  }
  return bytes;
}
