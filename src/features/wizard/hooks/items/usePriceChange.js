import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../../components/feedback/useConfirmation';
import { useFormatter } from '../../../../contexts/FormatterContext';
import {
  changesPriceMeaning,
  findFirstPrice,
  rescaleAmount,
  rescalePrices,
} from '../../../../domain/priceChange';
import { useLimitCheck } from './useLimitCheck';

/**
 * Returns `confirmPriceChange(pricing, requestedChanges)`, which asks before existing
 * prices change meaning. It resolves to `requestedChanges` plus the rescaled amounts,
 * or to null when the user declines or a limit would be exceeded.
 */
export function usePriceChange() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const requestConfirmation = useConfirmation();
  const checkLimits = useLimitCheck();

  function describeCurrencyChange(pricing, { currency }) {
    const oldPrice = findFirstPrice(pricing);
    const newPrice = rescaleAmount(oldPrice, pricing.currency, currency);
    return t('items.priceChange.currency', {
      oldPrice: formatter.formatMoney(oldPrice, pricing.currency),
      newPrice: formatter.formatMoney(newPrice, currency),
    });
  }

  function describeTaxChange({ pricesIncludeTax }) {
    return pricesIncludeTax
      ? t('items.priceChange.taxIncluded')
      : t('items.priceChange.taxAdded');
  }

  function buildConfirmation(pricing, nextPricing) {
    const { currency, pricesIncludeTax } = nextPricing;
    const hasNewCurrency = currency !== pricing.currency;
    const hasNewTaxMode = pricesIncludeTax !== pricing.pricesIncludeTax;
    const sentences = [
      hasNewCurrency && describeCurrencyChange(pricing, nextPricing),
      hasNewTaxMode && describeTaxChange(nextPricing),
    ];
    return {
      title: hasNewCurrency
        ? t('items.priceChange.currencyTitle', { currency })
        : t('items.priceChange.taxTitle'),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('items.priceChange.confirm'),
    };
  }

  return async function confirmPriceChange(pricing, requestedChanges) {
    const changes = {
      ...requestedChanges,
      ...rescalePrices(pricing, requestedChanges.currency ?? pricing.currency),
    };
    const nextPricing = { ...pricing, ...changes };
    if (!checkLimits(nextPricing)) return null;
    if (!changesPriceMeaning(pricing, nextPricing)) return changes;

    const isConfirmed = await requestConfirmation(
      buildConfirmation(pricing, nextPricing),
    );
    return isConfirmed ? changes : null;
  };
}
