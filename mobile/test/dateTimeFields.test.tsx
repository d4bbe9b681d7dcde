import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField, TimeField } from '@/components/forms/DateTimeFields';
import { PlatformContext } from '@/contexts/platform';
import { NativeDateTimePicker } from '@/platform/native/NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

function getPickerProps() {
  return Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType('DateTimePicker').props;
}

test.each([
  ['date', DateField, '2027-03-27', '2027-03-28T12:00:00Z', '2027-03-28'],
  ['time', TimeField, '10:00', '2000-01-01T02:30:00Z', '02:30'],
])(
  "the native %s picker exchanges wall-clock values, whatever the phone's zone",
  async (mode, Field, value, pickedInstant, expectedValue) => {
    const onChange = jest.fn();
    render(
      <PlatformContext value={{ DateTimePicker: NativeDateTimePicker }}>
        <Field label="Start" value={value} onChange={onChange} />
      </PlatformContext>,
    );
    await act(async () => fireEvent.press(screen.getByRole('button', { name: /^Start:/ })));
    expect(getPickerProps()).toMatchObject({ mode, timeZoneName: 'GMT' });
    expect(getPickerProps().value.toISOString()).toContain(value);

    await act(async () => getPickerProps().onValueChange({}, new Date(pickedInstant)));
    if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onChange.mock.calls).toEqual([[expectedValue]]);
  },
);
