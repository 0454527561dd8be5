import File from 'lucide-react-native/icons/file';
import { useTranslation } from 'react-i18next';
import RadioIcon from '../../../../components/forms/RadioIcon';
import ListRow from '../../../../components/layout/ListRow';
import TemplateRow from '../../../../components/library/TemplateRow';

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
    trailing: <RadioIcon isSelected={isSelected} />,
    onPress: () => onSelect(template),
  };

  return template ? (
    <TemplateRow template={template} {...radioProps} />
  ) : (
    <ListRow icon={File} title={t('templates.picker.none')} {...radioProps} />
  );
}
