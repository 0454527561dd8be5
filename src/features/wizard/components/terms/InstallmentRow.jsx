import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import IconButton from '../../../../components/buttons/IconButton';
import PercentField from '../../../../components/forms/PercentField';
import TextField from '../../../../components/forms/TextField';
import AmountText from '../../../../components/text/AmountText';
import { SPACING } from '../../../../theme/metrics';

// In points at the default text size. The second fits "33.333 %".
const MIN_LABEL_WIDTH = 140;
const PERCENT_WIDTH = 104;

/** There is no `amountText` while the percentages do not sum to 100. */
export default function InstallmentRow({
  control,
  index,
  amountText,
  onChange,
  onRemove,
}) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const number = index + 1;

  return (
    <View style={styles.installment}>
      <View style={styles.fields}>
        <View style={[styles.label, { width: MIN_LABEL_WIDTH * fontScale }]}>
          <TextField
            control={control}
            name={`installments.${index}.label`}
            label={t('wizard.schedule.payment', { number })}
            onChangeText={onChange}
          />
        </View>
        <View style={{ width: PERCENT_WIDTH * fontScale }}>
          <PercentField
            control={control}
            name={`installments.${index}.percent`}
            label={t('wizard.schedule.percent')}
            aria-label={t('wizard.schedule.percentLabel', { number })}
            onChangeText={onChange}
          />
        </View>
      </View>
      <View style={styles.amountRow}>
        <IconButton
          isPlain
          icon={CircleMinus}
          color="error"
          label={t('wizard.schedule.removePayment', { number })}
          onPress={onRemove}
          style={styles.removeButton}
        />
        <AmountText style={styles.amount}>{amountText ?? '–'}</AmountText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  installment: { paddingTop: SPACING.md },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  label: { maxWidth: '100%', flexGrow: 1 },
  amountRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  removeButton: { marginLeft: -SPACING.md },
  amount: { flexShrink: 1 },
});
