import { useTranslation } from 'react-i18next';
import ListGroup from '../../../../components/layout/ListGroup';
import ClientRow from '../../../../components/library/ClientRow';
import { pickFields } from '../../../../domain/objects';
import { CLIENT_FIELDS } from '../../../../domain/proposal';
import { useLibraryList } from '../../../../hooks/useLibraryList';
import { useSuggestions } from '../../hooks/library/useSuggestions';

/** Recent clients for an empty `query`, and matches otherwise. */
export default function ClientSuggestions({ query, onSelect }) {
  const { t } = useTranslation();
  const { records } = useLibraryList('clients');
  const clients = useSuggestions('clients', records, query);
  if (clients.length === 0) return null;

  return (
    <ListGroup title={query === '' && t('library.clients.recent')}>
      {clients.map(client => (
        <ClientRow
          key={client.id}
          client={client}
          trailing={null}
          onPress={() => onSelect(pickFields(client, CLIENT_FIELDS))}
        />
      ))}
    </ListGroup>
  );
}
