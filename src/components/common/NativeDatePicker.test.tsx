import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('./Sheet', () => ({ Sheet: ({ children }) => children }));

function renderPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const onSelect = jest.fn();
  render(<NativeDatePicker isOpen title="When?" date="2027-01-09" onSelect={onSelect} onClose={jest.fn()} />);
  return { onSelect, nativeProps: DateTimePicker.mock.lastCall[0] };
}

test('shows the calendar date in the local time zone', () => {
  expect(renderPicker('ios').nativeProps.value).toEqual(new Date(2027, 0, 9, 12));
});

test('selects the date that the Android dialog returns', () => {
  const { onSelect, nativeProps } = renderPicker('android');

  act(() => nativeProps.onValueChange({}, new Date(2026, 11, 25, 23, 30)));

  expect(onSelect).toHaveBeenCalledWith('2026-12-25');
});

test('selects the date on iOS once it is confirmed', () => {
  const { onSelect, nativeProps } = renderPicker('ios');

  act(() => nativeProps.onValueChange({}, new Date(2026, 11, 25, 0, 30)));
  fireEvent.press(screen.getByRole('button', { name: 'Use this date' }));

  expect(onSelect.mock.calls).toEqual([['2026-12-25']]);
});

test('passes no new props to the open Android dialog, which would reset its selection', () => {
  const { nativeProps } = renderPicker('android');

  screen.rerender(
    <NativeDatePicker isOpen title="When?" date="2027-01-09" onSelect={jest.fn()} onClose={jest.fn()} />,
  );

  expect(DateTimePicker.mock.lastCall[0]).toEqual(nativeProps);
});
