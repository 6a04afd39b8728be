import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDateTimePicker } from '../../../mobile/src/platform/NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

test.each([
  ['date', '2027-03-14'],
  ['time', '02:30'],
])('a %s passes through the native picker unchanged', (mode, value) => {
  const onChange = jest.fn();
  render(
    <NativeDateTimePicker mode={mode} value={value} onChange={onChange} onClose={jest.fn()} />,
  );
  const [nativeProps] = (Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open).mock
    .lastCall;

  nativeProps.onValueChange({}, nativeProps.value);

  expect(nativeProps.timeZoneName).toBe('UTC');
  expect(onChange).toHaveBeenCalledWith(value);
});
