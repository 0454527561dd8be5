import { randomUUID } from 'expo-crypto';

// These files are in memory, so a reload loses the retained ones too.
const filesByUri = new Map();
const retainedUrisByFileName = new Map();

function addFile(fileName, chunks) {
  const uri = `memory:${randomUUID()}`;
  filesByUri.set(uri, { fileName, chunks });
  return uri;
}

export function downloadFile(uri) {
  const { fileName, chunks } = filesByUri.get(uri);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(chunks));
  link.download = fileName;
  link.click();
}

export const browserFileStorage = {
  async createExportFile(fileName) {
    const chunks = [];
    return {
      uri: addFile(fileName, chunks),
      async write(bytes) {
        chunks.push(bytes.slice());
      },
      async close() {},
    };
  },
  async deleteExports() {},
  async openFile(uri) {
    const blob = new Blob(filesByUri.get(uri).chunks);
    return {
      size: blob.size,
      read: async (offset, length) =>
        new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
      async close() {},
    };
  },
  async retainFile(uri, fileName) {
    const retainedUri = addFile(fileName, filesByUri.get(uri).chunks);
    retainedUrisByFileName.set(fileName, retainedUri);
    return retainedUri;
  },
  async listRetainedFiles() {
    return [...retainedUrisByFileName].map(([fileName, uri]) => ({
      fileName,
      uri,
    }));
  },
  async deleteRetainedFile(fileName) {
    retainedUrisByFileName.delete(fileName);
  },
};

export const browserFilePicker = {
  pickFile() {
    return new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const [file] = input.files;
        resolve({ uri: addFile(file.name, [file]) });
      };
      input.click();
    });
  },
};
