/**
 * Returns what `databaseDriver.createTemporaryDatabase` resolves to, without a file.
 * The driver supplies `openChunks(chunks)`, which returns a connection,
 * `copyToBytes(liveConnection)` and `attachDatabase(liveConnection, source, schemaName)`.
 */
export function createInMemoryDatabase({
  openChunks,
  copyToBytes,
  attachDatabase,
}) {
  const chunks = [];
  let connection = null;

  async function open() {
    connection ??= await openChunks(chunks.splice(0));
    return connection;
  }

  return {
    open,
    async write(bytes) {
      chunks.push(bytes);
    },
    async copyFrom(liveConnection) {
      const bytes = await copyToBytes(liveConnection);
      return {
        size: bytes.length,
        read: async (offset, length) => bytes.slice(offset, offset + length),
      };
    },
    async attachTo(liveConnection, schemaName) {
      await attachDatabase(liveConnection, await open(), schemaName);
    },
    delete: async () => connection?.closeAsync(),
  };
}
