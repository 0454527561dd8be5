import { parseColorInput } from '../../src/domain/brandColors';

test.each([
  ['#1D4FB0', '#1D4FB0'],
  ['1d4fb0', '#1D4FB0'],
  [' # 1d4fb0\n', '#1D4FB0'],
  ['##1d4fb0', '#1D4FB0'],
  ['#1d4fb0;', '#1D4FB0'],
  ['＃１ｄ４ｆｂ０', '#1D4FB0'],
  ['#fc0', '#FFCC00'],
])('parses %j as %s', (text, expectedHex) => {
  expect(parseColorInput(text)).toBe(expectedHex);
});

test.each(['', '#', '#1D4FB', '#1D4FB080', '#GGGGGG', 'red', '#fff;}body{'])(
  'rejects %j',
  text => {
    expect(parseColorInput(text)).toBeNull();
  },
);
