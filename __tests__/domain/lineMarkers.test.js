import { toggleLineMarker } from '../../src/domain/structuredText';

/** `|` stands for the cursor. */
function parseCursorText(cursorText) {
  return {
    text: cursorText.replace('|', ''),
    cursorIndex: cursorText.indexOf('|'),
  };
}

test.each([
  ['|', '- ', '- |'],
  ['|\nBuild', '- ', '- |\nBuild'],
  ['Design|\nBuild', '- ', '- Design|\nBuild'],
  ['Design\n|Build', '# ', 'Design\n# |Build'],
  ['- Design\n|', '- ', '- Design\n- |'],
  ['- Des|ign', '- ', 'Des|ign'],
  ['•| Design', '- ', '|Design'],
  ['* Des|ign', '# ', '# Des|ign'],
])('%j with marker %j becomes %j', (cursorText, marker, expectedText) => {
  expect(toggleLineMarker(parseCursorText(cursorText), marker)).toEqual(
    parseCursorText(expectedText),
  );
});
