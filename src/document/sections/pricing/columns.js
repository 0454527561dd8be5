import { hasDiscount } from '../../../domain/lineItems';
import { hasMixedTaxRates, listLineTaxLabels } from './lineLabels';

// In rem. Rows are separate blocks, so they share columns only through fixed widths.
const CHARACTER_WIDTH = 0.56;
const COLUMN_GAP = 1.8;

/** In characters. A long unit or tax name wraps; an amount never does. */
const MAX_WRAPPING_CELL_LENGTH = 14;

/** Beside a tax column there is no room for a discount column, so a discount goes under its price. */
function definePriceColumns(
  lineItems,
  hasTaxColumn,
  { labels, formatAmount, t },
) {
  const title = t('document.columns.price');
  const formatPrice = lineItem => formatAmount(lineItem.unitPrice);
  const formatDiscount = lineItem =>
    hasDiscount(lineItem) ? labels.formatLineDiscount(lineItem) : '';

  if (hasTaxColumn || !lineItems.some(hasDiscount)) {
    const formatCell = lineItem =>
      `${formatPrice(lineItem)}\n${formatDiscount(lineItem)}`.trim();
    return [{ title, formatCell }];
  }
  return [
    { title, formatCell: formatPrice },
    { title: t('labels.discount'), formatCell: formatDiscount },
  ];
}

function defineColumns(lineItems, context) {
  const { proposal, labels, t } = context;
  const hasTaxColumn = hasMixedTaxRates(proposal);
  return [
    {
      title: t('document.columns.quantity'),
      formatCell: labels.formatQuantity,
      canWrap: true,
    },
    ...definePriceColumns(lineItems, hasTaxColumn, context),
    hasTaxColumn && {
      title: t('labels.tax'),
      formatCell: lineItem => listLineTaxLabels(lineItem, context).join('\n'),
      canWrap: true,
    },
    {
      title: t('document.columns.amount'),
      formatCell: lineItem =>
        labels.formatLineAmount(lineItem, proposal.currency),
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
 * `{ className, title, canWrap, width, textsByLineItem }`, with `width` in rem.
 */
export function createColumns(lineItems, context) {
  return defineColumns(lineItems, context).map(
    ({ title, formatCell, canWrap }, index) => {
      const textsByLineItem = new Map(
        lineItems.map(lineItem => [lineItem, formatCell(lineItem)]),
      );
      const width = getColumnWidth(
        [title, ...textsByLineItem.values()],
        canWrap,
      );
      const className = `column-${index}`;
      return { className, title, canWrap, width, textsByLineItem };
    },
  );
}
