import { getLineTaxRates } from '../../../domain/taxes';

export function hasMixedTaxRates(proposal) {
  const ratePairs = proposal.lineItems.map(lineItem =>
    getLineTaxRates(lineItem, proposal).join(),
  );
  return new Set(ratePairs).size > 1;
}

/** Returns `{ name, rate }` for each tax that the line is charged. */
export function listLineTaxes(lineItem, proposal) {
  const names = [proposal.taxName, proposal.secondTaxName];
  return getLineTaxRates(lineItem, proposal)
    .map((rate, index) => ({ name: names[index], rate }))
    .filter(({ rate }) => rate !== '0');
}

/** ['GST 5%', 'QST 9.975%'], or ['No tax']. */
export function listLineTaxLabels(lineItem, { proposal, labels, t }) {
  const taxes = listLineTaxes(lineItem, proposal);
  return taxes.length > 0 ? taxes.map(labels.formatTax) : [t('labels.noTax')];
}
