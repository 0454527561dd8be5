import Heading from 'lucide-react-native/icons/heading';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Percent from 'lucide-react-native/icons/percent';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ActionSheet from '../../../../components/layout/ActionSheet';
import { selectIsRecurringOnly } from '../../../../store/selectors/itemSelectors';
import { SHEET_NAMES } from './sheetNames';

export default function ListMenuSheet({ onOpenSheet, onClose }) {
  const { t } = useTranslation();
  const isRecurringOnly = useSelector(selectIsRecurringOnly);
  const actions = [
    {
      label: t('items.addFromPast'),
      icon: ListPlus,
      onPress: () => onOpenSheet(SHEET_NAMES.PAST_ITEMS),
    },
    {
      label: t('items.section.add'),
      subtitle: t('items.section.addHint'),
      icon: Heading,
      onPress: () => onOpenSheet(SHEET_NAMES.SECTION_EDITOR),
    },
    !isRecurringOnly && {
      label: t('items.discount.title'),
      subtitle: t('items.discount.menuHint'),
      icon: Percent,
      onPress: () => onOpenSheet(SHEET_NAMES.DISCOUNT),
    },
  ];

  return (
    <ActionSheet
      title={t('common.moreActions')}
      actions={actions.filter(Boolean)}
      onClose={onClose}
    />
  );
}
