import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { DateField, DateTimeField } from './DateField';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('../store/connection', () => ({ useOnline: () => true }));
jest.mock('./Sheet', () => ({
  Sheet: ({ children, footer }: Record<string, ReactNode>) => (
    <>
      {children}
      {footer}
    </>
  ),
}));

const open = jest.mocked(DateTimePickerAndroid.open);
// Already the 7th in Istanbul, and still the 6th in UTC.
const afterMidnight = new Date('2027-01-06T22:30:00Z');

/** Answers the phone's own picker, and gives what each of its dialogs was asked for. */
function pick(moment: Date): { mode?: string; timeZoneName?: string }[] {
  fireEvent.press(screen.getByTestId('when'));
  if (Platform.OS === 'android') {
    // Answering one dialog may open the next, which the loop then meets.
    for (const [dialog] of open.mock.calls) dialog.onValueChange?.({} as never, moment);
    return open.mock.calls.map(([dialog]) => dialog);
  }
  const picker = screen.UNSAFE_getByType('DateTimePicker' as never);
  const asked = picker.props as { mode: string; timeZoneName: string };
  fireEvent(picker, 'valueChange', {}, moment);
  fireEvent.press(screen.getByTestId('when-done'));
  return [asked];
}

beforeEach(() => open.mockClear());

it('gives the day that it is in Istanbul', () => {
  const onChange = jest.fn();
  render(<DateField label="Gün" testID="when" value="" onChange={onChange} />);
  expect(pick(afterMidnight)).toMatchObject([{ mode: 'date', timeZoneName: 'Europe/Istanbul' }]);
  expect(onChange.mock.calls).toEqual([['2027-01-07']]);
});

it('asks for both day and time before it changes a moment', () => {
  const onChange = jest.fn();
  render(
    <DateTimeField label="Saat" testID="when" value="2027-01-05T05:00:00Z" onChange={onChange} />,
  );
  expect(screen.getByText('5 Oca Sal 08:00')).toBeTruthy();
  const modes = pick(afterMidnight).map(({ mode }) => mode);
  expect(modes).toEqual(Platform.OS === 'android' ? ['date', 'time'] : ['datetime']);
  expect(onChange.mock.calls).toEqual([[afterMidnight.toISOString()]]);
});
