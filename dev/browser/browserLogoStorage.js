const PNG_DATA_URI_PREFIX = 'data:image/png;base64,';

/** `uri` is a blob: or data: URI. */
async function readBytes(uri) {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

/** Keeps each logo as a data URI in localStorage, so that it survives a reload. */
export function createBrowserLogoStorage(storageName) {
  const keyPrefix = `${storageName}/logos/`;
  const getDataUri = logoName => localStorage.getItem(keyPrefix + logoName);

  async function writeLogo(logoName, bytes) {
    const binary = Array.from(bytes, byte => String.fromCharCode(byte)).join(
      '',
    );
    localStorage.setItem(
      keyPrefix + logoName,
      PNG_DATA_URI_PREFIX + btoa(binary),
    );
  }

  return {
    // As on a device, a missing logo has a URI that fails to load.
    getLogoUri: logoName => getDataUri(logoName) ?? PNG_DATA_URI_PREFIX,
    async importLogo(sourceUri, logoName) {
      await writeLogo(logoName, await readBytes(sourceUri));
    },
    writeLogo,
    async readLogo(logoName) {
      const dataUri = getDataUri(logoName);
      return dataUri && readBytes(dataUri);
    },
    readLogoDataUri: async logoName => getDataUri(logoName),
    async listLogos() {
      return Object.keys(localStorage)
        .filter(key => key.startsWith(keyPrefix))
        .map(key => key.slice(keyPrefix.length));
    },
    deleteLogo: async logoName => localStorage.removeItem(keyPrefix + logoName),
  };
}
