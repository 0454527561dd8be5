import { html } from '../../src/document/html';

test.each([
  ['<i>&amp;</i>', '<b>&lt;i&gt;&amp;amp;&lt;/i&gt;</b>'],
  [`"O'Neil"`, '<b>&quot;O&#39;Neil&quot;</b>'],
  ['$$ $1', '<b>$$ $1</b>'],
  [0, '<b>0</b>'],
  [null, '<b></b>'],
  [undefined, '<b></b>'],
  [false, '<b></b>'],
  [['<', ['>', null]], '<b>&lt;&gt;</b>'],
])('renders %j as %s', (value, expected) => {
  expect(String(html`<b>${value}</b>`)).toBe(expected);
});

test('escapes the value of a nested template once', () => {
  const innerMarkup = html`<i>${'&'}</i>`;

  expect(String(html`<b>${innerMarkup}</b>`)).toBe('<b><i>&amp;</i></b>');
});

test('does not take a copy made through JSON for markup', () => {
  const copy = JSON.parse(JSON.stringify(html`<i>text</i>`));

  expect(String(html`<b>${copy}</b>`)).not.toContain('<i>');
});
