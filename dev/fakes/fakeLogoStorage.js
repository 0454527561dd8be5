import { Buffer } from 'node:buffer';

const PNG_DATA_URI_PREFIX = 'data:image/png;base64,';

/** An in-memory `logoStorage`. The `sourceUri` of `importLogo` is a PNG data URI. */
export function createFakeLogoStorage() {
  const bytesByName = new Map();

  return {
    getLogoUri: logoName => `file:///documents/logos/${logoName}`,
    async importLogo(sourceUri, logoName) {
      const base64 = sourceUri.slice(PNG_DATA_URI_PREFIX.length);
      bytesByName.set(logoName, new Uint8Array(Buffer.from(base64, 'base64')));
    },
    async writeLogo(logoName, bytes) {
      bytesByName.set(logoName, bytes);
    },
    async readLogo(logoName) {
      return bytesByName.get(logoName) ?? null;
    },
    async readLogoDataUri(logoName) {
      const bytes = bytesByName.get(logoName);
      return bytes
        ? PNG_DATA_URI_PREFIX + Buffer.from(bytes).toString('base64')
        : null;
    },
    async listLogos() {
      return [...bytesByName.keys()];
    },
    async deleteLogo(logoName) {
      bytesByName.delete(logoName);
    },
  };
}
