import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useFormatter } from '../../../../contexts/FormatterContext';
import {
  calculateRemainingPercent,
  createScheduleSchema,
  toInstallmentFormValues,
  toInstallments,
} from '../../../../domain/schemas/scheduleSchema';
import { useDocumentTranslator } from './useDocumentTranslator';

/** The form holds the rows as typed, and `onChange` receives them as they are stored. */
export function useScheduleForm(installments, onChange) {
  const formatter = useFormatter();
  const translateDocument = useDocumentTranslator();
  const { control, getValues, trigger } = useForm({
    defaultValues: {
      installments: installments.map(installment =>
        toInstallmentFormValues(installment, formatter),
      ),
    },
    mode: 'onTouched',
    resolver: yupResolver(createScheduleSchema(formatter)),
  });
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'installments',
  });

  // A resumed draft can hold invalid rows.
  const [hasInvalidDefaults] = useState(() =>
    installments.some(({ invalidPercentText }) => invalidPercentText),
  );
  useEffect(() => {
    if (hasInvalidDefaults) trigger();
  }, [hasInvalidDefaults, trigger]);

  function reportChange() {
    onChange(toInstallments(getValues('installments'), formatter));
  }

  function addRow() {
    const installment = {
      label: translateDocument('wizard.schedule.payment', {
        number: fields.length + 1,
      }),
      percent: calculateRemainingPercent(installments),
    };
    append(toInstallmentFormValues(installment, formatter), {
      shouldFocus: false,
    });
    reportChange();
  }

  function removeRow(index) {
    remove(index);
    reportChange();
  }

  return { control, rows: fields, addRow, removeRow, reportChange };
}
