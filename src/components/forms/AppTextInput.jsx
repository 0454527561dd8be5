import { TextInput } from 'react-native';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { useInputStyles } from './useInputStyles';

export default function AppTextInput({ style, ...inputProps }) {
  const { colors } = useTheme();
  const inputStyles = useInputStyles();
  return (
    <TextInput
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      placeholderTextColor={colors.onSurfaceVariant}
      maxFontSizeMultiplier={MAX_FONT_SCALES.regular}
      style={[inputStyles.text, style]}
      {...inputProps}
    />
  );
}
