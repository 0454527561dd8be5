import * as tablesByName from '../../database/tables';
import { AppError, ERROR_CODES } from '../../domain/errors';
import { MAX_AMOUNT } from '../../domain/limits';
import { listBatchConditions } from '../rowBatches';
import { listRuleSets } from './recordRules';

/** What the app assumes across rows. Each query returns a row only if that is violated. */
const VIOLATION_QUERIES = {
  foreignKeys: 'PRAGMA foreign_key_check',
  oneSettingsRow:
    'SELECT 1 WHERE NOT EXISTS (SELECT 1 FROM settings WHERE id = 1)',
  oneDefaultProfile:
    'SELECT 1 WHERE (SELECT sum(isDefault) FROM companyProfile) <> 1',
  uniqueLinePositions:
    'SELECT 1 FROM lineItem GROUP BY proposalId, position HAVING count(*) > 1',
  // The margin of 1 covers floating-point error.
  lineAmountLimit: `SELECT 1 FROM lineItem WHERE CAST(quantity AS REAL) * unitPrice > ${MAX_AMOUNT + 1}`,
  consecutiveRevisions:
    'SELECT 1 FROM revision GROUP BY proposalId HAVING max(revisionNumber) <> count(*)',
  sentProposalHasRevision:
    'SELECT 1 FROM proposal WHERE sentAt IS NOT NULL AND id NOT IN (SELECT proposalId FROM revision)',
};

/** Checks the file's structure, its indexes and the schema's constraints. */
export async function assertIntegrity(connection) {
  const { integrity_check: result } = await connection.getFirstAsync(
    'PRAGMA integrity_check(1)',
  );
  if (result !== 'ok') {
    throw new AppError(ERROR_CODES.BACKUP_CORRUPT, `integrity_check=${result}`);
  }
}

async function assertInvariants(connection) {
  for (const [invariant, sql] of Object.entries(VIOLATION_QUERIES)) {
    if (await connection.getFirstAsync(sql)) {
      throw new AppError(
        ERROR_CODES.BACKUP_INVALID_DATA,
        `The database violates invariant=${invariant}`,
      );
    }
  }
}

/**
 * Each column of the batch arrives as one JSON array, which costs less than a
 * value at a time, and a value that repeats in it is decoded and checked once.
 */
async function assertValidBatch(
  connection,
  { table, condition, rulesByColumn },
) {
  const valuesJsonByColumn = await connection.getFirstAsync(
    `SELECT ${table.columnNames.map(column => `json_group_array(${column}) AS ${column}`)}
     FROM ${table.name} WHERE ${condition}`,
  );
  for (const column of table.columnNames) {
    const distinctValues = [...new Set(JSON.parse(valuesJsonByColumn[column]))];
    const { decode } = table.codecsByColumn[column];
    if (!distinctValues.map(decode).every(rulesByColumn[column])) {
      throw new AppError(
        ERROR_CODES.BACKUP_INVALID_DATA,
        `Invalid value in table=${table.name}, column=${column}`,
      );
    }
  }
}

async function listBatches(connection) {
  const batches = [];
  for (const table of Object.values(tablesByName)) {
    for (const batchCondition of await listBatchConditions(connection, table)) {
      for (const { condition, rulesByColumn } of listRuleSets(table.name)) {
        batches.push({
          table,
          condition: `${batchCondition} AND ${condition}`,
          rulesByColumn,
        });
      }
    }
  }
  return batches;
}

/** Rejects unless every row is one that the app could have written. */
export async function validateDatabase(connection, reportProgress) {
  await assertIntegrity(connection);
  await assertInvariants(connection);
  const batches = await listBatches(connection);
  for (const [index, batch] of batches.entries()) {
    await assertValidBatch(connection, batch);
    await reportProgress((index + 1) / batches.length);
  }
}
