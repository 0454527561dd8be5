import { commonServices } from '../../src/services/commonServices';
import { createBrowserDatabaseDriver } from './browserDatabaseDriver';
import BrowserDatePicker from './BrowserDatePicker';
import {
  browserFilePicker,
  browserFileStorage,
  downloadFile,
} from './browserFiles';
import { createBrowserLogoStorage } from './browserLogoStorage';
import { browserPdfPrinter } from './browserPdfPrinter';
import BrowserPdfView from './BrowserPdfView';

export function createBrowserServices(storageName) {
  return {
    ...commonServices,
    databaseDriver: createBrowserDatabaseDriver(storageName),
    logoStorage: createBrowserLogoStorage(storageName),
    fileStorage: browserFileStorage,
    filePicker: browserFilePicker,
    pdfPrinter: browserPdfPrinter,
    fileSharing: {
      shareFile: async ({ uri, fileType }) =>
        fileType === 'pdf'
          ? browserPdfPrinter.printPdf(uri)
          : downloadFile(uri),
      shareText: async ({ subject, message }) =>
        window.alert(`${subject}\n\n${message}`),
    },
    linking: {
      openSettings: async () =>
        window.alert('A phone opens its settings here.'),
      async openUrl(url) {
        window.open(url);
      },
    },
    haptics: { async notifySelection() {}, async notifySuccess() {} },
    PdfView: BrowserPdfView,
    DatePicker: BrowserDatePicker,
  };
}
