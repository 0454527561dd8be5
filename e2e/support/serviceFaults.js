// These functions run in the page, so they can refer only to their parameters.

export function failNextDatabaseOpen({ databaseDriver }) {
  const { open } = databaseDriver;
  databaseDriver.open = async () => {
    databaseDriver.open = open;
    throw new Error('Injected failure in databaseDriver.open');
  };
}
