import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import IconButton from '../buttons/IconButton';
import Icon from '../text/Icon';
import AppTextInput from './AppTextInput';
import { useInputStyles } from './useInputStyles';

/** `placeholder` is also the accessible name. */
export default function SearchField({
  placeholder,
  value,
  onChangeText,
  onFocus,
}) {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  // In a sheet, `value` arrives one commit after the keystroke. Local state
  // keeps TextInput from reverting the native text in between.
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function handleChangeText(nextText) {
    setText(nextText);
    onChangeText(nextText);
  }

  return (
    <View style={[inputStyles.box, styles.box]}>
      <Icon icon={Search} color="onSurfaceVariant" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={text}
        onChangeText={handleChangeText}
        onFocus={onFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {text !== '' && (
        <IconButton
          isPlain
          icon={X}
          color="onSurfaceVariant"
          label={t('common.clearSearch')}
          onPress={() => handleChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    paddingRight: SPACING.xs,
    borderColor: colors.divider,
    borderRadius: RADIUS.pill,
  },
}));
