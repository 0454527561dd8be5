import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createTextSearch } from '../../domain/search';
import NoMatchesState from '../feedback/NoMatchesState';
import SearchField from './SearchField';

const getOptionTexts = option => [option.label];

/** A search field above `OptionsView`, which receives the matching `options` and the other props. */
export default function OptionSearch({ OptionsView, options, ...viewProps }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchingOptions = useMemo(
    () => createTextSearch(options, getOptionTexts)(query),
    [options, query],
  );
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
