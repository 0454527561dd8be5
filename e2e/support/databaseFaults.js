// These functions run in the page, so they can refer only to their parameters.

export function failNextDatabaseOpen({ databaseDriver }) {
  const { open } = databaseDriver;
  databaseDriver.open = async () => {
    databaseDriver.open = open;
    throw new Error('Injected failure in databaseDriver.open');
  };
}

/** Pass it as `configureServices`, so that the functions below can reach the connection. */
export function exposeDatabaseConnection({ databaseDriver }) {
  const { open } = databaseDriver;
  databaseDriver.open = async () => {
    databaseDriver.connection = await open();
    return databaseDriver.connection;
  };
}

export function failDatabaseWrites({ databaseDriver }) {
  databaseDriver.connection.runAsync = async () => {
    throw new Error('Injected failure in connection.runAsync');
  };
}

export function failDatabaseReads({ databaseDriver }) {
  databaseDriver.connection.getAllAsync = async () => {
    throw new Error('Injected failure in connection.getAllAsync');
  };
}
