import { AppError, ERROR_CODES } from '../domain/errors';
import { writeArchive } from './archiveWriter';
import { splitProgress } from './progress';
import { validateDatabase } from './validation/databaseValidation';

/** Returns the `{ uri, createdAt }` of a new backup file. Data that a restore would refuse is refused here. */
export function createBackup(services, reportProgress) {
  const [reportValidation, reportWriting] = splitProgress(
    reportProgress,
    [1, 1],
  );
  return services.database.runExclusiveTask(async connection => {
    try {
      await validateDatabase(connection, reportValidation);
    } catch (error) {
      throw new AppError(ERROR_CODES.DATABASE_CORRUPT, error.message);
    }
    return writeArchive(connection, services, reportWriting);
  });
}
