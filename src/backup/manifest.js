import { strFromU8, strToU8 } from 'fflate';
import { AppError, ERROR_CODES } from '../domain/errors';
import { isTimestamp } from './validation/valueRules';

const FORMAT_NAME = 'offerleaf-backup';
/** Versions the archive's layout. The database carries its own `user_version`. */
const FORMAT_VERSION = 1;

export function encodeManifest({ createdAt, appVersion }) {
  const manifest = {
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    appVersion,
    createdAt,
  };
  return strToU8(JSON.stringify(manifest, null, 2));
}

/** The bytes have passed their CRC-32, so anything but a JSON object is another app's file. */
function parseManifest(bytes) {
  try {
    return JSON.parse(strFromU8(bytes)) ?? {};
  } catch {
    return {};
  }
}

export function decodeManifest(bytes) {
  const { format, formatVersion, createdAt } = parseManifest(bytes);
  if (format !== FORMAT_NAME) {
    throw new AppError(ERROR_CODES.BACKUP_FOREIGN, `Unknown format=${format}`);
  }
  if (formatVersion > FORMAT_VERSION) {
    throw new AppError(
      ERROR_CODES.BACKUP_TOO_NEW,
      `formatVersion=${formatVersion} exceeds ${FORMAT_VERSION}`,
    );
  }
  if (!Number.isInteger(formatVersion) || !isTimestamp(createdAt)) {
    throw new AppError(
      ERROR_CODES.BACKUP_INVALID_DATA,
      `Invalid manifest: formatVersion=${formatVersion}, createdAt=${createdAt}`,
    );
  }
  return { createdAt };
}
