import { css } from '../html';

export const PRICING_STYLES = css`
  .pricing table {
    table-layout: fixed;
  }
  /* No block can hold the heading, the table header and the first row. Instead the
     heading reserves room for a seven-line description, and that row may split. */
  .pricing > .keep-with-next {
    --reserved-height: 16rem;
  }
  .pricing td > .row:first-child,
  .pricing td > .row:first-child > :first-child {
    break-inside: auto;
  }
  /* WebKit moves a flex container to the next page whole, but splits a table. */
  .pricing:not(.stacked) td > .row:first-child .cells {
    display: table;
    table-layout: fixed;
  }
  .pricing:not(.stacked) td > .row:first-child .cells > div {
    display: table-cell;
  }
  .list-heading {
    margin-bottom: 0.2rem;
  }

  .row {
    padding-bottom: var(--row-padding);
    border-bottom: 1px solid var(--divider);
    line-height: 1.35;
  }
  .row .text-line {
    width: fit-content;
    max-width: 80%;
    margin-top: 0.1rem;
    color: var(--muted-text);
  }
  .row h3.text-line {
    margin-top: 0.5rem;
  }
  /* An inline box cannot split, so Chromium reuses its layout when it paginates. */
  .cells {
    display: inline-flex;
    align-items: flex-start;
    width: 100%;
    padding-top: var(--row-padding);
    vertical-align: top;
  }
  .column-titles {
    padding-bottom: 0.5rem;
    border-bottom: 1px solid var(--text);
  }
  .description {
    flex: 1;
    min-width: 0;
    font-weight: 700;
    text-align: left;
    white-space: pre-wrap;
  }
  .figure,
  .totals-value {
    font-variant-numeric: lining-nums tabular-nums;
    text-align: right;
  }
  .figure {
    flex: none;
    min-width: 0;
    white-space: nowrap;
  }
  .cells .figure {
    white-space: pre;
  }
  .cells .wrapping {
    padding-left: 0.6rem;
    white-space: pre-line;
  }
  .stacked .cells {
    flex-wrap: wrap;
    justify-content: flex-end;
  }
  .stacked .description {
    flex-basis: 100%;
  }
  .section-heading {
    display: flex;
    justify-content: space-between;
    gap: 1.5rem;
    padding: calc(var(--row-padding) * 1.7) 0 0.4rem;
    border-bottom: 1px solid var(--divider);
    color: var(--brand-text);
    font-size: 1.06rem;
    font-weight: 700;
  }

  .line-list .cells {
    gap: 1.5rem;
  }
  .calculation {
    max-width: 36%;
    color: var(--muted-text);
    text-align: right;
  }
  .optional .description,
  .optional .text-line {
    margin-left: 1.6rem;
  }
  .optional .bullet {
    margin-left: 3rem;
  }
  .checkbox {
    float: left;
    width: 1rem;
    height: 1rem;
    margin: 0.15rem 0 0 -1.6rem;
    stroke: var(--brand-text);
    stroke-width: 1.2;
  }
  .check-mark {
    stroke-width: 1.6;
  }

  .totals-block {
    padding-top: 0.9rem;
    break-before: avoid;
    break-inside: avoid;
  }
  .totals {
    width: fit-content;
    min-width: 45%;
    margin-left: auto;
  }
  .totals-row {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
    gap: 2rem;
    padding: 0.22rem 0;
  }
  .totals-value {
    flex: none;
    max-width: 36rem;
  }
  .breakdown .totals-label {
    color: var(--muted-text);
  }
  .grand-total {
    margin-top: 0.5rem;
    font-size: 1.4rem;
    font-weight: 700;
  }
  .recurring-total,
  .recurring-note {
    font-weight: 700;
  }
  .recurring-total + .totals-row {
    margin-top: 0.7rem;
  }
  .recurring-note,
  .tax-note {
    margin-top: 0.5rem;
    text-align: right;
  }
  .tax-note {
    margin-left: 25%;
    color: var(--muted-text);
    font-size: 0.9rem;
  }

  .schedule td {
    padding: var(--row-padding) 0;
    border-bottom: 1px solid var(--divider);
    line-height: 1.35;
    vertical-align: top;
  }
  .schedule td:first-child {
    width: 100%;
  }
  .schedule .figure {
    padding-left: 5rem;
  }
`;
