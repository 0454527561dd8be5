import { PAGE_MARGIN } from '../../../src/document/pageSetup';

/** In points. Chromium rounds pages and images to whole pixels. */
const TOLERANCE = 1.5;

export function hasSize(box, { width, height }) {
  return (
    Math.abs(box.width - width) < TOLERANCE &&
    Math.abs(box.height - height) < TOLERANCE
  );
}

export function isInsideMargins(box, page) {
  const margin = PAGE_MARGIN - TOLERANCE;
  return (
    box.x >= margin &&
    box.y >= margin &&
    box.x + box.width <= page.width - margin &&
    box.y + box.height <= page.height - margin
  );
}

export function hasOverlap(first, second) {
  const overlapWidth =
    Math.min(first.x + first.width, second.x + second.width) -
    Math.max(first.x, second.x);
  const overlapHeight =
    Math.min(first.y + first.height, second.y + second.height) -
    Math.max(first.y, second.y);
  return overlapWidth > TOLERANCE && overlapHeight > TOLERANCE;
}

export function listTextOutsideMargins({ pages }) {
  return pages.flatMap(page =>
    page.runs.filter(run => !isInsideMargins(run, page)).map(run => run.text),
  );
}

export function listOverlappingText({ pages }) {
  return pages.flatMap(({ runs }) =>
    runs
      .filter(run =>
        runs.some(other => other !== run && hasOverlap(run, other)),
      )
      .map(run => run.text),
  );
}

export function listLastLines({ pages }) {
  return pages.map(page => page.lines.at(-1).text);
}

/** Returns the index of the page of each line that matches `pattern`. */
export function listPageIndexes({ pages }, pattern) {
  return pages.flatMap((page, pageIndex) =>
    page.lines.filter(line => pattern.test(line.text)).map(() => pageIndex),
  );
}
