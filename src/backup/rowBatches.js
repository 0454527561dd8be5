import { issuedNumberTable } from '../database/tables';

const ROWS_PER_BATCH = 100;

async function listTableBatches(connection, table) {
  // issuedNumber is a WITHOUT ROWID table.
  const key = table === issuedNumberTable ? 'number' : 'rowid';
  const keyRanges = await connection.getAllAsync(
    `SELECT min(rowKey) AS firstKey, max(rowKey) AS lastKey
     FROM (SELECT ${key} AS rowKey, row_number() OVER (ORDER BY ${key}) AS rowNumber FROM ${table.name})
     GROUP BY rowNumber / ${ROWS_PER_BATCH} ORDER BY firstKey`,
  );
  return keyRanges.map(({ firstKey, lastKey }) => ({
    table,
    clause: `WHERE ${key} BETWEEN ? AND ? ORDER BY ${key}`,
    parameters: [firstKey, lastKey],
  }));
}

/**
 * Calls `processBatch({ table, clause, parameters })` for each batch of rows of
 * `tables`, in stored order. `clause` and `parameters` select the batch.
 */
export async function forEachRowBatch(
  connection,
  { tables, reportProgress },
  processBatch,
) {
  const batches = [];
  for (const table of tables) {
    batches.push(...(await listTableBatches(connection, table)));
  }
  for (const [index, batch] of batches.entries()) {
    await processBatch(batch);
    await reportProgress((index + 1) / batches.length);
  }
}
