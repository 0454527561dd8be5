import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import NoMatchesState from '../feedback/NoMatchesState';
import SearchField from './SearchField';
import { useTextSearch } from './useTextSearch';

const getOptionTexts = option => [option.label];

/** A search field above `OptionsView`, which receives the matching `options` and the other props. */
export default function OptionSearch({ OptionsView, options, ...viewProps }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchingOptions = useTextSearch(options, getOptionTexts, query);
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
        <OptionsView options={matchingOptions} {...viewProps} />
      )}
    </>
  );
}
