import Building from 'lucide-react-native/icons/building-2';
import FileText from 'lucide-react-native/icons/file-text';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import List from 'lucide-react-native/icons/list';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import ListGroup from '../../../components/layout/ListGroup';
import ListRow from '../../../components/layout/ListRow';
import Footnote from '../../../components/text/Footnote';
import { useFormatter } from '../../../contexts/FormatterContext';

const RECORD_ICONS = {
  proposals: FileText,
  profiles: Building,
  savedClients: Users,
  savedLineItems: List,
  templates: LayoutTemplate,
};

export default function BackupContents({ recordCounts }) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  return (
    <>
      <ListGroup title={t('backup.create.contents')}>
        {Object.entries(RECORD_ICONS).map(([recordType, icon]) => (
          <ListRow
            key={recordType}
            accessible
            icon={icon}
            title={t(`backup.records.${recordType}`)}
            value={recordCounts && formatDecimal(recordCounts[recordType])}
          />
        ))}
      </ListGroup>
      <Footnote>{t('backup.create.alsoIncluded')}</Footnote>
    </>
  );
}
