import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { endOfDay } from 'date-fns/endOfDay';
import { Platform } from 'react-native';

import { DeviceDatePicker } from './DeviceDatePicker';

const value = new Date(2026, 2, 1, 9, 30);

function listNativePickerOptions() {
  if (Platform.OS === 'ios') return [screen.getByLabelText('When').props];
  screen.getAllByRole('button').forEach((button) => fireEvent.press(button));
  return DateTimePickerAndroid.open.mock.calls.flat();
}

test.each([
  ['date', { ios: ['date'], android: ['date'] }],
  ['datetime', { ios: ['datetime'], android: ['date', 'time'] }],
])('mode %s uses the native modes %j, with no day after today', async (mode, nativeModes) => {
  await renderAsync(
    <DeviceDatePicker label="When" mode={mode} value={value} onChange={jest.fn()} />,
  );

  expect(listNativePickerOptions()).toMatchObject(
    nativeModes[Platform.OS].map((nativeMode) => ({
      mode: nativeMode,
      value,
      maximumDate: endOfDay(new Date()),
    })),
  );
});
