import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Chip from '../../../../components/buttons/Chip';
import { useLabels } from '../../../../components/proposal/useLabels';
import { selectDraftPricing } from '../../../../store/slices/draftSlice';
import { SPACING } from '../../../../theme/metrics';
import StepHeading from '../StepHeading';
import { SHEET_NAMES } from './sheetNames';
import UnpricedNotice from './UnpricedNotice';

export default function ItemsHeader({ onOpenSheet }) {
  const { t } = useTranslation();
  const labels = useLabels();
  const chipLabel = useSelector(state =>
    labels.formatCurrencyAndTax(selectDraftPricing(state)),
  );

  return (
    <View style={styles.header}>
      <StepHeading
        title={t('items.title')}
        accessory={
          <Chip
            label={chipLabel}
            accessibilityHint={t('items.currencyAndTax')}
            trailingIcon={ChevronDown}
            onPress={() => onOpenSheet(SHEET_NAMES.TAX)}
          />
        }
      />
      <UnpricedNotice onOpenSheet={onOpenSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
});
