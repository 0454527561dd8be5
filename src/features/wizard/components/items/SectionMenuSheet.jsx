import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import ActionSheet from '../../../../components/layout/ActionSheet';
import { useServices } from '../../../../contexts/ServicesContext';
import { moveSection } from '../../../../domain/sections';
import { usePricingEditor } from '../../hooks/items/usePricingEditor';
import { useDraftField } from '../../hooks/useDraftField';
import { SHEET_NAMES } from './sheetNames';

export default function SectionMenuSheet({
  section,
  onAddItem,
  onDeleteSection,
  onOpenSheet,
  onClose,
}) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { updatePricing } = usePricingEditor();
  const sections = useDraftField('sections');

  function moveByOffset(offset) {
    updatePricing(pricing => moveSection(pricing, section.id, offset));
    haptics.notifySelection();
  }

  const actions = [
    {
      label: t('items.add'),
      icon: Plus,
      onPress: () => onAddItem({ sectionId: section.id }),
    },
    {
      label: t('items.section.rename'),
      icon: Pencil,
      onPress: () => onOpenSheet(SHEET_NAMES.SECTION_EDITOR, { section }),
    },
    {
      label: t('items.moveUp'),
      icon: ArrowUp,
      isDisabled: section === sections[0],
      onPress: () => moveByOffset(-1),
    },
    {
      label: t('items.moveDown'),
      icon: ArrowDown,
      isDisabled: section === sections.at(-1),
      onPress: () => moveByOffset(1),
    },
    {
      label: t('items.section.delete'),
      subtitle: t('items.section.deleteHint'),
      icon: Trash,
      isDestructive: true,
      onPress: () => onDeleteSection(section.id),
    },
  ];

  return (
    <ActionSheet title={section.title} actions={actions} onClose={onClose} />
  );
}
