import { getDocument, OPS, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { PAGE_MARGIN } from '../../../src/document/pageSetup';

// Coordinates are in points from the bottom left corner. A text run's `y` is its baseline.

const BASELINE_TOLERANCE = 2;
const FOOTER_TOP = PAGE_MARGIN * 0.75;

/** Groups text runs into `{ text, y }` lines, top to bottom, each read left to right. */
function groupIntoLines(runs) {
  const groups = [];
  for (const run of runs.toSorted((first, second) => second.y - first.y)) {
    const group = groups.at(-1);
    if (group && group[0].y - run.y < BASELINE_TOLERANCE) group.push(run);
    else groups.push([run]);
  }
  return groups.map(group => ({
    y: group[0].y,
    text: joinRuns(group.toSorted((first, second) => first.x - second.x)),
  }));
}

function joinRuns(runs) {
  return runs
    .map((run, index) => {
      const previousRun = runs[index - 1];
      const hasGap =
        previousRun && run.x - previousRun.x - previousRun.width > 1;
      return hasGap ? ` ${run.text}` : run.text;
    })
    .join('');
}

async function readPage(pdfPage) {
  const { items } = await pdfPage.getTextContent();
  const allRuns = items
    .filter(item => item.str.trim() !== '')
    .map(({ str, transform, width, height }) => ({
      text: str,
      x: transform[4],
      y: transform[5],
      width,
      height,
    }));
  const runs = allRuns.filter(run => run.y >= FOOTER_TOP);
  const [, , width, height] = pdfPage.view;
  return {
    width,
    height,
    runs,
    lines: groupIntoLines(runs),
    footer: joinRuns(allRuns.filter(run => run.y < FOOTER_TOP)),
  };
}

async function runWithPdf(bytes, callback) {
  // PDF.js detaches the buffer that it is given.
  const data = Uint8Array.from(bytes);
  const pdf = await getDocument({ data, useSystemFonts: true }).promise;
  try {
    return await callback(pdf);
  } finally {
    await pdf.destroy();
  }
}

/** Returns `{ bytes, pages, lines, text, metadata }`. `lines` and `text` leave out the footers. */
export function readPdf(bytes) {
  return runWithPdf(bytes, async pdf => {
    const pages = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      pages.push(await readPage(await pdf.getPage(pageNumber)));
    }
    const lines = pages.flatMap(page => page.lines.map(line => line.text));
    const { info } = await pdf.getMetadata();
    return { bytes, pages, lines, text: lines.join('\n'), metadata: info };
  });
}

/** Returns the `{ x, y, width, height }` of each image on the first page. */
export function readImageBoxes(bytes) {
  return runWithPdf(bytes, async pdf => {
    const { fnArray, argsArray } = await (
      await pdf.getPage(1)
    ).getOperatorList();
    const savedMatrices = [];
    const boxes = [];
    let matrix = [1, 0, 0, 1, 0, 0];
    fnArray.forEach((operator, index) => {
      if (operator === OPS.save) savedMatrices.push(matrix);
      if (operator === OPS.restore) matrix = savedMatrices.pop();
      if (operator === OPS.transform)
        matrix = Util.transform(matrix, argsArray[index]);
      if (operator === OPS.paintImageXObject) {
        const [width, , , height, x, y] = matrix;
        boxes.push({ x, y, width, height });
      }
    });
    return boxes;
  });
}
