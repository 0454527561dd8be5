import { AppError, ERROR_CODES } from '../../domain/errors';
import { hasReachedFreeLimit } from '../../domain/limits';
import { profileTable, proposalTable } from '../tables';
import { getSettings } from './settingsRepository';

const LIMITED_TABLES = { proposal: proposalTable, profile: profileTable };

/** Runs in the transaction that creates the record, so concurrent requests cannot both pass. */
export async function assertWithinFreeLimit(transaction, recordType) {
  const { cachedIsPremium } = await getSettings(transaction);
  if (cachedIsPremium) return;

  const recordCount =
    await LIMITED_TABLES[recordType].countRecords(transaction);
  if (hasReachedFreeLimit(recordType, recordCount)) {
    throw new AppError(
      ERROR_CODES.FREE_LIMIT_REACHED,
      `Free limit reached: recordType=${recordType}, recordCount=${recordCount}`,
    );
  }
}
