import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/buttons/Button';
import { useConfirmation } from '../../../../components/feedback/useConfirmation';
import Field from '../../../../components/forms/Field';
import ListGroup from '../../../../components/layout/ListGroup';
import { useFormatter } from '../../../../contexts/FormatterContext';
import { MAX_INSTALLMENT_COUNT } from '../../../../domain/limits';
import { sumInstallmentPercents } from '../../../../domain/totals';
import { useScheduleForm } from '../../hooks/terms/useScheduleForm';
import InstallmentRow from './InstallmentRow';

export default function ScheduleEditor({
  installments,
  amounts,
  currency,
  onChange,
}) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const requestConfirmation = useConfirmation();
  const { control, rows, addRow, removeRow, reportChange } = useScheduleForm(
    installments,
    onChange,
  );
  const amountTexts = amounts.map(amount =>
    formatter.formatMoney(amount, currency),
  );
  const percentSum = sumInstallmentPercents(installments);
  const canAddRow = rows.length < MAX_INSTALLMENT_COUNT;

  async function requestRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('wizard.schedule.removeTitle'),
      message: t('wizard.schedule.removeMessage'),
      confirmLabel: t('wizard.schedule.remove'),
      isDestructive: true,
    });
    if (isConfirmed) onChange([]);
  }

  return (
    <Field
      label={t('proposal.fields.installments')}
      labelAccessory={
        <Button
          variant="text"
          label={t('wizard.schedule.remove')}
          onPress={requestRemoval}
        />
      }
      errorMessage={
        percentSum !== '100' &&
        t('wizard.schedule.invalidSum', {
          sum: formatter.formatPercent(percentSum),
        })
      }
      hint={
        !canAddRow &&
        t('wizard.schedule.limit', { maxCount: MAX_INSTALLMENT_COUNT })
      }
    >
      <ListGroup>
        {rows.map((row, index) => (
          <InstallmentRow
            key={row.id}
            control={control}
            index={index}
            amountText={amountTexts[index]}
            onChange={reportChange}
            onRemove={() => removeRow(index)}
          />
        ))}
        {canAddRow && (
          <Button
            variant="text"
            icon={Plus}
            label={t('wizard.schedule.addPayment')}
            onPress={addRow}
          />
        )}
      </ListGroup>
    </Field>
  );
}
