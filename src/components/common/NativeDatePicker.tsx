import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** All dates are calendar dates in the format YYYY-MM-DD, so the device's time zone does not shift them. */
export interface DatePickerProps {
  isOpen: boolean;
  title: string;
  date: string;
  minDate?: string;
  maxDate?: string;
  /** Called after `onClose` when the user confirms a date. */
  onSelect: (date: string) => void;
  onClose: () => void;
}

interface AndroidDateDialogProps {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onValueChange: (event: unknown, value: Date) => void;
  onDismiss: () => void;
}

/** Keeps its first props, because a new callback resets the open dialog to `value`. */
function AndroidDateDialog(props: AndroidDateDialogProps) {
  const [initialProps] = useState(props);
  return <DateTimePicker {...initialProps} />;
}

/** Shows the system dialog on Android, and the system calendar in a sheet on iOS. */
export function NativeDatePicker({
  isOpen,
  title,
  date,
  minDate,
  maxDate,
  onSelect,
  onClose,
}: DatePickerProps) {
  const { colors, isDark } = useTheme();
  const [draftValue, setDraftValue] = useState<Date | null>(null);
  const pickerProps = {
    value: draftValue ?? parseISO(`${date}T12:00`),
    minimumDate: minDate ? parseISO(`${minDate}T00:00`) : undefined,
    maximumDate: maxDate ? parseISO(`${maxDate}T23:59`) : undefined,
  };

  function closePicker(): void {
    setDraftValue(null);
    onClose();
  }

  function confirmValue(value: Date): void {
    closePicker();
    onSelect(lightFormat(value, 'yyyy-MM-dd'));
  }

  if (Platform.OS === 'android') {
    return isOpen ? (
      <AndroidDateDialog
        {...pickerProps}
        onValueChange={(_event, value) => confirmValue(value)}
        onDismiss={closePicker}
      />
    ) : null;
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={closePicker}>
      <DateTimePicker
        {...pickerProps}
        display="inline"
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, value) => setDraftValue(value)}
        style={styles.calendar}
      />
      <Button label="Use this date" onPress={() => confirmValue(pickerProps.value)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
