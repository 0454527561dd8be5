import { View } from 'react-native';

/** Tests read its `value` prop, and fire `select` with a calendar date, or `close`. */
export default function FakeDatePicker({
  isVisible,
  value,
  onSelect,
  onClose,
}) {
  if (!isVisible) return null;

  function selectDate(calendarDate) {
    onClose();
    onSelect(calendarDate);
  }

  return (
    <View
      testID="date-picker"
      value={value}
      onSelect={selectDate}
      onClose={onClose}
    />
  );
}
