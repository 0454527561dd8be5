import ChevronDown from 'lucide-react-native/icons/chevron-down';
import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../../components/buttons/Button';
import CardSegment from '../../../../components/layout/CardSegment';
import Divider from '../../../../components/layout/Divider';
import RecyclerList from '../../../../components/layout/RecyclerList';
import { useContentPadding } from '../../../../components/layout/useContentPadding';
import TotalsSummary from '../../../../components/proposal/TotalsSummary';
import AppText from '../../../../components/text/AppText';
import { SPACING } from '../../../../theme/metrics';
import CardHeading from './CardHeading';
import LineItemSegment from './LineItemSegment';

// Keeps the totals and the cards below them within reach on a long proposal.
const COLLAPSED_LINE_COUNT = 12;

/**
 * A screen's scrolling body: `header`, the items card, then `children`.
 * The card is drawn in segments, so that its lines can be virtualized.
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
  const [isExpanded, setIsExpanded] = useState(false);
  const { lineItems, sections, taxNote } = proposal;
  const isCollapsed = !isExpanded && lineItems.length > COLLAPSED_LINE_COUNT;

  function renderLineItem({ item: lineItem, index }) {
    const startsSection =
      lineItem.sectionId !== lineItems[index - 1]?.sectionId;
    return (
      <LineItemSegment
        lineItem={lineItem}
        section={
          startsSection && sections.find(({ id }) => id === lineItem.sectionId)
        }
        isSelected={selectedLineItemIds.includes(lineItem.id)}
        proposal={proposal}
        totals={totals}
      />
    );
  }

  return (
    <RecyclerList
      data={isCollapsed ? lineItems.slice(0, COLLAPSED_LINE_COUNT) : lineItems}
      keyExtractor={lineItem => lineItem.id}
      renderItem={renderLineItem}
      contentContainerStyle={contentPadding}
      ListHeaderComponent={
        <View style={styles.cards}>
          {header}
          <CardSegment isFirst style={styles.topSegment}>
            <CardHeading icon={List} title={t('detail.items.title')} />
            {lineItems.length === 0 && (
              <>
                <Divider />
                <AppText color="onSurfaceVariant">
                  {t('proposal.missing.lineItems')}
                </AppText>
              </>
            )}
          </CardSegment>
        </View>
      }
      ListFooterComponent={
        <View style={styles.cards}>
          <CardSegment isLast style={styles.bottomSegment}>
            <Divider />
            {isCollapsed && (
              <Button
                isCompact
                variant="secondary"
                label={t('detail.items.showAll', {
                  lineCount: lineItems.length,
                })}
                trailingIcon={ChevronDown}
                onPress={() => setIsExpanded(true)}
              />
            )}
            <TotalsSummary proposal={proposal} totals={totals} />
            {Boolean(taxNote) && (
              <AppText variant="caption" color="onSurfaceVariant">
                {taxNote}
              </AppText>
            )}
          </CardSegment>
          {children}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
  topSegment: {
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  bottomSegment: { gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
});
