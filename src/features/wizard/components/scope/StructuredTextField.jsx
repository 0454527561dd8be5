import Heading from 'lucide-react-native/icons/heading';
import List from 'lucide-react-native/icons/list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../../components/buttons/IconButton';
import TextField from '../../../../components/forms/TextField';
import { toggleLineMarker } from '../../../../domain/structuredText';
import { SPACING } from '../../../../theme/metrics';

const BULLET_MARKER = '- ';
const HEADING_MARKER = '# ';

/** A multiline field with buttons that make the cursor's line a bullet or a subheading. */
export default function StructuredTextField({
  form,
  name,
  label,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const cursorIndexRef = useRef(null);
  // Set only from a marker change to the next input event: a selection that
  // stays controlled makes the cursor jump during typing.
  const [requestedSelection, setRequestedSelection] = useState();

  function toggleMarker(marker) {
    const currentText = form.getValues(name) ?? '';
    const { text, cursorIndex } = toggleLineMarker(
      {
        text: currentText,
        cursorIndex: cursorIndexRef.current ?? currentText.length,
      },
      marker,
    );
    inputRef.current.focus();
    form.setValue(name, text);
    cursorIndexRef.current = cursorIndex;
    setRequestedSelection({ start: cursorIndex, end: cursorIndex });
  }

  function handleSelectionChange({ nativeEvent }) {
    cursorIndexRef.current = nativeEvent.selection.start;
    setRequestedSelection(undefined);
  }

  return (
    <TextField
      ref={inputRef}
      control={form.control}
      name={name}
      label={label}
      isMultiline
      isOptional
      selection={requestedSelection}
      onSelectionChange={handleSelectionChange}
      onChangeText={() => setRequestedSelection(undefined)}
      labelAccessory={
        <View style={styles.buttons}>
          <IconButton
            icon={List}
            label={t('wizard.scope.bullet', { field: label })}
            onPress={() => toggleMarker(BULLET_MARKER)}
          />
          <IconButton
            icon={Heading}
            label={t('wizard.scope.subheading', { field: label })}
            onPress={() => toggleMarker(HEADING_MARKER)}
          />
        </View>
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
});
