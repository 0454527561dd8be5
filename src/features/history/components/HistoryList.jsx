import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import RecyclerList from '../../../components/layout/RecyclerList';
import { useContentPadding } from '../../../components/layout/useContentPadding';
import { useToday } from '../../../hooks/useToday';
import { SPACING } from '../../../theme/metrics';
import { useHistoryFilter } from '../hooks/useHistoryFilter';
import BackupReminder from './BackupReminder';
import FreeUsageNotice from './FreeUsageNotice';
import HistoryFilters from './HistoryFilters';
import HistoryRow from './HistoryRow';
import NoResults from './NoResults';
import OverviewCard from './OverviewCard';

const getRowKey = summary => summary.id;

export default function HistoryList({ summaries }) {
  const today = useToday();
  const padding = useContentPadding({ hasFloatingButton: true });
  const filter = useHistoryFilter(summaries);
  const [openRowId, setOpenRowId] = useState(null);

  return (
    <RecyclerList
      data={filter.getMatches(filter.status)}
      keyExtractor={getRowKey}
      renderItem={({ item }) => (
        <HistoryRow
          summary={item}
          today={today}
          isOpen={item.id === openRowId}
          setOpenRowId={setOpenRowId}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <OverviewCard defaultCurrency={summaries[0].currency} />
          <BackupReminder />
          <HistoryFilters filter={filter} />
        </View>
      }
      ListFooterComponent={FreeUsageNotice}
      ListEmptyComponent={<NoResults filter={filter} />}
      contentContainerStyle={padding}
      onScrollBeginDrag={() => setOpenRowId(null)}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.xs },
});
