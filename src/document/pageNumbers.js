import { ParseSpeeds, PDFDocument, rgb, StandardFonts } from '@cantoo/pdf-lib';
import { PAGE_MARGIN } from './pageSetup';

const FOOTER_FONT_SIZE = 7.5;
const FOOTER_BASELINE = 26;
const FOOTER_COLOR = rgb(0.36, 0.39, 0.44);

/** The standard PDF fonts cover only WinAnsi. */
function canEncodeText(font, text) {
  const codePoints = font.getCharacterSet();
  return [...text].every(character =>
    codePoints.includes(character.codePointAt(0)),
  );
}

/**
 * Stamps the proposal number and "2 / 5" on every page but a cover, and sets the
 * PDF's metadata. iOS has no CSS page counters, so this runs after printing.
 */
export async function addPageNumbers(pdfBytes, metadata) {
  const { number, title, author, language, hasCoverPage } = metadata;
  const pdf = await PDFDocument.load(pdfBytes, {
    parseSpeed: ParseSpeeds.Fastest,
    updateMetadata: false,
  });
  pdf.setTitle(title, { showInWindowTitleBar: true });
  pdf.setAuthor(author);
  pdf.setLanguage(language);

  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const style = {
    font,
    size: FOOTER_FONT_SIZE,
    color: FOOTER_COLOR,
    y: FOOTER_BASELINE,
  };
  const isNumberEncodable = canEncodeText(font, number);
  const pages = pdf.getPages();
  pages.forEach((page, pageIndex) => {
    if (hasCoverPage && pageIndex === 0) return;

    if (isNumberEncodable) page.drawText(number, { ...style, x: PAGE_MARGIN });
    const pageLabel = `${pageIndex + 1} / ${pages.length}`;
    const labelWidth = font.widthOfTextAtSize(pageLabel, FOOTER_FONT_SIZE);
    page.drawText(pageLabel, {
      ...style,
      x: page.getWidth() - PAGE_MARGIN - labelWidth,
    });
  });

  const bytes = await pdf.save({ objectsPerTick: Infinity });
  return { bytes, pageCount: pages.length };
}
