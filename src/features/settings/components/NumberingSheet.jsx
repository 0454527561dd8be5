import { yupResolver } from '@hookform/resolvers/yup';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import DecimalField from '../../../components/forms/DecimalField';
import FieldRow from '../../../components/forms/FieldRow';
import TextField from '../../../components/forms/TextField';
import FormSheet from '../../../components/layout/FormSheet';
import { useFormatter } from '../../../contexts/FormatterContext';
import {
  createNumberingSchema,
  getNextNumberInputFormat,
} from '../../../domain/schemas/numberingSchema';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import {
  savePreferences,
  selectSettings,
} from '../../../store/slices/settingsSlice';
import NumberExample from './NumberExample';

/** Shown while mounted. */
export default function NumberingSheet({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const formatter = useFormatter();
  const { numberPrefix, nextNumber } = useSelector(selectSettings);
  const schema = useMemo(() => createNumberingSchema(formatter), [formatter]);
  const form = useForm({
    mode: 'onChange',
    resolver: yupResolver(schema),
    defaultValues: { numberPrefix, nextNumber: String(nextNumber) },
  });
  const [saveNumbering] = useAsyncAction(async numbering => {
    await dispatch(savePreferences(numbering)).unwrap();
    onClose();
  });

  return (
    <FormSheet
      title={t('settings.numbering.title')}
      form={form}
      onSubmit={saveNumbering}
      onClose={onClose}
    >
      <NumberExample control={form.control} schema={schema} />
      <FieldRow>
        <TextField
          name="numberPrefix"
          label={t('settings.numbering.prefix')}
          type="code"
        />
        <DecimalField
          name="nextNumber"
          label={t('settings.numbering.nextNumber')}
          inputFormat={getNextNumberInputFormat(formatter)}
          isLast
        />
      </FieldRow>
    </FormSheet>
  );
}
