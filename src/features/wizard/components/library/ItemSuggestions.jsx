import ListGroup from '../../../../components/layout/ListGroup';
import ListRow from '../../../../components/layout/ListRow';
import { useLibrarySearch } from '../../../../components/library/useLibrarySearch';
import { MAX_SUGGESTION_COUNT } from '../../../../domain/library';
import { usePastItems } from '../../hooks/usePastItems';

/** Past items that match `query`. An empty query gets none. */
export default function ItemSuggestions({
  query,
  currency,
  pricesIncludeTax,
  onSelect,
}) {
  const { list, toSuggestion, getRowProps } = usePastItems(
    currency,
    pricesIncludeTax,
  );
  const matches = useLibrarySearch('lineItems', list.records, query);
  if (query.trim() === '' || matches.length === 0) return null;

  return (
    <ListGroup>
      {matches.slice(0, MAX_SUGGESTION_COUNT).map(record => (
        <ListRow
          key={record.id}
          {...getRowProps(record)}
          trailing={null}
          onPress={() => onSelect(toSuggestion(record))}
        />
      ))}
    </ListGroup>
  );
}
