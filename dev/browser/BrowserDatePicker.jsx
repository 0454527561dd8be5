import DateSheet from '../../src/services/DateSheet';
import { RADIUS, SPACING } from '../../src/theme/metrics';
import { TYPOGRAPHY } from '../../src/theme/typography';
import { useTheme } from '../../src/theme/useTheme';

function DateInput({ label, value, onChange }) {
  const { colors, isDark } = useTheme();
  return (
    <input
      type="date"
      aria-label={label}
      max="9999-12-31"
      defaultValue={value}
      // The value is empty while a typed date is incomplete.
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        ...TYPOGRAPHY.input,
        padding: SPACING.md,
        border: `1px solid ${colors.fieldOutline}`,
        borderRadius: RADIUS.input,
        background: colors.surface,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}

export default function BrowserDatePicker({ isVisible, ...pickerProps }) {
  return isVisible ? <DateSheet Calendar={DateInput} {...pickerProps} /> : null;
}
