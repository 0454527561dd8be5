import { css } from '../html';
import { PAGE_MARGIN, PAPER_DIMENSIONS } from '../pageSetup';

/** iOS prints a CSS point 1/15 larger than a PDF point, and an overfull cover adds a blank page. */
const COVER_HEIGHT_RATIO = 0.92;

/** `usesCssMargins` is true for Chromium. On iOS, the printer sets the paper size and margins. */
export function buildPageStyles(paperSize, usesCssMargins) {
  const { width, height } = PAPER_DIMENSIONS[paperSize];
  const coverHeight = Math.floor(
    (height - 2 * PAGE_MARGIN) * COVER_HEIGHT_RATIO,
  );
  const chromiumRules = css`
    @page {
      size: ${width}pt ${height}pt;
      margin: ${PAGE_MARGIN}pt;
    }
    /* Chromium lays out once before it paginates, and reuses that only at the same width. */
    body {
      width: ${width - 2 * PAGE_MARGIN}pt;
    }
  `;
  const paginationRules = css`
    .cover {
      min-height: ${coverHeight}pt;
      break-after: page;
    }
    .unbreakable,
    .keep-with-next {
      break-inside: avoid;
    }
    /* WebKit splits off a last flex child that ends within a pixel of the page's end. */
    section.unbreakable,
    .totals-block {
      padding-bottom: 2px;
    }
    /* The padding claims room on the same page; the margin lets what follows use it. */
    .keep-with-next {
      --reserved-height: 5rem;
      padding-bottom: var(--reserved-height);
      margin-bottom: calc(-1 * var(--reserved-height));
    }
  `;
  return [usesCssMargins && chromiumRules, paginationRules];
}
