import CalendarDays from 'lucide-react-native/icons/calendar-days';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppPressable from '../../../../components/buttons/AppPressable';
import IconButton from '../../../../components/buttons/IconButton';
import Notice from '../../../../components/feedback/Notice';
import Field from '../../../../components/forms/Field';
import { useInputStyles } from '../../../../components/forms/useInputStyles';
import AppText from '../../../../components/text/AppText';
import Icon from '../../../../components/text/Icon';
import { useFormatter } from '../../../../contexts/FormatterContext';
import { useServices } from '../../../../contexts/ServicesContext';
import { addCalendarDays } from '../../../../domain/dates';
import { DEFAULT_VALIDITY_DAYS } from '../../../../domain/proposal';
import { useToday } from '../../../../hooks/useToday';
import { changeDraft } from '../../../../store/slices/draftSlice';
import { SPACING } from '../../../../theme/metrics';
import { useDraftField } from '../../hooks/useDraftField';

export default function ValidUntilField() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { DatePicker } = useServices();
  const formatter = useFormatter();
  const inputStyles = useInputStyles();
  const today = useToday();
  const validUntil = useDraftField('validUntil');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const label = t('proposal.fields.validUntil');
  const dateText = validUntil
    ? formatter.formatDate(validUntil)
    : t('wizard.validity.none');

  return (
    <Field label={label} isOptional>
      <View style={[inputStyles.box, styles.box]}>
        <AppPressable
          aria-label={`${label}, ${dateText}`}
          onPress={() => setIsPickerVisible(true)}
          style={styles.date}
        >
          <Icon icon={CalendarDays} color="onSurfaceVariant" />
          <AppText
            variant="input"
            color={validUntil ? 'onSurface' : 'onSurfaceVariant'}
            style={styles.dateText}
          >
            {dateText}
          </AppText>
        </AppPressable>
        {validUntil && (
          <IconButton
            isPlain
            icon={X}
            color="onSurfaceVariant"
            label={t('wizard.validity.clear')}
            onPress={() => dispatch(changeDraft({ validUntil: null }))}
          />
        )}
      </View>
      {validUntil && validUntil < today && (
        <Notice tone="warning" message={t('wizard.validity.pastDate')} />
      )}
      <DatePicker
        isVisible={isPickerVisible}
        title={label}
        value={validUntil ?? addCalendarDays(today, DEFAULT_VALIDITY_DAYS)}
        onSelect={date => dispatch(changeDraft({ validUntil: date }))}
        onClose={() => setIsPickerVisible(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: 0 },
  date: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  dateText: { flex: 1 },
});
