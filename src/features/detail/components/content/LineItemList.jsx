import List from 'lucide-react-native/icons/list';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Divider from '../../../../components/layout/Divider';
import RecyclerList from '../../../../components/layout/RecyclerList';
import { useContentPadding } from '../../../../components/layout/useContentPadding';
import AppText from '../../../../components/text/AppText';
import { groupBy } from '../../../../domain/objects';
import { isLineCounted } from '../../../../domain/totals';
import { SPACING } from '../../../../theme/metrics';
import { useCollapsedLines } from '../../hooks/useCollapsedLines';
import HeadingSegment from './HeadingSegment';
import LineItemSegment from './LineItemSegment';
import ShowAllButton from './ShowAllButton';
import TotalsSegment from './TotalsSegment';

// Ends the items card and starts the options card. Every other row is a line item.
const TOTALS_ROW = { id: 'totals' };

/**
 * A screen's scrolling body: `header`, a card of the lines that count, a card of
 * the unselected options, then `children`. The two cards are drawn in segments,
 * so that their lines can be virtualized.
 */
export default function LineItemList({
  proposal,
  totals,
  selectedLineItemIds,
  header,
  children,
}) {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const groups = groupBy(proposal.lineItems, lineItem =>
    isLineCounted(lineItem, selectedLineItemIds) ? 'counted' : 'optional',
  );
  const countedLines = useCollapsedLines(groups.get('counted'));
  const optionalLines = useCollapsedLines(groups.get('optional'));
  const rows = [
    ...countedLines.visibleLineItems,
    TOTALS_ROW,
    ...optionalLines.visibleLineItems,
  ];

  /** Returns the section that starts at the row `index`, if any. Options have no sections. */
  function findStartingSection(index) {
    const lineItems = countedLines.visibleLineItems;
    const sectionId = lineItems[index]?.sectionId;
    if (sectionId === lineItems[index - 1]?.sectionId) return undefined;
    return proposal.sections.find(({ id }) => id === sectionId);
  }

  function renderRow({ item, index }) {
    if (item === TOTALS_ROW) {
      return (
        <View style={styles.cards}>
          <TotalsSegment proposal={proposal} totals={totals}>
            <ShowAllButton lines={countedLines} />
          </TotalsSegment>
          {groups.has('optional') && (
            <HeadingSegment
              icon={ListPlus}
              title={t('document.options')}
              subtitle={t('detail.items.optionsHint')}
            />
          )}
        </View>
      );
    }
    return (
      <LineItemSegment
        lineItem={item}
        section={findStartingSection(index)}
        isLast={item === rows.at(-1)}
        isSelected={selectedLineItemIds.includes(item.id)}
        proposal={proposal}
        totals={totals}
      />
    );
  }

  return (
    <RecyclerList
      data={rows}
      keyExtractor={row => row.id}
      getItemType={row => (row === TOTALS_ROW ? 'totals' : 'lineItem')}
      renderItem={renderRow}
      contentContainerStyle={contentPadding}
      ListHeaderComponent={
        <View style={styles.cards}>
          {header}
          <HeadingSegment icon={List} title={t('detail.items.title')}>
            {proposal.lineItems.length === 0 && (
              <>
                <Divider />
                <AppText color="onSurfaceVariant">
                  {t('proposal.missing.lineItems')}
                </AppText>
              </>
            )}
          </HeadingSegment>
        </View>
      }
      ListFooterComponent={
        <View style={[styles.cards, styles.footer]}>
          <ShowAllButton lines={optionalLines} />
          {children}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
  footer: { paddingTop: SPACING.md },
});
