import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import SummaryCard from '../../../components/layout/SummaryCard';
import AppText from '../../../components/text/AppText';
import { SPACING } from '../../../theme/metrics';
import { useAvailableNumber } from '../hooks/useAvailableNumber';

export default function NumberExample({ control, schema }) {
  const { t } = useTranslation();
  const values = useWatch({ control });
  const availableNumber = useAvailableNumber(
    schema.isValidSync(values) ? schema.cast(values) : {},
  );

  return (
    <SummaryCard accessible aria-live="polite" style={styles.card}>
      <AppText variant="overline" color="onSummaryVariant">
        {t('settings.numbering.example')}
      </AppText>
      <AppText variant="title" color="summaryFigure">
        {availableNumber?.number ?? '–'}
      </AppText>
      <AppText variant="caption" color="onSummaryVariant">
        {availableNumber?.skipsIssuedNumbers
          ? t('settings.numbering.skipped')
          : t('settings.numbering.existingUnchanged')}
      </AppText>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
});
