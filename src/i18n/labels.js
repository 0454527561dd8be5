import {
  calculateLineNet,
  getDisplayTotals,
  isRecurringOnly,
} from '../domain/totals';

/** Returns the wording of amounts and taxes that screens and documents share. */
export function createLabels(t, formatter) {
  // Many lines share one discount, and translating it for each is slow.
  const discountLabels = new Map();

  /** "£144.00", or "£144.00 a month" with a `billingPeriod`. */
  function formatAmount(amount, currency, billingPeriod) {
    const money = formatter.formatMoney(amount, currency);
    return billingPeriod
      ? t(`labels.amountPerPeriod.${billingPeriod}`, { amount: money })
      : money;
  }

  function formatDisplayTotals(displayTotals, currency) {
    return displayTotals
      .map(({ amount, billingPeriod }) =>
        formatAmount(amount, currency, billingPeriod),
      )
      .join(' + ');
  }

  function formatTotal(totals, currency) {
    return formatDisplayTotals(getDisplayTotals(totals), currency);
  }

  /** "VAT 20%". */
  function formatTax({ name, rate }) {
    return `${name || t('labels.tax')} ${formatter.formatPercent(rate)}`;
  }

  /** "GBP · VAT 20%", "CAD · GST 5% + QST 9.975%" or "EUR · No tax". */
  function formatCurrencyAndTax({
    currency,
    taxName,
    taxRate,
    secondTaxName,
    secondTaxRate,
  }) {
    const taxes = [
      { name: taxName, rate: taxRate },
      { name: secondTaxName, rate: secondTaxRate },
    ].filter(({ rate }) => Number(rate) > 0);
    return `${currency} · ${taxes.map(formatTax).join(' + ') || t('labels.noTax')}`;
  }

  /** "40 hours". */
  function formatQuantity({ quantity, unit }) {
    const quantityText = formatter.formatDecimal(quantity);
    return unit ? `${quantityText} ${unit}` : quantityText;
  }

  function formatLineAmount(lineItem, currency) {
    return formatAmount(
      calculateLineNet(lineItem),
      currency,
      lineItem.billingPeriod,
    );
  }

  /** "10% off". */
  function formatLineDiscount({ discountPct }) {
    if (!discountLabels.has(discountPct)) {
      const percent = formatter.formatPercent(discountPct);
      discountLabels.set(discountPct, t('labels.percentOff', { percent }));
    }
    return discountLabels.get(discountPct);
  }

  /** "VAT 10% on €19,157.90". A single tax on the whole subtotal does not repeat it. */
  function formatTaxRowLabel(tax, { currency, pricesIncludeTax }, totals) {
    const isBaseImplied =
      totals.taxBreakdown.length === 1 && tax.taxableAmount === totals.subtotal;
    const label = isBaseImplied
      ? formatTax(tax)
      : t('labels.taxOnBase', {
          tax: formatTax(tax),
          base: formatAmount(tax.taxableAmount, currency),
        });
    return pricesIncludeTax ? t('labels.includedTax', { tax: label }) : label;
  }

  /** Returns the `{ label, value }` rows above the total: subtotal, overall discount and taxes. */
  function listBreakdownRows(proposal, totals) {
    if (isRecurringOnly(totals)) {
      return totals.recurringTotals.flatMap(periodTotals =>
        listPeriodRows(proposal, periodTotals),
      );
    }
    return listPeriodRows(proposal, totals);
  }

  function listPeriodRows(proposal, totals) {
    const formatValue = amount =>
      formatAmount(amount, proposal.currency, totals.billingPeriod);
    const rows = [
      { label: t('labels.subtotal'), value: formatValue(totals.subtotal) },
    ];
    if (totals.appliedDiscountAmount > 0) {
      const label = proposal.overallDiscountPct
        ? t('labels.percentDiscount', {
            percent: formatter.formatPercent(proposal.overallDiscountPct),
          })
        : t('labels.discount');
      rows.push({
        label,
        value: `−${formatValue(totals.appliedDiscountAmount)}`,
      });
    }
    for (const tax of totals.taxBreakdown) {
      rows.push({
        label: formatTaxRowLabel(tax, proposal, totals),
        value: formatValue(tax.taxAmount),
      });
    }
    return rows;
  }

  /** Returns the lines under the total: "then £144.00 a month", "plus £24.00 a year". */
  function listRecurringNotes({ currency }, totals) {
    if (isRecurringOnly(totals)) return [];
    return totals.recurringTotals.map(({ total, billingPeriod }, index) =>
      t(index === 0 ? 'labels.thenAmount' : 'labels.plusAmount', {
        amount: formatAmount(total, currency, billingPeriod),
      }),
    );
  }

  return {
    formatAmount,
    formatDisplayTotals,
    formatTotal,
    formatTax,
    formatCurrencyAndTax,
    formatQuantity,
    formatLineAmount,
    formatLineDiscount,
    listBreakdownRows,
    listRecurringNotes,
  };
}
