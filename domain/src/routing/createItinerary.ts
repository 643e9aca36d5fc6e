import { addCalendarDays, calculateSunTimes, getNewZealandInstant } from '../common';
import type { RoutePoint } from './RoadNetwork';
import { FULL_DAY_VISIT_MINUTES, type PlanDay, type PlanStop, type PlanWaypoint } from './RoutePlan';
import type { RoutePlanOptions } from './routePlanSettings';
import { calculateRouteTotals, mergeRoadSegments, type RouteSegment } from './routeSegments';
import {
  DAY_START_MINUTE,
  LATEST_VISIT_END_MINUTE,
  selectOvernightIndex,
  type DayProgress,
  type OnwardRoute,
} from './selectOvernightIndex';

/** The shortest first part of a visit that is split across days. */
const MIN_SPLIT_VISIT_MINUTES = 180;
/** Each part of a split visit, except the last, is a multiple of this time. */
const SPLIT_VISIT_STEP_MINUTES = 30;
/** A visit runs late by up to this time rather than continuing on the next day. */
const MAX_VISIT_OVERRUN_MINUTES = 60;

interface Itinerary {
  addStop(stop: PlanStop, segments: RouteSegment[], onward: OnwardRoute): void;
  addFinish(segments: RouteSegment[]): void;
  getDays(): PlanDay[];
}

/** Returns a builder that splits legs, added in visiting order, into days. */
export function createItinerary(
  start: RoutePoint,
  { startDate, drivingHoursPerDay }: Pick<RoutePlanOptions, 'startDate' | 'drivingHoursPerDay'>,
): Itinerary {
  const dayStart = { minuteOfDay: DAY_START_MINUTE, remainingDrivingMinutes: drivingHoursPerDay * 60 };
  let progress: DayProgress = { ...dayStart, position: start };
  let day: Pick<PlanDay, 'date' | 'waypoints'> = { date: startDate, waypoints: [] };
  const days = [day];

  function addWaypoint(
    kind: PlanWaypoint['kind'],
    segments: RouteSegment[] = [],
    stop: PlanStop | null = null,
    stayMinutes = 0,
  ): void {
    const { durationMinutes, drivingMinutes } = calculateRouteTotals(segments);
    const point = segments.at(-1)?.destination ?? progress.position;
    const arrivalTime = getNewZealandInstant(day.date, progress.minuteOfDay + durationMinutes);
    const sunsetTime = calculateSunTimes(point, day.date)?.sunset ?? null;
    const isArrival = segments.length > 0 || kind === 'stop';
    day.waypoints.push({
      kind,
      point,
      stop,
      segments: mergeRoadSegments(segments),
      arrivalTime,
      stayMinutes,
      sunsetTime,
      isAfterSunset: isArrival && sunsetTime !== null && arrivalTime > sunsetTime,
    });
    progress = {
      position: point,
      minuteOfDay: progress.minuteOfDay + durationMinutes + stayMinutes,
      remainingDrivingMinutes: progress.remainingDrivingMinutes - drivingMinutes,
    };
  }

  function endDay(segments: RouteSegment[] = []): void {
    addWaypoint('overnight', segments);
    day = { date: addCalendarDays(day.date, 1), waypoints: [] };
    days.push(day);
    progress = { ...dayStart, position: progress.position };
  }

  /** Ends as many days as the leg needs, and returns the segments that are left for the day of arrival. */
  function addTravelDays(
    legSegments: RouteSegment[],
    minStayMinutes = 0,
    onward: OnwardRoute = { segments: [], visitMinutes: 0 },
  ): RouteSegment[] {
    const index = selectOvernightIndex(progress, { segments: legSegments, minStayMinutes, onward });
    if (index === null) return legSegments;
    endDay(legSegments.slice(0, index));
    addWaypoint('start');
    return addTravelDays(legSegments.slice(index), minStayMinutes, onward);
  }

  function limitStayMinutes(visitMinutes: number, startMinute: number): number {
    const availableMinutes = Math.max(MIN_SPLIT_VISIT_MINUTES, LATEST_VISIT_END_MINUTE - startMinute);
    if (visitMinutes <= availableMinutes + MAX_VISIT_OVERRUN_MINUTES) return visitMinutes;
    return Math.floor(availableMinutes / SPLIT_VISIT_STEP_MINUTES) * SPLIT_VISIT_STEP_MINUTES;
  }

  addWaypoint('start');
  return {
    addStop(stop, legSegments, onward) {
      const { visitMinutes } = stop;
      const isSplittable = visitMinutes >= FULL_DAY_VISIT_MINUTES;
      const minStayMinutes = isSplittable ? MIN_SPLIT_VISIT_MINUTES : visitMinutes;
      const segments = addTravelDays(legSegments, minStayMinutes, onward);
      const arrivalMinute = progress.minuteOfDay + calculateRouteTotals(segments).durationMinutes;
      let scheduledMinutes = isSplittable ? limitStayMinutes(visitMinutes, arrivalMinute) : visitMinutes;
      addWaypoint('stop', segments, stop, scheduledMinutes);
      while (scheduledMinutes < visitMinutes) {
        const stayMinutes = limitStayMinutes(visitMinutes - scheduledMinutes, DAY_START_MINUTE);
        endDay();
        addWaypoint('stay', [], stop, stayMinutes);
        scheduledMinutes += stayMinutes;
      }
    },
    addFinish: (segments) => addWaypoint('finish', addTravelDays(segments)),
    getDays: () =>
      days.map(({ date, waypoints }) => ({
        date,
        waypoints,
        ...calculateRouteTotals(waypoints.flatMap((waypoint) => waypoint.segments)),
      })),
  };
}
