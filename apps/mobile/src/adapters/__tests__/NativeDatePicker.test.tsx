import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { NativeDatePicker } from '../NativeDatePicker';

// Android's dialog is a native module. The iOS picker runs as it is, down to its native view.
jest.mock('@react-native-community/datetimepicker', () =>
  require('react-native').Platform.OS === 'ios'
    ? jest.requireActual('@react-native-community/datetimepicker')
    : { DateTimePickerAndroid: { open: jest.fn() } },
);

const isIos = Platform.OS === 'ios';

async function openPicker(props) {
  const onChange = jest.fn();
  await render(
    <NativeDatePicker
      value="2024-03-01"
      onChange={onChange}
      language="en"
      labels={{ field: 'Date', value: '1 March 2024', confirm: 'Done', cancel: 'Cancel' }}
      appearance={{
        colorScheme: 'light',
        backgroundColor: 'white',
        textColor: 'black',
        accentColor: 'blue',
      }}
      {...props}
    >
      <Text>1 March 2024</Text>
    </NativeDatePicker>,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Date' }));
  return onChange;
}

/** Returns the dates that the platform's picker received, in epoch milliseconds. */
function getNativeDates() {
  if (isIos) return screen.getByTestId('ios-date-picker').props;
  const { value, minimumDate, maximumDate } = DateTimePickerAndroid.open.mock.lastCall[0];
  return {
    date: value.getTime(),
    minimumDate: minimumDate.getTime(),
    maximumDate: maximumDate?.getTime(),
  };
}

async function closePicker(date, buttonName) {
  const event = { nativeEvent: { timestamp: date.getTime() } };
  if (isIos) {
    await fireEvent(screen.getByTestId('ios-date-picker'), 'change', event);
    await fireEvent.press(screen.getByRole('button', { name: buttonName }));
    return;
  }
  const { onValueChange, onDismiss } = DateTimePickerAndroid.open.mock.lastCall[0];
  if (buttonName === 'Done') onValueChange(event, date);
  else onDismiss?.();
}

function getLocalNoonMs(year, month, day) {
  return new Date(year, month - 1, day, 12).getTime();
}

it('opens on local noon of its value and limits', async () => {
  await openPicker({ minDate: '1985-03-10', maxDate: '2024-06-30' });

  expect(getNativeDates()).toMatchObject({
    date: getLocalNoonMs(2024, 3, 1),
    minimumDate: getLocalNoonMs(1985, 3, 10),
    maximumDate: getLocalNoonMs(2024, 6, 30),
  });
});

it('opens on the initial date while it has no value', async () => {
  await openPicker({ value: null, initialDate: '1965-01-01' });

  expect(getNativeDates().date).toBe(getLocalNoonMs(1965, 1, 1));
});

it('passes no minimum that is after the maximum', async () => {
  await openPicker({ minDate: '2024-07-01', maxDate: '2024-06-30' });

  expect(getNativeDates().minimumDate).toBe(getLocalNoonMs(2024, 6, 30));
});

it.each([0, 23])('reports the local date of a selection at hour %i', async (hour) => {
  const onChange = await openPicker();

  await closePicker(new Date(2024, 1, 29, hour, 30), 'Done');

  expect(onChange.mock.calls).toEqual([['2024-02-29']]);
});

it('reports nothing when it is cancelled', async () => {
  const onChange = await openPicker();

  await closePicker(new Date(2024, 1, 29), 'Cancel');

  expect(onChange).not.toHaveBeenCalled();
});
