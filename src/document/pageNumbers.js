import {
  degrees,
  drawText,
  ParseSpeeds,
  PDFDocument,
  rgb,
  StandardFonts,
} from '@cantoo/pdf-lib';
import { PAGE_MARGIN } from './pageSetup';

const FOOTER_STYLE = {
  size: 7.5,
  color: rgb(0.36, 0.39, 0.44),
  y: 26,
  rotate: degrees(0),
  xSkew: degrees(0),
  ySkew: degrees(0),
};

/** The standard PDF fonts cover only WinAnsi. */
function canEncodeText(font, text) {
  const codePoints = font.getCharacterSet();
  return [...text].every(character =>
    codePoints.includes(character.codePointAt(0)),
  );
}

/** `page.drawText` would compress these few bytes, which takes longer than the rest of stamping. */
function drawFooter(page, font, leftText, rightText) {
  const { context } = page.doc;
  const fontKey = page.node.newFontDictionary(font.name, font.ref);
  const createOperators = (text, x) =>
    drawText(font.encodeText(text), { ...FOOTER_STYLE, font: fontKey, x });
  const rightTextWidth = font.widthOfTextAtSize(rightText, FOOTER_STYLE.size);
  const operators = [
    ...createOperators(leftText, PAGE_MARGIN),
    ...createOperators(
      rightText,
      page.getWidth() - PAGE_MARGIN - rightTextWidth,
    ),
  ];
  const stream = context.stream(operators.join('\n'));
  page.node.addContentStream(context.register(stream));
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
  const numberText = canEncodeText(font, number) ? number : '';
  const pages = pdf.getPages();
  pages.forEach((page, pageIndex) => {
    if (hasCoverPage && pageIndex === 0) return;
    drawFooter(page, font, numberText, `${pageIndex + 1} / ${pages.length}`);
  });

  const bytes = await pdf.save({ objectsPerTick: Infinity });
  return { bytes, pageCount: pages.length };
}
