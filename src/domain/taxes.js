import Big from 'big.js';
import { allocateAmount, roundToMinorUnits } from './money';
import { groupBy, sumBy } from './objects';

/** Returns the line's two tax rates as canonical decimal strings. A rate's six digits survive Number. */
export function getLineTaxRates(lineItem, proposal) {
  return [
    lineItem.taxRate ?? proposal.taxRate,
    lineItem.secondTaxRate ?? proposal.secondTaxRate ?? '0',
  ].map(rate => String(Number(rate)));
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

function calculateGroupTaxes(base, rates, pricesIncludeTax) {
  const divisor = pricesIncludeTax
    ? Big(100).plus(rates[0]).plus(rates[1])
    : 100;
  const taxAmounts = rates.map(rate =>
    roundToMinorUnits(Big(base).times(rate).div(divisor)),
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
