import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField } from '@/components/ui/DateField';
import { usePreferences } from '@/store/preferences';
import { formatDateTime, formatMonth, formatWaiting, formatWon } from '@/utils/format/format';
import '@/utils/format/i18n';

test("the system's date picker opens on the date, and gives back the day that was tapped", () => {
  const onChange = jest.fn();
  render(<DateField label="Date" value="2024-05-01" max="2024-05-31" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Date: 1 May 2024' }));
  const picker =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType('DateTimePicker').props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  expect([picker.value.getDate(), picker.maximumDate.getDate()]).toEqual([1, 31]);
  act(() => picker.onValueChange({}, new Date(2024, 3, 1, 12)));
  expect(screen.UNSAFE_queryAllByType('DateTimePicker')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  act(() => picker.onValueChange({}, new Date(2024, 4, 2, 0, 5)));
  expect(onChange).toHaveBeenLastCalledWith('2024-05-02');
  expect(screen.UNSAFE_queryAllByType('DateTimePicker')).toHaveLength(0);
});

test.each([
  ['ko', ['2024년 5월 1일 04:00', '2024년 5월', '-1,234,567원', '59분', '23시간', '1일']],
  ['en', ['1 May 2024 04:00', 'May 2024', '-₩1,234,567', '59 min', '23 h', '1 d']],
])('in %s, times are those of Seoul and waits round down', (language, expected) => {
  usePreferences.setState({ language });
  const waits = [59.9, 1439, 1440].map((minutes) => formatWaiting(0, minutes * 60_000));
  expect([formatDateTime('2024-04-30T19:00:00Z'), formatMonth('2024-05'), formatWon(-1_234_567), ...waits]).toEqual(
    expected,
  );
});
