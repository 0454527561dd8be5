const MARKER_LENGTH = 2;

const BLOCK_TYPES_BY_MARKER = {
  '- ': 'bullet',
  '* ': 'bullet',
  '• ': 'bullet',
  '# ': 'heading',
};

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
    const markedType = BLOCK_TYPES_BY_MARKER[line.slice(0, MARKER_LENGTH)];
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
