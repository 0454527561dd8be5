import {
  formatLineAmount,
  hasDiscount,
  hasMixedTaxRates,
  listLineTaxLabels,
} from './lineLabels';

// In rem. Rows are separate blocks, so they share columns only through fixed widths.
const CHARACTER_WIDTH = 0.56;
const COLUMN_GAP = 1.5;

/** In characters. A long unit or tax name wraps; an amount never does. */
const MAX_WRAPPING_CELL_LENGTH = 14;

function defineColumns(lineItems, context) {
  const { proposal, labels, formatAmount, t } = context;
  return [
    {
      title: t('document.columns.quantity'),
      formatCell: labels.formatQuantity,
      canWrap: true,
    },
    {
      title: t('document.columns.price'),
      formatCell: lineItem => formatAmount(lineItem.unitPrice),
    },
    lineItems.some(hasDiscount) && {
      title: t('labels.discount'),
      formatCell: lineItem =>
        hasDiscount(lineItem) ? labels.formatLineDiscount(lineItem) : '',
    },
    hasMixedTaxRates(proposal) && {
      title: t('labels.tax'),
      formatCell: lineItem => listLineTaxLabels(lineItem, context).join('\n'),
      canWrap: true,
    },
    {
      title: t('document.columns.amount'),
      formatCell: lineItem => formatLineAmount(lineItem, context),
    },
  ].filter(Boolean);
}

function getColumnWidth(texts, canWrap) {
  const textLines = texts.flatMap(text => text.split('\n'));
  const maxLength = Math.max(...textLines.map(line => line.length));
  const length = canWrap
    ? Math.min(maxLength, MAX_WRAPPING_CELL_LENGTH)
    : maxLength;
  return Number((length * CHARACTER_WIDTH + COLUMN_GAP).toFixed(2));
}

/**
 * Returns the columns after the description that `lineItems` use, each as
 * `{ title, canWrap, width, textsByLineItem }`, with `width` in rem.
 */
export function createColumns(lineItems, context) {
  return defineColumns(lineItems, context).map(
    ({ title, formatCell, canWrap }) => {
      const textsByLineItem = new Map(
        lineItems.map(lineItem => [lineItem, formatCell(lineItem)]),
      );
      const width = getColumnWidth(
        [title, ...textsByLineItem.values()],
        canWrap,
      );
      return { title, canWrap, width, textsByLineItem };
    },
  );
}
