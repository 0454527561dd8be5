import DateTimePicker from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { parseCalendarDate, toCalendarDate } from '../domain/dates';
import { getFormatLocale } from '../domain/languages';
import { useTheme } from '../theme/useTheme';
import { getDeviceLocale } from './deviceLocale';

/** The system calendar of iOS. */
export default function InlineCalendar({ label, value, onChange }) {
  const { i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display="inline"
      value={parseCalendarDate(value)}
      onValueChange={(_event, date) => onChange(toCalendarDate(date))}
      locale={getFormatLocale(i18n.language, getDeviceLocale())}
      accentColor={colors.primary}
      themeVariant={isDark ? 'dark' : 'light'}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
