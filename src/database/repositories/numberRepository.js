import { formatProposalNumber } from '../../domain/numbering';
import { issuedNumberTable } from '../tables';
import { getSettings, updateSettings } from './settingsRepository';

const CANDIDATES_PER_QUERY = 200;

/** Returns the first `{ number, sequenceNumber }` from `nextNumber` on that was never issued. */
export async function findAvailableNumber(
  transaction,
  { numberPrefix, nextNumber },
) {
  const candidates = Array.from(
    { length: CANDIDATES_PER_QUERY },
    (_value, index) => formatProposalNumber(numberPrefix, nextNumber + index),
  );
  const row = await transaction.getFirstAsync(
    'SELECT key AS candidateIndex FROM json_each(?) WHERE value NOT IN issuedNumber ORDER BY key LIMIT 1',
    [JSON.stringify(candidates)],
  );
  if (!row) {
    return findAvailableNumber(transaction, {
      numberPrefix,
      nextNumber: nextNumber + CANDIDATES_PER_QUERY,
    });
  }
  return {
    number: candidates[row.candidateIndex],
    sequenceNumber: nextNumber + row.candidateIndex,
  };
}

/** Records and returns the next number. The record outlives the proposal. */
export async function issueNumber(transaction) {
  const { number, sequenceNumber } = await findAvailableNumber(
    transaction,
    await getSettings(transaction),
  );
  await issuedNumberTable.insertRecords(transaction, [{ number }]);
  await updateSettings(transaction, { nextNumber: sequenceNumber + 1 });
  return number;
}
