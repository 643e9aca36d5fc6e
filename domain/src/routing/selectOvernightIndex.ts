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
  for (const [index, { mode, origin, durationMinutes }] of segments.entries()) {
    minuteOfDay += durationMinutes;
    if (mode === 'road') remainingDrivingMinutes -= durationMinutes;
    // A boat from a landing without lodging is taken at any hour, because the day cannot end there.
    const isReturnBoat = mode === 'passengerBoat' && !origin.hasLodging;
    if (remainingDrivingMinutes < 0 || (minuteOfDay > LATEST_ARRIVAL_MINUTE && !isReturnBoat)) return index;
  }
  return segments.length;
}

/** Returns how many of the leg's segments to travel before the night, or null to complete the leg today. */
export function selectOvernightIndex(progress: DayProgress, leg: PendingLeg): number | null {
  const { segments, minStayMinutes, onward } = leg;
  const totals = calculateRouteTotals(segments);
  const reachableCount = countReachableSegments(progress, segments);
  const visitEndMinute = progress.minuteOfDay + totals.durationMinutes + minStayMinutes;
  const progressAfterVisits = {
    ...progress,
    minuteOfDay: visitEndMinute + onward.visitMinutes,
    remainingDrivingMinutes: progress.remainingDrivingMinutes - totals.drivingMinutes,
  };
  const canArrive = reachableCount === segments.length;
  const canVisit = canArrive && (minStayMinutes === 0 || visitEndMinute <= LATEST_VISIT_END_MINUTE);
  const canReachLodgingAfterVisit =
    countReachableSegments(progressAfterVisits, onward.segments) === onward.segments.length;
  if (canVisit && canReachLodgingAfterVisit) return null;

  // `lodgingIndex` counts the segments to the furthest town with lodging in today's range. It is 0 without one.
  const reachableSegments = segments.slice(0, reachableCount);
  const lodgingIndex = reachableSegments.findLastIndex(({ destination }) => destination.hasLodging) + 1;
  const minutesToLodging = calculateRouteTotals(segments.slice(0, lodgingIndex)).durationMinutes;
  const isShortMove = minutesToLodging < MIN_OVERNIGHT_MOVE_MINUTES;
  const isDayEmpty = progress.minuteOfDay === DAY_START_MINUTE;
  // The next day would start from almost the same position, so it would fit the leg no better.
  if (isDayEmpty && canArrive && isShortMove) return null;

  const canEndDayAtPosition = !isDayEmpty && progress.position.hasLodging;
  const isLodgingBeforeStop = lodgingIndex < segments.length;
  if (canEndDayAtPosition && isShortMove && isLodgingBeforeStop) return 0;
  if (lodgingIndex > 0 || canEndDayAtPosition) return lodgingIndex;

  // No town is in range, so the day ends wherever its limits are reached.
  if (canVisit) return null;
  return isDayEmpty ? Math.max(1, reachableCount) : reachableCount;
}
