import TemplateRow from '../../../components/library/TemplateRow';
import LibraryScreen from '../components/LibraryScreen';
import RenameTemplateSheet from '../components/RenameTemplateSheet';

export default function TemplatesScreen() {
  return (
    <LibraryScreen
      listName="templates"
      renderRow={(template, onPress) => (
        <TemplateRow template={template} onPress={onPress} />
      )}
      Editor={RenameTemplateSheet}
    />
  );
}
