import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { addPageNumbers } from '../../src/document/pageNumbers';
import { pdfPrinter } from '../../src/services/pdfPrinter';
import {
  clearFileSystem,
  readByteValues,
  writeFile,
} from '../support/fileSystem';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(),
}));
jest.mock('../../src/document/pageNumbers', () => ({
  addPageNumbers: jest.fn(async () => ({
    bytes: Uint8Array.of(2),
    pageCount: 3,
  })),
}));

const PRINT_JOB = {
  html: '<p>Proposal</p>',
  paperSize: 'A4',
  fileName: 'PR-0007.pdf',
  metadata: { number: 'PR-0007' },
};

beforeEach(() => {
  clearFileSystem();
  printToFileAsync.mockImplementation(async () => ({
    uri: writeFile(Paths.cache, 'Print/output.pdf', [1]),
    numberOfPages: 99,
  }));
});

afterEach(() => jest.useRealTimers());

test.each([
  ['A4', 595, 842],
  ['Letter', 612, 792],
])(
  'prints %s with the options of the platform',
  async (paperSize, width, height) => {
    await pdfPrinter.createPdf({ ...PRINT_JOB, paperSize });

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p>Proposal</p>',
      width,
      height,
      ...Platform.select({
        ios: { margins: { top: 48, right: 48, bottom: 48, left: 48 } },
        android: { textZoom: 100 },
      }),
    });
  },
);

test('uses CSS margins only on Android', () => {
  expect(pdfPrinter.usesCssMargins).toBe(
    Platform.select({ ios: false, android: true }),
  );
});

test('returns the numbered PDF and its real page count', async () => {
  const { uri, pageCount } = await pdfPrinter.createPdf(PRINT_JOB);

  expect(addPageNumbers).toHaveBeenCalledWith(Uint8Array.of(1), {
    number: 'PR-0007',
  });
  expect(readByteValues(uri)).toEqual([2]);
  expect(pageCount).toBe(3);
});

test.each([
  ['PR-0007.pdf', 'PR-0007.pdf'],
  ['КП-0001.pdf', '%D0%9A%D0%9F-0001.pdf'],
  ['見積0001.pdf', '%E8%A6%8B%E7%A9%8D0001.pdf'],
])('names the file %s', async (fileName, expectedSegment) => {
  const { uri } = await pdfPrinter.createPdf({ ...PRINT_JOB, fileName });

  expect(uri.split('/').at(-1)).toBe(expectedSegment);
});

test('gives each export of one proposal its own URI', async () => {
  const firstPdf = await pdfPrinter.createPdf(PRINT_JOB);

  const secondPdf = await pdfPrinter.createPdf(PRINT_JOB);

  expect(secondPdf.uri).not.toBe(firstPdf.uri);
});

test('deletes the unnumbered file', async () => {
  await pdfPrinter.createPdf(PRINT_JOB);

  expect(new File(Paths.cache, 'Print/output.pdf').exists).toBe(false);
});

test('rejects when printing has not finished after 60 seconds', async () => {
  jest.useFakeTimers();
  printToFileAsync.mockReturnValue(new Promise(() => {}));

  const pendingPdf = pdfPrinter.createPdf(PRINT_JOB);
  jest.advanceTimersByTime(60_000);

  await expect(pendingPdf).rejects.toThrow('60000');
});

test('opens the print dialog with the file', async () => {
  await pdfPrinter.printPdf('file:///cache/PR-0007.pdf');

  expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///cache/PR-0007.pdf' });
});

test('resolves when the print dialog is cancelled', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(pdfPrinter.printPdf('file:///a.pdf')).resolves.toBeUndefined();
});

test('rejects when the print job fails', async () => {
  printAsync.mockRejectedValueOnce(new Error('Printer offline'));

  await expect(pdfPrinter.printPdf('file:///a.pdf')).rejects.toThrow(
    'Printer offline',
  );
});
