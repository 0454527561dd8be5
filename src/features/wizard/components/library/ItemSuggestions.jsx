import { useState } from 'react';
import ListGroup from '../../../../components/layout/ListGroup';
import ListRow from '../../../../components/layout/ListRow';
import { useLibrarySearch } from '../../../../components/library/useLibrarySearch';
import { MAX_SUGGESTION_COUNT } from '../../../../domain/library';
import { usePastItems } from '../../hooks/usePastItems';

/** Past items that match `query`. An empty or already chosen description gets none. */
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
  const [chosenDescription, setChosenDescription] = useState(query);
  const typedQuery = query === chosenDescription ? '' : query.trim();
  const matches = useLibrarySearch('lineItems', list.records, typedQuery);
  if (typedQuery === '' || matches.length === 0) return null;

  function handleSelect(record) {
    setChosenDescription(record.description);
    onSelect(toSuggestion(record));
  }

  return (
    <ListGroup>
      {matches.slice(0, MAX_SUGGESTION_COUNT).map(record => (
        <ListRow
          key={record.id}
          {...getRowProps(record)}
          trailing={null}
          onPress={() => handleSelect(record)}
        />
      ))}
    </ListGroup>
  );
}
