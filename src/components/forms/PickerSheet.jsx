import { Platform } from 'react-native';
import Sheet from '../layout/Sheet';
import OptionList from './OptionList';
import OptionSearch from './OptionSearch';
import OptionWheel from './OptionWheel';
import VirtualizedOptionList from './VirtualizedOptionList';

const MAX_OPTIONS_WITHOUT_SEARCH = 15;

/**
 * One choice among `options`, each `{ value, label }`. Choosing closes the sheet.
 * Android gets a list, because its native picker would open a second popup.
 */
export default function PickerSheet({
  isVisible,
  title,
  options,
  value,
  onSelect,
  onClose,
}) {
  function handleSelect(selectedValue) {
    onClose();
    onSelect(selectedValue);
  }

  const sheetProps = { isVisible, title, onClose };
  const optionProps = { label: title, options, value, onSelect: handleSelect };
  const hasWheel = Platform.OS === 'ios';

  if (options.length > MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet hasList={!hasWheel} {...sheetProps}>
        <OptionSearch
          OptionsView={hasWheel ? OptionWheel : VirtualizedOptionList}
          {...optionProps}
        />
      </Sheet>
    );
  }
  const OptionsView = hasWheel ? OptionWheel : OptionList;
  return (
    <Sheet {...sheetProps}>
      <OptionsView {...optionProps} />
    </Sheet>
  );
}
