import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { createTextSearch } from '../../domain/search';
import NoMatchesState from '../feedback/NoMatchesState';
import OptionList from './OptionList';
import SearchField from './SearchField';

const getOptionTexts = option => [option.label];

export default function SearchableOptionList({ options, ...listProps }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searchOptions = createTextSearch(options, getOptionTexts);
  const matchingOptions = searchOptions(query);
  return (
    <>
      <SearchField
        placeholder={t('common.search')}
        value={query}
        onChangeText={setQuery}
      />
      {matchingOptions.length === 0 ? (
        <NoMatchesState />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          <OptionList options={matchingOptions} {...listProps} />
        </ScrollView>
      )}
    </>
  );
}
