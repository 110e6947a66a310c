import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { themes } from '@/lib/design/theme';

import { deviceDatePicker } from '../deviceDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

const isAndroid = Platform.OS === 'android';
const value = new Date(2027, 0, 10, 12);

function createPicker(onChange = jest.fn()) {
  return createElement(deviceDatePicker.Picker, {
    mode: 'date',
    value,
    uses24HourClock: false,
    theme: themes.dark,
    onChange,
    onDismiss: jest.fn(),
  });
}

test('the date that the native picker reports reaches onChange', () => {
  const onChange = jest.fn();
  const pickedDate = new Date(2027, 0, 16, 12);
  render(createPicker(onChange));
  const nativeProps = isAndroid
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0]
    : jest.mocked(DateTimePicker).mock.lastCall?.[0];

  nativeProps?.onValueChange?.({ nativeEvent: { timestamp: 0, utcOffset: 0 } }, pickedDate);

  expect(onChange).toHaveBeenCalledWith(pickedDate);
});

test('two renders open one system dialog on Android and none on iOS', () => {
  render(createPicker()).rerender(createPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
