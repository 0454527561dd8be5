import { parseStructuredText } from '../domain/structuredText';
import { html } from './html';

/** Longer text would leave a visible gap if it moved to the next page whole. */
const MAX_UNBREAKABLE_LENGTH = 500;

export function isUnbreakableText(text) {
  return (text ?? '').length <= MAX_UNBREAKABLE_LENGTH;
}

/** Keeps right-to-left `text` from reordering what stands beside it. */
export function isolateText(text) {
  return html`<bdi>${text}</bdi>`;
}

function buildTextLine({ type, text }) {
  // These elements preserve white space, so Prettier must add none.
  // prettier-ignore
  return type === 'heading'
    ? html`<h3 class="text-line" dir="auto">${text}</h3>`
    : html`<p class="text-line ${type}" dir="auto">${text}</p>`;
}

/** Each typed line is its own element, with its own direction. */
function splitParagraph(text) {
  return text.split('\n').map(line => ({ type: 'paragraph', text: line }));
}

/** Prints multiline `text`, or null, exactly as typed. */
export function buildPlainText(text) {
  return text ? splitParagraph(text).map(buildTextLine) : null;
}

/** WebKit ignores `break-after: avoid`, so headings share a block with the next line. */
function attachHeadings(headings, line) {
  return isUnbreakableText(line.text)
    ? html`<div class="unbreakable">${headings}${buildTextLine(line)}</div>`
    : html`<div class="keep-with-next">${headings}</div>
        ${buildTextLine(line)}`;
}

/** Prints the markup `heading`, then structured `text`, so that no heading ends a page. */
export function buildHeadedText(heading, text) {
  const lines = parseStructuredText(text).flatMap(block =>
    block.type === 'paragraph' ? splitParagraph(block.text) : block,
  );
  const elements = [];
  let pendingHeadings = [heading];
  for (const line of lines) {
    if (line.type === 'heading') {
      pendingHeadings.push(buildTextLine(line));
    } else if (pendingHeadings.length > 0) {
      elements.push(attachHeadings(pendingHeadings, line));
      pendingHeadings = [];
    } else {
      elements.push(buildTextLine(line));
    }
  }
  return [...elements, ...pendingHeadings];
}
