import { css } from '../html';

// Printing does not wait for web fonts, so only system fonts are named.
export const TEXT_STYLES = css`
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  :root {
    --section-gap: 2.1rem;
    --row-padding: 0.65rem;
    color: var(--text);
    font:
      9.5pt/1.55 -apple-system,
      Roboto,
      'Segoe UI',
      'Helvetica Neue',
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  section {
    margin-top: var(--section-gap);
  }
  table {
    width: 100%;
    border-spacing: 0;
  }
  h1 {
    line-height: 1.15;
    letter-spacing: -0.02em;
  }
  h2 {
    margin-bottom: 0.55rem;
    color: var(--brand-text);
    font-size: 1.25rem;
    line-height: 1.3;
  }
  h3 {
    font-size: 1em;
  }
  bdi,
  .text-line {
    white-space: pre-wrap;
  }
  /* Letter spacing pulls joined Arabic letters apart. */
  bdi:dir(rtl) {
    letter-spacing: 0;
  }
  .text-line:empty {
    height: 1.5em;
  }
  .bullet {
    display: list-item;
    margin-inline-start: 1.4em;
  }
  .prose h3 {
    margin: 0.9rem 0 0.15rem;
  }
  .prose h2 + h3 {
    margin-top: 0;
  }
  .prose .bullet + .paragraph {
    margin-top: 0.6rem;
  }
  .overline {
    color: var(--muted-text);
    font-size: 0.76rem;
    font-weight: 700;
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }
  .overline bdi {
    text-transform: none;
  }
  .remark {
    margin-left: 0.3rem;
    color: var(--muted-text);
    font-size: 0.9rem;
    font-weight: 400;
  }
`;
