import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import Notice from '../../../../components/feedback/Notice';
import { selectUnpricedLineItems } from '../../../../store/selectors/itemSelectors';
import { SHEET_NAMES } from './sheetNames';

/** Can be dismissed, because a line may be free on purpose. */
export default function UnpricedNotice({ onOpenSheet }) {
  const { t } = useTranslation();
  const lineItems = useSelector(selectUnpricedLineItems, shallowEqual);
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed || lineItems.length === 0) return null;

  return (
    <Notice
      tone="accent"
      icon={Tag}
      message={t('items.unpriced.message', { count: lineItems.length })}
      action={{
        label: t('items.unpriced.action'),
        onPress: () => onOpenSheet(SHEET_NAMES.UNPRICED_ITEMS, { lineItems }),
      }}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
