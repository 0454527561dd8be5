import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RetryNotice from '../../../../components/feedback/RetryNotice';
import ListGroup from '../../../../components/layout/ListGroup';
import ListRow from '../../../../components/layout/ListRow';
import { useLibraryList } from '../../../../hooks/useLibraryList';
import TemplateOption from './TemplateOption';
import TemplateSheet from './TemplateSheet';

const RECENT_TEMPLATE_COUNT = 3;

/** Returns the selected template, the newest saved ones, and null for none. With no template, there is no choice to show. */
function listOptions(savedTemplates, selectedTemplate) {
  const templates = savedTemplates.slice(0, RECENT_TEMPLATE_COUNT);
  if (
    selectedTemplate &&
    !templates.some(({ id }) => id === selectedTemplate.id)
  )
    templates.unshift(selectedTemplate);
  return templates.length > 0 ? [...templates, null] : [];
}

export default function TemplatePicker({
  selectedTemplate,
  isInitiallyOpen = false,
  onSelect,
}) {
  const { t } = useTranslation();
  const { records, hasFailed, retry } = useLibraryList('templates');
  const [isSheetVisible, setIsSheetVisible] = useState(isInitiallyOpen);

  return (
    <>
      <ListGroup title={t('templates.picker.title')}>
        {listOptions(records, selectedTemplate).map(template => (
          <TemplateOption
            key={template?.id ?? 'none'}
            template={template}
            selectedTemplate={selectedTemplate}
            onSelect={onSelect}
          />
        ))}
        <ListRow
          icon={LayoutGrid}
          title={t('templates.picker.browse')}
          subtitle={t('templates.picker.browseHint')}
          onPress={() => setIsSheetVisible(true)}
        />
      </ListGroup>
      {hasFailed && (
        <RetryNotice
          message={t('templates.picker.loadFailed')}
          onRetry={retry}
        />
      )}
      {isSheetVisible && (
        <TemplateSheet
          savedTemplates={records}
          selectedTemplate={selectedTemplate}
          onSelect={onSelect}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
