import { commonServices } from './commonServices';
import { createDatabaseDriver } from './databaseDriver';
import DatePicker from './DatePicker';
import { getDataDirectory } from './directories';
import { filePicker } from './filePicker';
import { fileSharing } from './fileSharing';
import { createFileStorage } from './fileStorage';
import { haptics } from './haptics';
import { linking } from './linking';
import { createLogoStorage } from './logoStorage';
import { pdfPrinter } from './pdfPrinter';

/** Returns the services that need no native code beyond the Expo SDK. */
export function createExpoServices(storageName) {
  const dataDirectory = getDataDirectory(storageName);
  return {
    ...commonServices,
    databaseDriver: createDatabaseDriver(dataDirectory),
    logoStorage: createLogoStorage(dataDirectory),
    fileStorage: createFileStorage(dataDirectory),
    filePicker,
    pdfPrinter,
    fileSharing,
    linking,
    haptics,
    DatePicker,
  };
}
