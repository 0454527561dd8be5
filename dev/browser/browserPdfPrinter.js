import { randomUUID } from 'expo-crypto';
import { PAGE_MARGIN, PAPER_DIMENSIONS } from '../../src/document/pageSetup';

const PIXELS_PER_POINT = 96 / 72;
const MARGIN_PIXELS = PAGE_MARGIN * PIXELS_PER_POINT;

const documentsByUri = new Map();

/** Returns `{ html, pageWidth, pageHeight, pageCount }`, with dimensions in pixels. */
export function getPagedDocument(uri) {
  return documentsByUri.get(uri);
}

function loadHiddenFrame(html) {
  return new Promise(resolve => {
    const frame = document.createElement('iframe');
    frame.style = 'position: fixed; top: 0; visibility: hidden';
    frame.srcdoc = html;
    frame.onload = () => resolve(frame);
    document.body.append(frame);
  });
}

/** On screen, lays `htmlDocument` out as a row of pages: CSS columns break as pages do. */
function paginateDocument(htmlDocument, paperSize) {
  const pageWidth = Math.round(
    PAPER_DIMENSIONS[paperSize].width * PIXELS_PER_POINT,
  );
  const pageHeight = Math.round(
    PAPER_DIMENSIONS[paperSize].height * PIXELS_PER_POINT,
  );

  for (const element of htmlDocument.body.querySelectorAll('*')) {
    if (getComputedStyle(element).breakAfter === 'page') {
      element.toggleAttribute('data-page-break');
    }
  }
  htmlDocument.head.insertAdjacentHTML(
    'beforeend',
    `<style media="screen">
      html { padding: ${MARGIN_PIXELS}px; overflow: hidden; background: white; }
      body {
        width: ${pageWidth - 2 * MARGIN_PIXELS}px;
        height: ${pageHeight - 2 * MARGIN_PIXELS}px;
        column-count: 1;
        column-fill: auto;
        column-gap: ${2 * MARGIN_PIXELS}px;
      }
      body [data-page-break] { break-after: column; }
    </style>`,
  );

  return {
    html: `<!DOCTYPE html>${htmlDocument.documentElement.outerHTML}`,
    pageWidth,
    pageHeight,
    pageCount: Math.ceil(htmlDocument.body.scrollWidth / pageWidth),
  };
}

/** A script cannot make the browser write a PDF, so its print dialog does. */
export const browserPdfPrinter = {
  usesCssMargins: true,

  async createPdf({ html, paperSize, fileName }) {
    const frame = await loadHiddenFrame(html);
    const pagedDocument = paginateDocument(frame.contentDocument, paperSize);
    frame.remove();

    const uri = `memory:${randomUUID()}/${fileName}`;
    documentsByUri.set(uri, { ...pagedDocument, fileName });
    return { uri, pageCount: pagedDocument.pageCount };
  },

  async printPdf(uri) {
    const { html, fileName } = documentsByUri.get(uri);
    const frame = await loadHiddenFrame(html);
    frame.contentWindow.onafterprint = () => frame.remove();

    // "Save as PDF" names the file after the tab's title.
    const tabTitle = document.title;
    document.title = fileName;
    frame.contentWindow.print();
    document.title = tabTitle;
  },
};
