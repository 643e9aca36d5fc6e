import type { RoutePlanOptions } from '@fantail/domain';
import type { IconName } from '../common/Icon';
import { formatPlanDate } from './planText';

export type PlanOptionName = 'start' | 'end' | 'drivingHours' | 'vehicle' | 'startDate';

interface PlanOptionDescription {
  name: PlanOptionName;
  title: string;
  value: string;
  iconName: IconName;
}

export const VEHICLE_OPTIONS = {
  car: { value: 'car', label: 'Car', iconName: 'car' },
  campervan: { value: 'campervan', label: 'Campervan', iconName: 'bus' },
} as const;

function describeEnd({ endKind, end }: RoutePlanOptions): string {
  if (endKind === 'lastStop') return 'One way';
  return endKind === 'location' && end ? `To ${end.name}` : 'Round trip';
}

export function describePlanOptions(options: RoutePlanOptions): PlanOptionDescription[] {
  const vehicle = VEHICLE_OPTIONS[options.vehicle];
  return [
    { name: 'start', title: 'Start', value: `From ${options.start.name}`, iconName: 'location' },
    { name: 'end', title: 'Finish', value: describeEnd(options), iconName: 'flag' },
    {
      name: 'drivingHours',
      title: 'Driving',
      value: `${options.drivingHoursPerDay} hr a day`,
      iconName: 'time',
    },
    { name: 'vehicle', title: 'Vehicle', value: vehicle.label, iconName: vehicle.iconName },
    { name: 'startDate', title: 'First day', value: formatPlanDate(options.startDate), iconName: 'calendar' },
  ];
}
