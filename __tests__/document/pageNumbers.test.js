import { PDFDocument } from '@cantoo/pdf-lib';
import { addPageNumbers } from '../../src/document/pageNumbers';

const METADATA = {
  number: 'PR-0042',
  title: 'Редизайн сайта',
  author: 'Boréal Numérique',
  language: 'fr',
  hasCoverPage: false,
};

async function createBlankPdf(pageCount) {
  const pdf = await PDFDocument.create();
  while (pdf.getPageCount() < pageCount) pdf.addPage();
  return pdf.save();
}

test('counts every page, the cover included', async () => {
  const pdfBytes = await createBlankPdf(3);

  const { pageCount } = await addPageNumbers(pdfBytes, {
    ...METADATA,
    hasCoverPage: true,
  });

  expect(pageCount).toBe(3);
});

test('sets a title and an author in any script', async () => {
  const pdfBytes = await createBlankPdf(1);

  const { bytes } = await addPageNumbers(pdfBytes, METADATA);

  const pdf = await PDFDocument.load(bytes);
  expect(pdf.getTitle()).toBe('Редизайн сайта');
  expect(pdf.getAuthor()).toBe('Boréal Numérique');
});

test('leaves a cover unstamped', async () => {
  const pdfBytes = await createBlankPdf(2);

  const { bytes } = await addPageNumbers(pdfBytes, {
    ...METADATA,
    hasCoverPage: true,
  });

  const pages = (await PDFDocument.load(bytes)).getPages();
  expect(pages.map(page => page.node.Contents() !== undefined)).toEqual([
    false,
    true,
  ]);
});
