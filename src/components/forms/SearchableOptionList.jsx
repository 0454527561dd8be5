import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { createMatchKey } from '../../domain/matchKey';
import Notice from '../feedback/Notice';
import OptionList from './OptionList';
import SearchField from './SearchField';

export default function SearchableOptionList({ options, ...listProps }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searchText = createMatchKey(query);
  const matchingOptions = options.filter(option =>
    createMatchKey(option.label).includes(searchText),
  );
  return (
    <>
      <SearchField
        placeholder={t('common.search')}
        value={query}
        onChangeText={setQuery}
      />
      {matchingOptions.length === 0 && (
        <Notice tone="neutral" message={t('common.noMatches')} />
      )}
      <ScrollView keyboardShouldPersistTaps="handled">
        <OptionList options={matchingOptions} {...listProps} />
      </ScrollView>
    </>
  );
}
