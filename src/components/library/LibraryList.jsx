import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import List from 'lucide-react-native/icons/list';
import Users from 'lucide-react-native/icons/users';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import EmptyState from '../feedback/EmptyState';
import ErrorState from '../feedback/ErrorState';
import LoadingState from '../feedback/LoadingState';
import NoMatchesState from '../feedback/NoMatchesState';
import SearchField from '../forms/SearchField';
import CardList from '../layout/CardList';
import ScrollBody from '../layout/ScrollBody';
import { useLibrarySearch } from './useLibrarySearch';

const ICONS = { clients: Users, lineItems: List, templates: LayoutTemplate };

/** One library list with its search and its loading, empty and error states. `list` is the result of `useLibraryList`. */
export default function LibraryList({ listName, list, ...cardListProps }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useLibrarySearch(listName, list.records, query);
  const listRef = useRef(null);

  function changeQuery(nextQuery) {
    setQuery(nextQuery);
    listRef.current?.scrollToTop({ animated: false });
  }

  if (list.hasFailed) {
    return (
      <ScrollBody contentContainerStyle={styles.state}>
        <ErrorState
          title={t('library.loadFailed.title')}
          message={t('library.loadFailed.message')}
          onRetry={list.retry}
        />
      </ScrollBody>
    );
  }
  if (list.records.length === 0) {
    return list.isComplete ? (
      <ScrollBody contentContainerStyle={styles.state}>
        <EmptyState
          icon={ICONS[listName]}
          title={t(`library.${listName}.emptyTitle`)}
          message={t(`library.${listName}.emptyMessage`)}
        />
      </ScrollBody>
    ) : (
      <LoadingState />
    );
  }

  return (
    <>
      <SearchField
        placeholder={t(`library.${listName}.search`)}
        value={query}
        onChangeText={changeQuery}
      />
      {matches.length > 0 && (
        <CardList
          ref={listRef}
          title={t(`library.${listName}.count`, { count: matches.length })}
          records={matches}
          {...cardListProps}
        />
      )}
      {matches.length === 0 && list.isComplete && <NoMatchesState />}
    </>
  );
}

const styles = StyleSheet.create({
  state: { paddingHorizontal: 0 },
});
