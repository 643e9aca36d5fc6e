import type { RoutePoint } from './RoadNetwork';
import { calculateRouteTotals, type RouteSegment } from './routeSegments';

export const DAY_START_MINUTE = 9 * 60;
export const LATEST_VISIT_END_MINUTE = 19 * 60;
const LATEST_ARRIVAL_MINUTE = 20 * 60;
/** The plan does not change towns for the night to be less than this much nearer to the next stop. */
const MIN_OVERNIGHT_MOVE_MINUTES = 45;

export interface DayProgress {
  position: RoutePoint;
  minuteOfDay: number;
  remainingDrivingMinutes: number;
}

/** The travel and the visits between a stop and the next town with lodging. */
export interface OnwardRoute {
  segments: RouteSegment[];
  visitMinutes: number;
}

interface PendingLeg {
  segments: RouteSegment[];
  /** The part of the visit that must happen on the day of arrival. */
  minStayMinutes: number;
  onward: OnwardRoute;
}

function countReachableSegments(progress: DayProgress, segments: RouteSegment[]): number {
  let { minuteOfDay, remainingDrivingMinutes } = progress;
  const blockedIndex = segments.findIndex(({ mode, origin, durationMinutes }) => {
    minuteOfDay += durationMinutes;
    if (mode === 'road') remainingDrivingMinutes -= durationMinutes;
    const isReturnBoat = mode === 'passengerBoat' && !origin.hasLodging;
    return remainingDrivingMinutes < 0 || (minuteOfDay > LATEST_ARRIVAL_MINUTE && !isReturnBoat);
  });
  return blockedIndex === -1 ? segments.length : blockedIndex;
}

/** Returns how many of the leg's segments to travel before the night, or null to complete the leg today. */
export function selectOvernightIndex(progress: DayProgress, leg: PendingLeg): number | null {
  const { segments, minStayMinutes, onward } = leg;
  const totals = calculateRouteTotals(segments);
  const reachableCount = countReachableSegments(progress, segments);
  const visitEndMinute = progress.minuteOfDay + totals.durationMinutes + minStayMinutes;
  const afterVisits = {
    ...progress,
    minuteOfDay: visitEndMinute + onward.visitMinutes,
    remainingDrivingMinutes: progress.remainingDrivingMinutes - totals.drivingMinutes,
  };
  const canArrive = reachableCount === segments.length;
  const canVisit = canArrive && (minStayMinutes === 0 || visitEndMinute <= LATEST_VISIT_END_MINUTE);
  if (canVisit && countReachableSegments(afterVisits, onward.segments) === onward.segments.length)
    return null;

  const isDayEmpty = progress.minuteOfDay === DAY_START_MINUTE;
  const reachableSegments = segments.slice(0, reachableCount);
  const lodgingIndex = reachableSegments.findLastIndex(({ destination }) => destination.hasLodging) + 1;
  const minutesToLodging = calculateRouteTotals(segments.slice(0, lodgingIndex)).durationMinutes;
  const isShortMove = minutesToLodging < MIN_OVERNIGHT_MOVE_MINUTES;
  if (isDayEmpty && canArrive && isShortMove) return null;
  if (!isDayEmpty && progress.position.hasLodging && isShortMove && lodgingIndex < segments.length) return 0;
  if (lodgingIndex > 0 || (!isDayEmpty && progress.position.hasLodging)) return lodgingIndex;

  // No town is in range, so the day ends wherever its limits are reached.
  if (canVisit) return null;
  return isDayEmpty ? Math.max(1, reachableCount) : reachableCount;
}
