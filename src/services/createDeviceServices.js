import { createStoreBilling } from './billing';
import { excludeFromCloudBackup } from './cloudBackup';
import { createExpoServices } from './createExpoServices';
import { getDataDirectory } from './directories';
import PdfView from './PdfView';

/** `storageName` names the directory of the user's data, so its default must never change. */
export function createDeviceServices(storageName = 'offerleaf') {
  // A failure must not block access to the data. Each launch tries again.
  excludeFromCloudBackup(getDataDirectory(storageName)).catch(console.error);

  return {
    ...createExpoServices(storageName),
    billing: createStoreBilling(),
    PdfView,
  };
}
