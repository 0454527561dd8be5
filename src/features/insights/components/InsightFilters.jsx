import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '../../../components/buttons/Chip';
import ChipGroup from '../../../components/buttons/ChipGroup';
import PickerSheet from '../../../components/forms/PickerSheet';
import { useIsNarrow } from '../../../components/layout/useIsNarrow';
import { PERIOD_MONTH_COUNTS } from '../../../domain/insights';
import { SPACING } from '../../../theme/metrics';

// The window width at which the four chips fit one row at full size.
const FULL_SIZE_WIDTH = 375;

export default function InsightFilters({
  monthCount,
  onChangeMonthCount,
  currency,
  currencies,
  onChangeCurrency,
}) {
  const { t } = useTranslation();
  const isCompact = useIsNarrow(FULL_SIZE_WIDTH);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const periodOptions = PERIOD_MONTH_COUNTS.map(count => ({
    value: count,
    label: count
      ? t('insights.period.months', { count })
      : t('insights.period.allTime'),
  }));

  return (
    <View style={styles.row}>
      <View style={styles.periods}>
        <ChipGroup
          isCompact={isCompact}
          label={t('insights.period.label')}
          options={periodOptions}
          value={monthCount}
          onChange={onChangeMonthCount}
        />
      </View>
      {currencies.length > 1 && (
        <Chip
          isCompact={isCompact}
          label={currency}
          aria-label={`${t('insights.currency')}, ${currency}`}
          trailingIcon={ChevronDown}
          onPress={() => setIsPickerVisible(true)}
        />
      )}
      <PickerSheet
        isVisible={isPickerVisible}
        title={t('insights.currency')}
        options={currencies.map(code => ({ value: code, label: code }))}
        value={currency}
        onSelect={onChangeCurrency}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  periods: { maxWidth: '100%' },
});
