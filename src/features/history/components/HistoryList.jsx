import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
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

// FlashList would otherwise follow a visible row when an edit or a filter moves it.
const NO_SCROLL_ANCHORING = { disabled: true };

const getRowKey = summary => summary.id;

export default function HistoryList({ summaries }) {
  const today = useToday();
  const padding = useContentPadding({ hasFloatingButton: true });
  const filter = useHistoryFilter(summaries);
  const [openRowId, setOpenRowId] = useState(null);

  return (
    <FlashList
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
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => setOpenRowId(null)}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.xs },
});
