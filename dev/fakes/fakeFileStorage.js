import { Buffer } from 'node:buffer';

const EXPORT_DIRECTORY = 'file:///cache/exports/';
const RETAINED_DIRECTORY = 'file:///documents/retained/';

/** An in-memory `fileStorage`. Tests read and place files through `bytesByUri`. */
export function createFakeFileStorage() {
  const bytesByUri = new Map();
  let exportCount = 0;

  const listUris = directory =>
    [...bytesByUri.keys()].filter(uri => uri.startsWith(directory));

  return {
    bytesByUri,
    async createExportFile(fileName) {
      exportCount += 1;
      const uri = `${EXPORT_DIRECTORY}${exportCount}/${fileName}`;
      const chunks = [];
      return {
        uri,
        async write(bytes) {
          chunks.push(Buffer.from(bytes));
        },
        async close() {
          bytesByUri.set(uri, new Uint8Array(Buffer.concat(chunks)));
        },
      };
    },
    async deleteExports() {
      for (const uri of listUris(EXPORT_DIRECTORY)) bytesByUri.delete(uri);
    },
    async openFile(uri) {
      const bytes = bytesByUri.get(uri);
      return {
        size: bytes.length,
        read: async (offset, length) => bytes.slice(offset, offset + length),
        async close() {},
      };
    },
    async retainFile(uri, fileName) {
      const retainedUri = RETAINED_DIRECTORY + fileName;
      bytesByUri.set(retainedUri, bytesByUri.get(uri));
      bytesByUri.delete(uri);
      return retainedUri;
    },
    async listRetainedFiles() {
      return listUris(RETAINED_DIRECTORY).map(uri => ({
        uri,
        fileName: uri.slice(RETAINED_DIRECTORY.length),
      }));
    },
    async deleteRetainedFile(fileName) {
      bytesByUri.delete(RETAINED_DIRECTORY + fileName);
    },
  };
}
