import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/layout/ListRow';
import { useLabels } from '../../../components/proposal/useLabels';

export default function SavedLineItemRow({ item, onPress }) {
  const { t } = useTranslation();
  const labels = useLabels();
  const subtitleParts = [
    item.unitPrice > 0
      ? labels.formatAmount(item.unitPrice, item.currency, item.billingPeriod)
      : t('library.lineItems.noPrice'),
    item.unit,
    item.pricesIncludeTax && t('library.lineItems.includesTax'),
  ];
  return (
    <ListRow
      title={item.description}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}
