import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { PAGE_MARGIN, PAPER_DIMENSIONS } from '../document/pageSetup';
import { withTimeout } from '../domain/timeout';
import { allocateExportFile } from './directories';

// expo-print never settles if its web view fails to load.
const PRINT_TIMEOUT_MS = 60_000;

// iOS rejects with this code when the print dialog is cancelled.
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

const PLATFORM_OPTIONS = Platform.select({
  ios: {
    margins: {
      top: PAGE_MARGIN,
      right: PAGE_MARGIN,
      bottom: PAGE_MARGIN,
      left: PAGE_MARGIN,
    },
  },
  // The text would otherwise follow the system's font scale.
  android: { textZoom: 100 },
});

async function printToBytes(html, paperSize) {
  const { uri } = await withTimeout(
    printToFileAsync({
      html,
      ...PAPER_DIMENSIONS[paperSize],
      ...PLATFORM_OPTIONS,
    }),
    PRINT_TIMEOUT_MS,
    'printToFileAsync',
  );
  const printedFile = new File(uri);
  const bytes = await printedFile.bytes();
  printedFile.delete();
  return bytes;
}

export const pdfPrinter = {
  usesCssMargins: Platform.OS === 'android',

  async createPdf({ html, paperSize, fileName, metadata }) {
    const [printedBytes, { addPageNumbers }] = await Promise.all([
      printToBytes(html, paperSize),
      // The PDF library is too slow to load at launch.
      import('../document/pageNumbers'),
    ]);
    const { bytes, pageCount } = await addPageNumbers(printedBytes, metadata);
    const file = allocateExportFile(fileName);
    await file.write(bytes);
    return { uri: file.uri, pageCount };
  },

  async printPdf(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      if (error.code !== PRINT_CANCELLED_CODE) throw error;
    }
  },
};
