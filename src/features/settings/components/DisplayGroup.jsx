import Calendar from 'lucide-react-native/icons/calendar';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ListGroup from '../../../components/layout/ListGroup';
import { useFormatter } from '../../../contexts/FormatterContext';
import { DATE_FORMATS } from '../../../domain/dateFormats';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../domain/languages';
import { useToday } from '../../../hooks/useToday';
import { selectSettings } from '../../../store/slices/settingsSlice';
import SettingPickerRow from './SettingPickerRow';

const APPEARANCES = ['system', 'light', 'dark'];

export default function DisplayGroup() {
  const { t, i18n } = useTranslation();
  const { formatDate } = useFormatter();
  const { appearance } = useSelector(selectSettings);
  const today = useToday();
  // Every format differs on 31 December, which is not true of 1 January or 5 May.
  const sampleDate = `${today.slice(0, 4)}-12-31`;

  const languageOptions = [
    { value: null, label: t('settings.display.deviceLanguage') },
    ...LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] })),
  ];
  const dateFormatOptions = DATE_FORMATS.map(value => ({
    value,
    label: formatDate(sampleDate, value),
  }));
  const appearanceOptions = APPEARANCES.map(value => ({
    value,
    label: t(`settings.display.appearances.${value}`),
  }));

  return (
    <ListGroup title={t('settings.display.title')}>
      <SettingPickerRow
        settingName="language"
        icon={Languages}
        title={t('settings.display.language')}
        valueLabel={LANGUAGE_NAMES[i18n.language]}
        options={languageOptions}
      />
      <SettingPickerRow
        settingName="dateFormat"
        icon={Calendar}
        title={t('settings.display.dateFormat')}
        valueLabel={formatDate(today)}
        options={dateFormatOptions}
      />
      <SettingPickerRow
        settingName="appearance"
        icon={SunMoon}
        title={t('settings.display.appearance')}
        valueLabel={t(`settings.display.appearances.${appearance}`)}
        options={appearanceOptions}
      />
    </ListGroup>
  );
}
