import { expect, jest, test } from '@jest/globals';
import { preferencesRoutes } from '@mendshift/contract/preferences';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  preferences,
  serverWithFeed,
} from '@/features/shifts/__tests__/fixtures';
import { openApp } from '#test';

const press = (name: string | RegExp) =>
  fireEvent.press(screen.getByRole('button', { name }));

/** Answers the system's time picker, which is a dialog on Android and sits in a sheet on iOS. */
function pickHour(field: RegExp, hour: number) {
  const date = new Date(2027, 1, 1, hour);
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  press(field);
  if (Platform.OS === 'android') {
    const [dialog] =
      jest.mocked(DateTimePickerAndroid.open).mock.lastCall ?? [];
    act(() => dialog?.onValueChange?.(event, date));
  } else {
    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      event,
      date,
    );
    press('Done');
  }
}

test('a night runs into the next day, and days with the same hours are saved as one window', async () => {
  const server = serverWithFeed();
  await openApp({ server, path: '/preferences' });
  expect(await screen.findByRole('radio', { name: 'Weekdays' })).toBeChecked();

  press('Saturday: Not working');
  press('Add hours');
  pickHour(/^Saturday, start 1/, 19);
  pickHour(/^Saturday, end 1/, 7);
  expect(screen.getByLabelText('Sunday: until 7 AM')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Custom' })).toBeChecked();

  press('Copy to…');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Friday' }));
  press('Copy hours');
  press('Save preferences');

  const windows = [
    { days: [1, 2, 3, 4], hourFrom: '08:00', hourTo: '17:00' },
    { days: [5, 6], hourFrom: '19:00', hourTo: '07:00' },
  ];
  await waitFor(() =>
    expect(server.requests(preferencesRoutes.savePreferences)).toEqual([
      { body: { ...preferences, windows } },
    ]),
  );
});

test('preferences with no shift type are not sent', async () => {
  const server = serverWithFeed();
  await openApp({ server, path: '/preferences' });
  expect(
    await screen.findByText('12 open shifts fit these hours'),
  ).toBeOnTheScreen();

  for (const name of ['Per diem', 'Contract'])
    fireEvent.press(screen.getByRole('checkbox', { name }));
  press('Save preferences');

  expect(await screen.findByText('Choose at least one.')).toBeOnTheScreen();
  expect(server.requests(preferencesRoutes.savePreferences)).toEqual([]);
});
