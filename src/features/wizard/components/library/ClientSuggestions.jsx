import { useTranslation } from 'react-i18next';
import ListGroup from '../../../../components/layout/ListGroup';
import ClientRow from '../../../../components/library/ClientRow';
import { useLibrarySearch } from '../../../../components/library/useLibrarySearch';
import { MAX_SUGGESTION_COUNT } from '../../../../domain/library';
import { pickFields } from '../../../../domain/objects';
import { CLIENT_FIELDS } from '../../../../domain/proposal';
import { useLibraryList } from '../../../../hooks/useLibraryList';

/** Recent clients for an empty `query`, and matches otherwise. */
export default function ClientSuggestions({ query, onSelect }) {
  const { t } = useTranslation();
  const { records } = useLibraryList('clients');
  const matches = useLibrarySearch('clients', records, query);
  if (matches.length === 0) return null;

  return (
    <ListGroup title={query === '' && t('library.clients.recent')}>
      {matches.slice(0, MAX_SUGGESTION_COUNT).map(client => (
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
