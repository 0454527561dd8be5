// Statements that span two database files, each given as an open connection.

async function getFilePath(connection) {
  const { file } = await connection.getFirstAsync('PRAGMA database_list');
  return file;
}

/** `destination` must be empty. The copy has no free pages, so it holds no text of deleted rows. */
export async function copyDatabase(source, destination) {
  await source.runAsync('VACUUM INTO ?', [await getFilePath(destination)]);
}

/** Lets `connection` read the tables of `source` as `schemaName.table`. */
export async function attachDatabase(connection, source, schemaName) {
  await connection.runAsync(`ATTACH ? AS ${schemaName}`, [
    await getFilePath(source),
  ]);
}
