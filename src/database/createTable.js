import { AppError, ERROR_CODES } from '../domain/errors';

// SQLite binds at most 32,766 parameters per statement.
const MAX_ROWS_PER_INSERT = 500;

const COLUMN_CODECS = {
  plain: { encode: value => value ?? null, decode: value => value },
  optionalText: { encode: text => text || null, decode: text => text },
  boolean: { encode: value => (value ? 1 : 0), decode: Boolean },
  json: {
    encode: value => (value ? JSON.stringify(value) : null),
    decode: text => JSON.parse(text),
  },
};

/**
 * Returns the statements that every repository needs for one table.
 * `columnTypes` maps each column to a key of COLUMN_CODECS. Record fields that
 * are not columns are ignored, so only declared names ever reach the SQL text.
 */
export function createTable(name, columnTypes) {
  const columnNames = Object.keys(columnTypes);
  const codecsByColumn = Object.fromEntries(
    columnNames.map(columnName => [
      columnName,
      COLUMN_CODECS[columnTypes[columnName]],
    ]),
  );
  const rowPlaceholders = `(${columnNames.map(() => '?')})`;

  function encodeColumn(record, columnName) {
    return codecsByColumn[columnName].encode(record[columnName]);
  }

  function decodeRow(row) {
    const record = {};
    for (const columnName in row) {
      record[columnName] = codecsByColumn[columnName].decode(row[columnName]);
    }
    return record;
  }

  async function selectRecords(
    transaction,
    { columns = columnNames, clause = '', parameters = [] } = {},
  ) {
    const rows = await transaction.getAllAsync(
      `SELECT ${columns} FROM ${name} ${clause}`,
      parameters,
    );
    return rows.map(decodeRow);
  }

  async function getRecord(transaction, id) {
    const [record] = await selectRecords(transaction, {
      clause: 'WHERE id = ?',
      parameters: [id],
    });
    if (!record)
      throw new AppError(
        ERROR_CODES.RECORD_NOT_FOUND,
        `No row in table=${name} has id=${id}`,
      );
    return record;
  }

  async function countRecords(
    transaction,
    { clause = '', parameters = [] } = {},
  ) {
    const row = await transaction.getFirstAsync(
      `SELECT count(*) AS rowCount FROM ${name} ${clause}`,
      parameters,
    );
    return row.rowCount;
  }

  async function insertRecords(transaction, records, conflictClause = '') {
    for (let start = 0; start < records.length; start += MAX_ROWS_PER_INSERT) {
      const batch = records.slice(start, start + MAX_ROWS_PER_INSERT);
      await transaction.runAsync(
        `INSERT INTO ${name} (${columnNames}) VALUES ${batch.map(() => rowPlaceholders)} ${conflictClause}`,
        batch.flatMap(record =>
          columnNames.map(columnName => encodeColumn(record, columnName)),
        ),
      );
    }
  }

  /**
   * A row that conflicts on `keyColumns` keeps its id and takes the other values
   * where `condition` holds. In `coalescedColumns`, null keeps the stored value.
   */
  function upsertRecords(
    transaction,
    records,
    { keyColumns = ['id'], coalescedColumns = [], condition = 'TRUE' } = {},
  ) {
    const assignments = columnNames
      .filter(columnName => columnName !== 'id')
      .map(columnName =>
        coalescedColumns.includes(columnName)
          ? `${columnName} = coalesce(excluded.${columnName}, ${columnName})`
          : `${columnName} = excluded.${columnName}`,
      );
    return insertRecords(
      transaction,
      records,
      `ON CONFLICT (${keyColumns}) DO UPDATE SET ${assignments} WHERE ${condition}`,
    );
  }

  async function updateRecord(transaction, id, changes) {
    const changedColumns = columnNames.filter(
      columnName => changes[columnName] !== undefined,
    );
    if (changedColumns.length === 0) return;
    await transaction.runAsync(
      `UPDATE ${name} SET ${changedColumns.map(columnName => `${columnName} = ?`)} WHERE id = ?`,
      [
        ...changedColumns.map(columnName => encodeColumn(changes, columnName)),
        id,
      ],
    );
  }

  async function deleteRecords(transaction, ids) {
    await transaction.runAsync(
      `DELETE FROM ${name} WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(ids)],
    );
  }

  /** True when storing `changes` would alter the row of `record`. */
  function hasChanges(record, changes) {
    return columnNames.some(
      columnName =>
        changes[columnName] !== undefined &&
        encodeColumn(changes, columnName) !== encodeColumn(record, columnName),
    );
  }

  return {
    name,
    columnNames,
    codecsByColumn,
    selectRecords,
    getRecord,
    countRecords,
    insertRecords,
    upsertRecords,
    updateRecord,
    deleteRecords,
    hasChanges,
  };
}
