import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDatePicker, NativeTimePicker } from './NativePickers';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

function pickValue(value) {
  if (Platform.OS === 'ios')
    return screen.UNSAFE_getByType('DateTimePicker').props.onValueChange({}, value);
  fireEvent.press(screen.getByRole('button'));
  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, value);
}

it('reports the picked time as HH:MM', () => {
  const onChange = jest.fn();
  render(<NativeTimePicker time="07:15" accessibilityLabel="Time" onChange={onChange} />);

  pickValue(new Date(2020, 0, 15, 6, 5));

  expect(onChange).toHaveBeenCalledWith('06:05');
});

it("reports the picked date in the device's calendar", () => {
  const onChange = jest.fn();
  render(
    <NativeDatePicker
      date="2027-03-01"
      minimumDate="2027-03-01"
      accessibilityLabel="Date"
      onChange={onChange}
    />,
  );

  pickValue(new Date(2027, 2, 9, 0, 10));

  expect(onChange).toHaveBeenCalledWith('2027-03-09');
});
