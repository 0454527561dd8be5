import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import RecyclerList from '../../../components/layout/RecyclerList';
import { useContentPadding } from '../../../components/layout/useContentPadding';
import { FREE_LIMITS } from '../../../domain/limits';
import { useToday } from '../../../hooks/useToday';
import { selectHasAllSummaries } from '../../../store/slices/historySlice';
import { SPACING } from '../../../theme/metrics';
import { useHistoryFilter } from '../hooks/useHistoryFilter';
import BackupReminder from './BackupReminder';
import FreeUsageNotice from './FreeUsageNotice';
import HistoryFilters from './HistoryFilters';
import HistoryOverviewCard from './HistoryOverviewCard';
import HistoryRow from './HistoryRow';
import NoResults from './NoResults';
import RemainingRowsStatus from './RemainingRowsStatus';

const getRowKey = summary => summary.id;

export default function HistoryList({ summaries }) {
  const today = useToday();
  const padding = useContentPadding({ hasFloatingButton: true });
  const filter = useHistoryFilter(summaries);
  const listRef = useRef(null);
  const openRowRef = useRef(null);
  const hasAllSummaries = useSelector(selectHasAllSummaries);
  // After a lapse or a restore, the end of the list can be far off screen.
  const isUsageInHeader = summaries.length > FREE_LIMITS.proposal;

  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [filter.query]);

  return (
    <RecyclerList
      ref={listRef}
      data={filter.getMatches(filter.status)}
      keyExtractor={getRowKey}
      renderItem={({ item }) => (
        <HistoryRow summary={item} today={today} openRowRef={openRowRef} />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {/* A search needs the space above the keyboard for its results. */}
          {filter.query === '' && (
            <>
              <HistoryOverviewCard defaultCurrency={summaries[0].currency} />
              {isUsageInHeader && <FreeUsageNotice />}
              <BackupReminder />
            </>
          )}
          <HistoryFilters filter={filter} />
        </View>
      }
      ListFooterComponent={
        <>
          {!hasAllSummaries && <RemainingRowsStatus />}
          {!isUsageInHeader && <FreeUsageNotice />}
        </>
      }
      ListEmptyComponent={
        hasAllSummaries ? <NoResults filter={filter} /> : null
      }
      contentContainerStyle={padding}
      onScrollBeginDrag={() => openRowRef.current?.close()}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.xs },
});
