import Big from 'big.js';
import {
  allocateAmount,
  calculatePercentage,
  roundToMinorUnits,
} from './money';
import { groupBy, sumBy } from './objects';

/** '20.0' becomes '20'. A rate's six digits survive Number. */
function normalizeRate(rate) {
  return String(Number(rate));
}

/** Returns the line's two tax rates as canonical decimal strings. */
export function getLineTaxRates(lineItem, proposal) {
  return [
    normalizeRate(lineItem.taxRate ?? proposal.taxRate),
    normalizeRate(lineItem.secondTaxRate ?? proposal.secondTaxRate ?? '0'),
  ];
}

function groupLinesByRates(pricedLines, proposal) {
  const groups = groupBy(pricedLines, ({ lineItem }) =>
    getLineTaxRates(lineItem, proposal).join(),
  );
  return [...groups]
    .map(([key, lines]) => ({
      rates: key.split(','),
      net: sumBy(lines, line => line.net),
    }))
    .sort(
      (first, second) =>
        first.rates[0] - second.rates[0] || first.rates[1] - second.rates[1],
    );
}

function calculateExactTax(base, rate, rates, pricesIncludeTax) {
  if (!pricesIncludeTax) return calculatePercentage(base, rate);
  return Big(base).times(rate).div(Big(100).plus(rates[0]).plus(rates[1]));
}

function calculateGroupTaxes(base, rates, pricesIncludeTax) {
  const taxAmounts = rates.map(rate =>
    roundToMinorUnits(calculateExactTax(base, rate, rates, pricesIncludeTax)),
  );
  const taxableAmount = pricesIncludeTax
    ? base - taxAmounts[0] - taxAmounts[1]
    : base;
  return rates.map((rate, taxIndex) => ({
    taxIndex,
    rate,
    taxableAmount,
    taxAmount: taxAmounts[taxIndex],
  }));
}

/**
 * Returns one `{ name, rate, taxableAmount, taxAmount }` per tax and non-zero
 * rate: the first tax before the second, each by ascending rate.
 * `pricedLines` are `{ lineItem, net }`; `discountAmount` is spread over them.
 */
export function calculateTaxBreakdown(proposal, pricedLines, discountAmount) {
  const groups = groupLinesByRates(pricedLines, proposal);
  const discountShares = allocateAmount(
    discountAmount,
    groups.map(group => group.net),
  );
  const groupTaxes = groups
    .flatMap(({ net, rates }, index) =>
      calculateGroupTaxes(
        net - discountShares[index],
        rates,
        proposal.pricesIncludeTax,
      ),
    )
    .filter(tax => tax.rate !== '0')
    .sort(
      (first, second) =>
        first.taxIndex - second.taxIndex || first.rate - second.rate,
    );

  const taxNames = [proposal.taxName, proposal.secondTaxName];
  const taxesByRate = groupBy(groupTaxes, tax => `${tax.taxIndex}:${tax.rate}`);
  return [...taxesByRate.values()].map(taxes => ({
    name: taxNames[taxes[0].taxIndex] || null,
    rate: taxes[0].rate,
    taxableAmount: sumBy(taxes, tax => tax.taxableAmount),
    taxAmount: sumBy(taxes, tax => tax.taxAmount),
  }));
}
