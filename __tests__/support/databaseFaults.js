/** Returns every row of every table, by table name. */
export async function dumpDatabase({ databaseDriver }) {
  const connection = await databaseDriver.open();
  const tables = await connection.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    rowsByTable[name] = await connection.getAllAsync(
      `SELECT * FROM ${name} ORDER BY 1`,
    );
  }
  return rowsByTable;
}

/**
 * Makes one write statement fail: the one at `statementIndex`, counted from now.
 * Returns `{ hasFailed, cancel }`.
 */
export async function injectWriteFailure(
  { databaseDriver },
  statementIndex = 0,
) {
  const connection = await databaseDriver.open();
  const { runAsync } = connection;
  let statementCount = 0;

  const fault = {
    hasFailed: false,
    cancel() {
      connection.runAsync = runAsync;
    },
  };
  connection.runAsync = async (sql, parameters) => {
    statementCount += 1;
    if (statementCount <= statementIndex) return runAsync(sql, parameters);
    fault.hasFailed = true;
    fault.cancel();
    throw new Error(`Injected failure at statementIndex=${statementIndex}`);
  };
  return fault;
}

/** Makes the next `getAllAsync` whose statement contains `sqlFragment` fail. */
export async function injectReadFailure({ databaseDriver }, sqlFragment = '') {
  const connection = await databaseDriver.open();
  const { getAllAsync } = connection;
  connection.getAllAsync = async (sql, parameters) => {
    if (!sql.includes(sqlFragment)) return getAllAsync(sql, parameters);
    connection.getAllAsync = getAllAsync;
    throw new Error(`Injected failure of sql=${sql}`);
  };
}
