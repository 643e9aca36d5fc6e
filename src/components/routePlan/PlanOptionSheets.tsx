import { MAX_DRIVING_HOURS_PER_DAY, MIN_DRIVING_HOURS_PER_DAY } from '@fantail/domain';
import { useNativeViews } from '../../contexts/NativeViewsContext';
import type { RoutePlanInput } from '../../hooks/routePlan/useRoutePlanOptions';
import { ActionSheet } from '../common/ActionSheet';
import { OptionSheet } from '../common/OptionSheet';
import { describePlanOptions, VEHICLE_OPTIONS, type PlanOptionName } from './describePlanOptions';

const DRIVING_HOUR_OPTIONS = Array.from({ length: MAX_DRIVING_HOURS_PER_DAY + 1 }, (_, hours) => ({
  value: hours,
  label: `Up to ${hours} hours`,
})).slice(MIN_DRIVING_HOURS_PER_DAY);

export type PlanSheetName = 'menu' | Exclude<PlanOptionName, 'start' | 'end'>;

interface PlanOptionSheetsProps {
  input: RoutePlanInput;
  openSheetName: PlanSheetName | null;
  onEditOption: (name: PlanOptionName) => void;
  /** Undefined while there is no route to share. */
  onShareGpx: (() => void) | undefined;
  onClose: () => void;
}

export function PlanOptionSheets({
  input,
  openSheetName,
  onEditOption,
  onShareGpx,
  onClose,
}: PlanOptionSheetsProps) {
  const { DatePicker } = useNativeViews();
  const { options, today, updateSettings } = input;
  return (
    <>
      <ActionSheet
        isOpen={openSheetName === 'menu'}
        title="Plan options"
        onClose={onClose}
        actions={[
          ...describePlanOptions(options).map(({ name, title, value, iconName }) => ({
            title,
            subtitle: value,
            iconName,
            onPress: () => onEditOption(name),
          })),
          onShareGpx && {
            title: 'Share as GPX',
            subtitle: 'For offline navigation apps',
            iconName: 'share-outline',
            tone: 'success',
            onPress: onShareGpx,
          },
        ]}
      />
      <OptionSheet
        isOpen={openSheetName === 'drivingHours'}
        title="Driving each day"
        options={DRIVING_HOUR_OPTIONS}
        selectedValue={options.drivingHoursPerDay}
        onSelect={(drivingHoursPerDay) => updateSettings({ drivingHoursPerDay })}
        onClose={onClose}
      />
      <OptionSheet
        isOpen={openSheetName === 'vehicle'}
        title="What are you driving?"
        options={Object.values(VEHICLE_OPTIONS)}
        selectedValue={options.vehicle}
        onSelect={(vehicle) => updateSettings({ vehicle })}
        onClose={onClose}
      />
      <DatePicker
        isOpen={openSheetName === 'startDate'}
        title="When do you set off?"
        date={options.startDate < today ? today : options.startDate}
        minDate={today}
        onSelect={(startDate) => updateSettings({ startDate })}
        onClose={onClose}
      />
    </>
  );
}
