import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChipGroup from '../../../components/buttons/ChipGroup';
import SearchField from '../../../components/forms/SearchField';
import { useFormatter } from '../../../contexts/FormatterContext';
import { STATUS } from '../../../domain/status';
import { SPACING } from '../../../theme/metrics';

/** `filter` is the result of `useHistoryFilter`. */
export default function HistoryFilters({ filter }) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const options = [null, ...Object.values(STATUS)].map(status => ({
    value: status,
    label: status ? t(`common.status.${status}`) : t('history.filter.all'),
    count: formatDecimal(filter.getMatches(status).length),
  }));

  return (
    <View style={styles.filters}>
      <SearchField
        placeholder={t('history.search')}
        value={filter.query}
        onChangeText={filter.setQuery}
        onFocus={filter.startIndexing}
      />
      <ChipGroup
        isScrollable
        label={t('history.filter.label')}
        options={options}
        value={filter.status}
        onChange={filter.setStatus}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.xs },
});
