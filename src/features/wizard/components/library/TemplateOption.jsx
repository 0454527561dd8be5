import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import File from 'lucide-react-native/icons/file';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../../components/layout/ListRow';
import TemplateRow from '../../../../components/library/TemplateRow';
import Icon from '../../../../components/text/Icon';

/** A `template` of null is the option to use none. */
export default function TemplateOption({
  template,
  selectedTemplate,
  onSelect,
}) {
  const { t } = useTranslation();
  const isSelected = template?.id === selectedTemplate?.id;
  const radioProps = {
    role: 'radio',
    'aria-checked': isSelected,
    trailing: (
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        size="lg"
        color={isSelected ? 'primary' : 'fieldOutline'}
      />
    ),
    onPress: () => onSelect(template),
  };

  return template ? (
    <TemplateRow template={template} {...radioProps} />
  ) : (
    <ListRow icon={File} title={t('templates.picker.none')} {...radioProps} />
  );
}
