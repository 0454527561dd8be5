import { useImperativeHandle, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { SIZES } from '../../theme/metrics';
import AppText from '../text/AppText';
import AppTextInput from './AppTextInput';
import Field from './Field';
import { useInputStyles } from './useInputStyles';
import { useValidationMessage } from './useValidationMessage';

const VERBATIM_PROPS = { autoCapitalize: 'none', autoCorrect: false };

const PROPS_BY_TYPE = {
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM_PROPS, inputMode: 'email' },
  phone: { ...VERBATIM_PROPS, inputMode: 'tel' },
  url: { ...VERBATIM_PROPS, inputMode: 'url' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
};

const MULTILINE_PROPS = {
  multiline: true,
  scrollEnabled: false,
  textAlignVertical: 'top',
};

const LAST_FIELD_PROPS = { returnKeyType: 'done' };

const NEXT_FIELD_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/** Return focuses the next input on screen, or closes the keyboard with `isLast`. */
export default function TextField({
  ref,
  control,
  name,
  label,
  isOptional,
  labelAccessory,
  hint,
  type,
  isMultiline,
  isLast,
  prefix,
  suffix,
  formatOnBlur,
  onChangeText,
  onFocus,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const {
    field: {
      ref: registerInput,
      value,
      onChange: setValue,
      onBlur: markTouched,
    },
    fieldState,
  } = useController({ control, name });
  const errorMessage = useValidationMessage(fieldState.error);
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current, []);
  useImperativeHandle(registerInput, () => inputRef.current);
  const text = value ?? '';
  const singleLineProps = isLast ? LAST_FIELD_PROPS : NEXT_FIELD_PROPS;

  function handleChangeText(nextText) {
    setValue(nextText);
    onChangeText?.(nextText);
  }

  function handleFocus() {
    // iOS applies `selectTextOnFocus` only in `focus()`, which Return and `autoFocus` bypass.
    if (Platform.OS === 'ios' && inputProps.selectTextOnFocus) {
      inputRef.current.setSelection(0, text.length);
    }
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    const formattedText = formatOnBlur?.(text) ?? text;
    if (formattedText !== text) handleChangeText(formattedText);
    setIsFocused(false);
    markTouched();
  }

  return (
    <Field
      label={label}
      isOptional={isOptional}
      labelAccessory={labelAccessory}
      hint={hint}
      errorMessage={errorMessage}
    >
      <View
        // Android would apply `selectTextOnFocus` again, during typing, when content above moves the input.
        collapsable={false}
        style={[
          inputStyles.box,
          isFocused && inputStyles.focused,
          errorMessage && inputStyles.invalid,
        ]}
      >
        {Boolean(prefix) && (
          <AppText variant="input" color="onSurfaceVariant">
            {prefix}
          </AppText>
        )}
        <AppTextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          // The Return button above an iOS number pad is otherwise in English.
          inputAccessoryViewButtonLabel={
            isLast ? t('common.done') : t('wizard.next')
          }
          value={text}
          onChangeText={handleChangeText}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[isMultiline && styles.multiline, style]}
          {...PROPS_BY_TYPE[type]}
          {...(isMultiline ? MULTILINE_PROPS : singleLineProps)}
          {...inputProps}
        />
        {Boolean(suffix) && (
          <AppText variant="input" color="onSurfaceVariant">
            {suffix}
          </AppText>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: SIZES.input * 2 },
});
