import { AppError, ERROR_CODES } from '../domain/errors';

/** An intact backup can fail to load too: from cloud storage while offline, or onto a full disk. */
export function throwStorageError(error) {
  throw new AppError(ERROR_CODES.BACKUP_UNREADABLE, error.message);
}
