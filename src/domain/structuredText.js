const MARKER_LENGTH = 2;

const BLOCK_TYPES_BY_MARKER = {
  '- ': 'bullet',
  '* ': 'bullet',
  '• ': 'bullet',
  '# ': 'heading',
};

function getMarkedType(line) {
  return BLOCK_TYPES_BY_MARKER[line.slice(0, MARKER_LENGTH)];
}

/** Blocks are spaced apart when rendered, so blank lines at their edges are dropped. */
function joinLines(lines) {
  const firstTextIndex = lines.findIndex(line => line.trim() !== '');
  return lines.slice(firstTextIndex).join('\n').trimEnd();
}

/**
 * Splits multiline text, or null, into `{ type, text }` blocks of type 'bullet',
 * 'heading' or 'paragraph'. A paragraph keeps its line breaks and blank lines.
 */
export function parseStructuredText(text) {
  const blocks = [];
  for (const line of (text ?? '').split(/\r\n|\r|\n/)) {
    const markedType = getMarkedType(line);
    const previousBlock = blocks[blocks.length - 1];
    if (markedType) {
      blocks.push({ type: markedType, lines: [line.slice(MARKER_LENGTH)] });
    } else if (previousBlock?.type === 'paragraph') {
      previousBlock.lines.push(line);
    } else {
      blocks.push({ type: 'paragraph', lines: [line] });
    }
  }
  return blocks
    .map(({ type, lines }) => ({ type, text: joinLines(lines) }))
    .filter(block => block.text !== '');
}

/**
 * Starts the line at `cursorIndex` with `marker`, or removes the line's marker if
 * it is of the same type. Returns the new `{ text, cursorIndex }`.
 */
export function toggleLineMarker({ text, cursorIndex }, marker) {
  const lineIndex = text.slice(0, cursorIndex).lastIndexOf('\n') + 1;
  const currentType = getMarkedType(text.slice(lineIndex));
  const contentIndex = currentType ? lineIndex + MARKER_LENGTH : lineIndex;
  const newMarker = currentType === getMarkedType(marker) ? '' : marker;
  const prefix = text.slice(0, lineIndex) + newMarker;
  return {
    text: prefix + text.slice(contentIndex),
    cursorIndex: prefix.length + Math.max(cursorIndex - contentIndex, 0),
  };
}
