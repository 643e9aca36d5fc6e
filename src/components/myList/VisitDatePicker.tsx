import { getNewZealandDate, type ListItem } from '@fantail/domain';
import { useNativeViews } from '../../contexts/NativeViewsContext';
import { useServices } from '../../contexts/ServicesContext';
import { useErrorToast } from '../../hooks/common/useErrorToast';

interface VisitDatePickerProps {
  item: ListItem;
  isOpen: boolean;
  onClose: () => void;
}

/** Saves the chosen date as the visit date of a checked-off item. */
export function VisitDatePicker({ item, isOpen, onClose }: VisitDatePickerProps) {
  const { DatePicker } = useNativeViews();
  const { list } = useServices();
  const showError = useErrorToast();
  const today = getNewZealandDate(new Date());
  return (
    <DatePicker
      isOpen={isOpen}
      title="When did you go?"
      date={item.doneAt ? getNewZealandDate(item.doneAt) : today}
      maxDate={today}
      onSelect={(date) => void list.setVisitDate(item.id, date).catch(showError)}
      onClose={onClose}
    />
  );
}
