import { useTranslation } from 'react-i18next';
import ListGroup from '../../../../components/layout/ListGroup';
import Sheet from '../../../../components/layout/Sheet';
import {
  BUILT_IN_TEMPLATE_IDS,
  createBuiltInTemplate,
} from '../../../../domain/builtInTemplates';
import TemplateOption from './TemplateOption';

export default function TemplateSheet({
  savedTemplates,
  selectedTemplate,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const builtInTemplates = BUILT_IN_TEMPLATE_IDS.map(templateId =>
    createBuiltInTemplate(templateId, t),
  );

  function handleSelect(template) {
    onClose();
    onSelect(template);
  }

  const renderOption = template => (
    <TemplateOption
      key={template.id}
      template={template}
      selectedTemplate={selectedTemplate}
      onSelect={handleSelect}
    />
  );

  return (
    <Sheet title={t('library.templates.title')} onClose={onClose}>
      {savedTemplates.length > 0 && (
        <ListGroup title={t('templates.picker.saved')}>
          {savedTemplates.map(renderOption)}
        </ListGroup>
      )}
      <ListGroup title={t('templates.picker.builtIn')}>
        {builtInTemplates.map(renderOption)}
      </ListGroup>
    </Sheet>
  );
}
