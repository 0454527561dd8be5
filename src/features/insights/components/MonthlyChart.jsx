import { isSameMonth } from 'date-fns/isSameMonth';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import AppText from '../../../components/text/AppText';
import { useFormatter } from '../../../contexts/FormatterContext';
import { parseCalendarDate } from '../../../domain/dates';
import { useToday } from '../../../hooks/useToday';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { useMonthLabel } from '../hooks/useMonthLabel';
import { CHART_SERIES } from '../utils/chartSeries';

const PLOT_HEIGHT = 132;
const MIN_BAR_HEIGHT = 3;

function getColumnLayout(months, today) {
  const isCurrent = isSameMonth(
    parseCalendarDate(months.at(-1).startDate),
    parseCalendarDate(today),
  );
  if (!isCurrent || months.length > 12)
    return { barWidth: 12, monthPattern: 'LLL', hasYears: true };
  return months.length > 6
    ? { barWidth: 8, monthPattern: 'LLLLL' }
    : { barWidth: 16, monthPattern: 'LLL' };
}

/** Months that do not fit scroll sideways, starting from the latest. */
export default function MonthlyChart({ months, currency }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const formatMonthLabel = useMonthLabel(currency);
  const scrollViewRef = useRef(null);
  const today = useToday();
  const { barWidth, monthPattern, hasYears } = getColumnLayout(months, today);
  const maxAmount = Math.max(
    ...months.flatMap(month => [month.wonAmount, month.lostAmount]),
  );

  const getBarStyle = (amount, color) => ({
    width: barWidth,
    height: Math.max((amount / maxAmount) * PLOT_HEIGHT, MIN_BAR_HEIGHT),
    backgroundColor: colors[color],
  });

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      alwaysBounceHorizontal={false}
      contentContainerStyle={styles.columns}
      onContentSizeChange={() =>
        scrollViewRef.current?.scrollToEnd({ animated: false })
      }
    >
      {months.map(month => (
        <View
          key={month.startDate}
          accessible
          role="img"
          aria-label={formatMonthLabel(month)}
          style={styles.column}
        >
          <View style={[styles.bars, { minWidth: 2 * barWidth + SPACING.xs }]}>
            {CHART_SERIES.filter(({ field }) => month[field] > 0).map(
              ({ field, color }) => (
                <View
                  key={field}
                  style={[styles.bar, getBarStyle(month[field], color)]}
                />
              ),
            )}
          </View>
          <AppText
            variant="footnote"
            color="onSurfaceVariant"
            align="center"
            style={styles.label}
          >
            {formatDate(month.startDate, monthPattern)}
            {hasYears && `\n${formatDate(month.startDate, 'yyyy')}`}
          </AppText>
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  columns: { flexGrow: 1, paddingBottom: SPACING.xs },
  column: { flexGrow: 1, gap: SPACING.sm },
  bars: {
    height: PLOT_HEIGHT + 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: SPACING.xxs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  bar: { borderTopLeftRadius: SPACING.xs, borderTopRightRadius: SPACING.xs },
  label: { paddingHorizontal: SPACING.xs },
}));
