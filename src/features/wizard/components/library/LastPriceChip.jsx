import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Chip from '../../../../components/buttons/Chip';
import { useFormatter } from '../../../../contexts/FormatterContext';
import { findLastPrice } from '../../../../domain/library';
import { formatAmountInput } from '../../../../domain/schemas/lineItemSchema';
import { useLibraryList } from '../../../../hooks/useLibraryList';
import { selectDraftPricing } from '../../../../store/slices/draftSlice';

/** Offers the last price of the item in the enclosing item form, while its price field is blank. */
export default function LastPriceChip() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { setValue } = useFormContext();
  const pricing = useSelector(selectDraftPricing);
  const { records } = useLibraryList('lineItems');
  const [description, unit, billingPeriod, priceText] = useWatch({
    name: ['description', 'unit', 'billingPeriod', 'unitPrice'],
  });
  if (priceText !== '') return null;

  const item = { description, unit, billingPeriod };
  const lastPrice = findLastPrice(records, item, pricing);
  if (lastPrice === null) return null;

  function fillPrice() {
    const text = formatAmountInput(lastPrice, pricing.currency, formatter);
    setValue('unitPrice', text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <View style={styles.row}>
      <Chip
        label={t('items.unpriced.useLastPrice', {
          price: formatter.formatMoney(lastPrice, pricing.currency),
        })}
        onPress={fillPrice}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
