import { AppError } from '../domain/errors';

export const MANIFEST_PATH = 'manifest.json';
export const DATABASE_PATH = 'offerleaf.db';
export const LOGO_DIRECTORY = 'logos/';

const MAX_MEGABYTES = 200;
const MAX_SIZE = MAX_MEGABYTES * 1000 * 1000;

const PNG_SIGNATURE = 0x89504e47;
const PNG_HEADER_SIZE = 24;
/** In pixels. A small PNG file can declare an image too large to decode. */
const MAX_LOGO_DIMENSION = 4096;

/** Throws an AppError with `errorCode` if a backup cannot hold `size` bytes. */
export function assertWithinSizeLimit(size, errorCode) {
  if (size > MAX_SIZE) {
    throw new AppError(errorCode, `size=${size} exceeds ${MAX_SIZE} bytes`, {
      maxMegabytes: MAX_MEGABYTES,
    });
  }
}

export function isLogoImage(bytes) {
  if (bytes.length < PNG_HEADER_SIZE) return false;
  const header = new DataView(bytes.buffer, bytes.byteOffset, PNG_HEADER_SIZE);
  const width = header.getUint32(16);
  const height = header.getUint32(20);
  return (
    header.getUint32(0) === PNG_SIGNATURE &&
    Math.max(width, height) <= MAX_LOGO_DIMENSION
  );
}
