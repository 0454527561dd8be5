import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateDialog from '../../src/services/DateDialog';
import DatePicker from '../../src/services/DatePicker';
import DateSheet from '../../src/services/DateSheet';
import InlineCalendar from '../../src/services/InlineCalendar';
import { renderComponent } from '../support/renderComponent';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const pickerProps = {
  title: 'Valid until',
  value: '2027-02-08',
  onSelect: jest.fn(),
  onClose: jest.fn(),
};

const LAST_MINUTE_OF_MARCH = new Date(2027, 2, 31, 23, 59);

const queryCalendar = () => screen.queryByLabelText('Valid until');
const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

test('shows a calendar on iOS and a dialog on Android', () => {
  renderComponent(<DatePicker isVisible {...pickerProps} />);

  expect(queryCalendar() !== null).toBe(Platform.OS === 'ios');
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(
    Platform.select({ ios: 0, android: 1 }),
  );
});

test('shows nothing while it is not visible', () => {
  renderComponent(<DatePicker isVisible={false} {...pickerProps} />);

  expect(queryCalendar()).toBeNull();
  expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
});

describe('the sheet', () => {
  const renderSheet = () =>
    renderComponent(<DateSheet Calendar={InlineCalendar} {...pickerProps} />);

  test('starts an inline calendar at local midnight of the value', () => {
    renderSheet();

    expect(queryCalendar().props).toMatchObject({
      display: 'inline',
      value: new Date(2027, 1, 8),
    });
  });

  test('stays open when the calendar changes', () => {
    renderSheet();

    fireEvent(queryCalendar(), 'valueChange', {}, LAST_MINUTE_OF_MARCH);

    expect(pickerProps.onClose).not.toHaveBeenCalled();
  });

  test('closes with the local calendar date on Done', () => {
    renderSheet();
    fireEvent(queryCalendar(), 'valueChange', {}, LAST_MINUTE_OF_MARCH);

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(pickerProps.onSelect).toHaveBeenCalledWith('2027-03-31');
    expect(pickerProps.onClose).toHaveBeenCalledTimes(1);
  });
});

describe('the dialog', () => {
  const renderDialog = () => renderComponent(<DateDialog {...pickerProps} />);

  test('starts at local midnight of the value', () => {
    renderDialog();

    expect(getDialogOptions()).toMatchObject({
      mode: 'date',
      value: new Date(2027, 1, 8),
    });
  });

  test('closes with the local calendar date on OK', () => {
    renderDialog();

    getDialogOptions().onValueChange({}, LAST_MINUTE_OF_MARCH);

    expect(pickerProps.onSelect).toHaveBeenCalledWith('2027-03-31');
    expect(pickerProps.onClose).toHaveBeenCalledTimes(1);
  });

  test('closes without a date on Cancel', () => {
    renderDialog();

    getDialogOptions().onDismiss();

    expect(pickerProps.onSelect).not.toHaveBeenCalled();
    expect(pickerProps.onClose).toHaveBeenCalledTimes(1);
  });

  test('does not open again when its parent renders', () => {
    renderDialog();

    screen.rerender(<DateDialog {...pickerProps} onClose={() => {}} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('is dismissed when it unmounts', () => {
    renderDialog();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
