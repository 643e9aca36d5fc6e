import { TextInput } from 'react-native';
import type { DatePickerProps } from '../../../src/components/common/NativeDatePicker';

/** Entering YYYY-MM-DD in the field labelled "Date" selects that date. */
export function FakeDatePicker({ isOpen, date, onSelect, onClose }: DatePickerProps) {
  function selectDate(selectedDate: string) {
    onClose();
    onSelect(selectedDate);
  }

  return isOpen ? <TextInput aria-label="Date" defaultValue={date} onChangeText={selectDate} /> : null;
}
