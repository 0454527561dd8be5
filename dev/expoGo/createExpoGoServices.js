import { createExpoServices } from '../../src/services/createExpoServices';
import { expoGoPdfPrinter } from './expoGoPdfPrinter';
import ExpoGoPdfView from './ExpoGoPdfView';

/** Expo Go lacks the native code of react-native-pdf and react-native-blob-util. */
export function createExpoGoServices(storageName) {
  return {
    ...createExpoServices(storageName),
    pdfPrinter: expoGoPdfPrinter,
    PdfView: ExpoGoPdfView,
  };
}
