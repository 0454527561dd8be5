import { issuedNumberTable } from '../database/tables';

const MAX_ROWS_PER_BATCH = 250;

/** Returns SQL conditions that each select one batch of the rows of `table`, in stored order. */
export async function listBatchConditions(connection, table) {
  // A WITHOUT ROWID table, whose rows are small enough for one batch.
  if (table === issuedNumberTable) return ['TRUE'];

  // SQLite formats the bounds, since a rowid can exceed Number.MAX_SAFE_INTEGER.
  const rows = await connection.getAllAsync(
    `SELECT format('rowid BETWEEN %d AND %d', min(rowid), max(rowid)) AS condition
     FROM ${table.name} GROUP BY rowid / ${MAX_ROWS_PER_BATCH} ORDER BY min(rowid)`,
  );
  return rows.map(({ condition }) => condition);
}
