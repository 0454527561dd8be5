import { pdfPrinter } from '../../src/services/pdfPrinter';

const pageCountsByUri = new Map();

export function getPageCount(uri) {
  return pageCountsByUri.get(uri);
}

/** The real printer, recording each page count for a view that cannot read the file. */
export const expoGoPdfPrinter = {
  ...pdfPrinter,
  async createPdf(printJob) {
    const pdf = await pdfPrinter.createPdf(printJob);
    pageCountsByUri.set(pdf.uri, pdf.pageCount);
    return pdf;
  },
};
