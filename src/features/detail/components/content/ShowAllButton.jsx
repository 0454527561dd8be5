import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/buttons/Button';

/** `lines` is the result of `useCollapsedLines`. Renders nothing when they are all visible. */
export default function ShowAllButton({ lines }) {
  const { t } = useTranslation();
  const { lineCount, visibleLineItems, expandLines } = lines;
  if (visibleLineItems.length === lineCount) return null;

  return (
    <Button
      isCompact
      variant="secondary"
      label={t('detail.items.showAll', { lineCount })}
      trailingIcon={ChevronDown}
      onPress={expandLines}
    />
  );
}
