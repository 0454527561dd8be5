import { useTranslation } from 'react-i18next';
import { hasDiscount } from '../../domain/lineItems';
import { getLineTaxMode, TAX_MODES } from '../../domain/lineTaxMode';
import { useLabels } from './useLabels';

const NO_BREAK_SPACE = '\u00a0';

/** Returns the texts of a line's summary. `discount` and `note` are null when they do not apply. */
export function useLineItemTexts(
  lineItem,
  { currency, taxName, secondTaxName },
  { isSelected, hasOptionNote = true } = {},
) {
  const { t } = useTranslation();
  const labels = useLabels();

  function describeOwnTax() {
    if (getLineTaxMode(lineItem) === TAX_MODES.NONE) return t('items.notTaxed');
    return [
      { name: taxName, rate: lineItem.taxRate },
      { name: secondTaxName, rate: lineItem.secondTaxRate },
    ]
      .filter(({ rate }) => rate !== null)
      .map(labels.formatTax)
      .join(' + ');
  }

  function describeOption() {
    return isSelected ? t('items.selectedOption') : t('items.notInTotal');
  }

  const unitPrice = labels.formatAmount(lineItem.unitPrice, currency);
  const notes = [
    describeOwnTax(),
    lineItem.isOptional && hasOptionNote && describeOption(),
  ];
  return {
    calculation: `${labels.formatQuantity(lineItem)} × ${unitPrice}`,
    discount: hasDiscount(lineItem)
      ? labels.formatLineDiscount(lineItem).replace(/ /g, NO_BREAK_SPACE)
      : null,
    note: notes.filter(Boolean).join(' · ') || null,
    amount: labels.formatLineAmount(lineItem, currency),
  };
}
