import {
  formatDayAndMonth,
  formatNewZealandTime,
  formatWeekday,
  type PlanWaypoint,
  type RoutePlan,
  type RouteSegment,
  type RouteTotals,
} from '@fantail/domain';
import { formatCount, formatDuration, joinDetails, preventLineBreaks } from '../../utils/formatters';

const ROUNDING_MINUTES = 5;
const ROUNDING_MS = ROUNDING_MINUTES * 60_000;
const MAX_DETAILED_MINUTES = 10 * 60;

/** Rounds to 5 minutes, or to whole hours above 10 hours, because the figures are estimates. */
function formatRoundedDuration(minutes: number): string {
  if (minutes > MAX_DETAILED_MINUTES) return preventLineBreaks(`${Math.round(minutes / 60)} hr`);
  const roundedMinutes = Math.max(1, Math.round(minutes / ROUNDING_MINUTES)) * ROUNDING_MINUTES;
  return preventLineBreaks(formatDuration(roundedMinutes));
}

/** Rounds up, so that an arrival after sunset is never shown as before it. */
function formatArrivalTime(time: Date): string {
  return formatNewZealandTime(new Date(Math.ceil(time.getTime() / ROUNDING_MS) * ROUNDING_MS));
}

/** Formats YYYY-MM-DD as "Sat 9 Jan". */
export function formatPlanDate(date: string): string {
  return `${formatWeekday(date).slice(0, 3)} ${formatDayAndMonth(date)}`;
}

export function formatDrive(distanceKm: number, minutes: number): string {
  const roundedKm = Math.max(1, Math.round(distanceKm));
  return joinDetails(`${roundedKm.toLocaleString('en-NZ')} km`, `about ${formatRoundedDuration(minutes)}`);
}

export function formatDrivingTotals({ distanceKm, drivingMinutes }: RouteTotals): string {
  return drivingMinutes === 0 ? 'No driving' : `${formatDrive(distanceKm, drivingMinutes)}\u00a0driving`;
}

export function formatPlanSummary(plan: RoutePlan): string {
  return joinDetails(formatCount(plan.days.length, 'day'), formatDrivingTotals(plan));
}

/** Returns the detail lines of a ferry or boat segment. */
export function describeCrossing(segment: RouteSegment): string[] {
  const { mode, origin, destination, durationMinutes, checkInMinutes } = segment;
  const checkIn = preventLineBreaks(`${formatDuration(checkInMinutes)} check-in`);
  return [
    `${origin.name} to ${destination.name}`,
    `${formatDuration(durationMinutes - checkInMinutes)}, plus ${checkIn}`,
    ...(mode === 'passengerBoat' ? ['Passengers only, no vehicles'] : []),
  ];
}

export function describeWaypoint(waypoint: PlanWaypoint): string {
  const { kind, segments, arrivalTime, stayMinutes, sunsetTime, isAfterSunset } = waypoint;
  const time = formatArrivalTime(arrivalTime);
  const arrival = segments.length > 0 && `Arrive ${time}`;
  switch (kind) {
    case 'start':
      return `Leave ${time}`;
    case 'stay':
      return `Another ${formatRoundedDuration(stayMinutes)} here`;
    case 'stop':
      return joinDetails(
        arrival || `From ${time}`,
        preventLineBreaks(`stay ${formatRoundedDuration(stayMinutes)}`),
      );
    case 'overnight':
    case 'finish': {
      const sunset = sunsetTime && !isAfterSunset && formatNewZealandTime(sunsetTime);
      return joinDetails(arrival, sunset && preventLineBreaks(`${arrival ? 'sunset' : 'Sunset'} ${sunset}`));
    }
  }
}

export function getWaypointTitle({ kind, point, stop }: PlanWaypoint): string {
  if (kind === 'overnight') return `Overnight ${point.hasLodging ? 'in' : 'near'} ${point.name}`;
  return kind === 'finish' ? `Finish: ${point.name}` : (stop ?? point).name;
}
