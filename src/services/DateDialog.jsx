import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { parseCalendarDate, toCalendarDate } from '../domain/dates';

/** The system date dialog of Android, open while this is mounted. */
export default function DateDialog({ value, onSelect, onClose }) {
  const { t } = useTranslation();

  const handleDismiss = useEffectEvent(() => onClose());
  const handleValueChange = useEffectEvent((_event, date) => {
    onClose();
    onSelect(toCalendarDate(date));
  });
  // Opening it again on a later render would discard the date that the user tapped.
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseCalendarDate(value),
      positiveButton: { label: t('common.ok') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
      onError: handleDismiss,
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
