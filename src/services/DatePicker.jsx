import { Platform } from 'react-native';
import DateDialog from './DateDialog';
import DateSheet from './DateSheet';
import InlineCalendar from './InlineCalendar';

/** `value` is a calendar date. Choosing one calls `onClose`, then `onSelect`. */
export default function DatePicker({ isVisible, ...pickerProps }) {
  if (!isVisible) return null;

  return Platform.OS === 'android' ? (
    <DateDialog {...pickerProps} />
  ) : (
    <DateSheet Calendar={InlineCalendar} {...pickerProps} />
  );
}
