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
  .pricing .row:first-child,
  .pricing .row:first-child > :first-child {
    break-inside: auto;
  }
  /* WebKit moves a flex container to the next page whole, but splits a table. */
  .pricing:not(.stacked) .row:first-child .cells {
    display: table;
    width: 100%;
    table-layout: fixed;
  }
  .pricing:not(.stacked) .row:first-child .cells > div {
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
  .cells {
    display: flex;
    padding-top: var(--row-padding);
  }
  .column-titles {
    padding-bottom: 0.5rem;
    border-bottom: 1px solid var(--text);
  }
  .description {
    flex: 1;
    min-width: 0;
    font-weight: 700;
  }
  .figure,
  .totals-value {
    font-variant-numeric: lining-nums tabular-nums;
    text-align: right;
  }
  .figure {
    flex: none;
    white-space: nowrap;
  }
  .non-wrapping {
    white-space: pre;
  }
  .wrapping {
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
    border-bottom: 1px solid;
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
