import { useRef } from 'react';
import { Button } from '../../src/components/common/Button';
import type { DatePickerProps } from '../../src/components/common/NativeDatePicker';
import { Sheet } from '../../src/components/common/Sheet';
import { FONT_FAMILIES, RADII } from '../../src/constants/theme';
import { useTheme } from '../../src/contexts/ThemeContext';

/** Stands in for the system date picker with the browser's. */
export function PreviewDatePicker({
  isOpen,
  title,
  date,
  minDate,
  maxDate,
  onSelect,
  onClose,
}: DatePickerProps) {
  const { colors, isDark } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmDate(): void {
    if (!inputRef.current?.reportValidity()) return;
    onClose();
    onSelect(inputRef.current.value);
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <input
        ref={inputRef}
        type="date"
        aria-label="Date"
        required
        defaultValue={date}
        min={minDate}
        max={maxDate}
        style={{ ...INPUT_STYLE, background: colors.inputBackground, colorScheme: isDark ? 'dark' : 'light' }}
      />
      <Button label="Use this date" onPress={confirmDate} />
    </Sheet>
  );
}

const INPUT_STYLE = {
  padding: 14,
  border: 0,
  borderRadius: RADII.control,
  font: `15px ${FONT_FAMILIES.medium}`,
};
