import { Directory, File } from 'expo-file-system';
import { isLogoName } from '../domain/profile';
import {
  allocateExportFile,
  deleteIfExists,
  ensureDirectory,
  listFiles,
} from './directories';

export function createLogoStorage(dataDirectory) {
  const logoDirectory = new Directory(dataDirectory, 'logos');

  function getLogoFile(logoName) {
    if (!isLogoName(logoName)) {
      throw new Error(`Invalid logoName=${JSON.stringify(logoName)}`);
    }
    return new File(logoDirectory, logoName);
  }

  async function writeLogo(logoName, bytes) {
    const logoFile = getLogoFile(logoName);
    // An interrupted write must not truncate a logo that a profile refers to.
    const temporaryFile = allocateExportFile(logoName);
    await temporaryFile.write(bytes);
    ensureDirectory(logoDirectory);
    await temporaryFile.move(logoFile, { overwrite: true });
  }

  return {
    getLogoUri: logoName => getLogoFile(logoName).uri,
    async importLogo(sourceUri, logoName) {
      await writeLogo(logoName, await new File(sourceUri).bytes());
    },
    writeLogo,
    async readLogo(logoName) {
      const logoFile = getLogoFile(logoName);
      return logoFile.exists ? logoFile.bytes() : null;
    },
    async readLogoDataUri(logoName) {
      const logoFile = getLogoFile(logoName);
      return logoFile.exists
        ? `data:image/png;base64,${await logoFile.base64()}`
        : null;
    },
    async listLogos() {
      return listFiles(logoDirectory)
        .map(file => file.name)
        .filter(isLogoName);
    },
    async deleteLogo(logoName) {
      deleteIfExists(getLogoFile(logoName));
    },
  };
}
