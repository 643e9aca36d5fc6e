import { addCalendarDays, formatTripDate, getNewZealandDate, type Trip } from '@fantail/domain';
import { useState } from 'react';
import { useNativeViews } from '../../contexts/NativeViewsContext';
import { useServices } from '../../contexts/ServicesContext';
import { useCurrentTime } from '../../hooks/common/useCurrentTime';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { useQueueEntries } from '../../hooks/common/useQueueEntries';
import { preventLineBreaks } from '../../utils/formatters';
import { MenuRow } from '../common/MenuRow';
import { RowGroup } from '../common/RowGroup';

function describeNoSignalDate(date: string | null, today: string, isUnsent: boolean): string {
  if (date === null)
    return isUnsent
      ? 'Followers still see your last date until this is sent'
      : 'Tell followers before you go quiet';
  if (isUnsent) return 'Followers can’t see this yet. It’s waiting to be sent.';
  return date < today ? 'That date has passed. Let followers know you’re OK.' : 'Your followers can see this';
}

export function NoSignalCard({ trip: { id: tripId, noSignalUntilDate: date } }: { trip: Trip }) {
  const { DatePicker } = useNativeViews();
  const { trips } = useServices();
  const showError = useErrorToast();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isUnsent = useQueueEntries(trips.editQueue).some(
    ({ write }) => write.tripId === tripId && write.noSignalUntilDate !== undefined,
  );
  const today = getNewZealandDate(useCurrentTime());
  const isOverdue = date !== null && date < today;

  function saveDate(noSignalUntilDate: string | null): void {
    trips.editTrip({ tripId, noSignalUntilDate }).catch(showError);
  }

  return (
    <>
      <RowGroup>
        <MenuRow
          title={
            date === null ? 'No signal until…' : `No signal until ${preventLineBreaks(formatTripDate(date))}`
          }
          subtitle={describeNoSignalDate(date, today, isUnsent)}
          iconName={isUnsent ? 'time' : 'cloud-offline'}
          tone={isUnsent || isOverdue ? 'warning' : 'info'}
          onPress={() => setIsPickerOpen(true)}
        />
        {date !== null && (
          <MenuRow
            title="I’m back in signal"
            iconName="cellular"
            tone="success"
            trailing={null}
            onPress={() => saveDate(null)}
          />
        )}
      </RowGroup>
      <DatePicker
        isOpen={isPickerOpen}
        title="When will you have signal again?"
        date={date !== null && date >= today ? date : addCalendarDays(today, 1)}
        minDate={today}
        onSelect={saveDate}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
