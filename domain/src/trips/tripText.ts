import {
  countDaysBetween,
  formatAge,
  formatDayAndMonth,
  formatNewZealandTime,
  formatWeekday,
  getNewZealandDate,
} from '../common';
import type { SharedTrip } from './sharedTripSchemas';

/** The picture of a trip that has no place yet. */
export const DEFAULT_TRIP_ILLUSTRATION_ID = 'abel-tasman-national-park';

export const NOT_SHARED_TEXT = {
  title: 'This trip is no longer shared',
  message: 'The trip may have finished, or its link may have been replaced. Ask the traveller for a new one.',
};

export const EMERGENCY_TEXT = {
  title: 'Fantail is not an emergency service',
  message:
    'Nobody monitors this trip, and it doesn’t track anyone’s position. Much of New Zealand has no signal, so updates can arrive days late. If you fear for someone’s safety, call 111 in New Zealand, or your local police from overseas.',
};

export interface NoSignalNotice {
  isOverdue: boolean;
  title: string;
  message: string;
}

export function getShareUrl(pagesBaseUrl: string, shareToken: string): string {
  return `${pagesBaseUrl}/t/${shareToken}`;
}

/** Returns 1 when `date` is the New Zealand date of `startedAt`, or earlier. */
export function getTripDayNumber(startedAt: string, date: string): number {
  return Math.max(1, countDaysBetween(getNewZealandDate(startedAt), date) + 1);
}

/** Formats YYYY-MM-DD as "Monday 11 Jan". */
export function formatTripDate(date: string): string {
  return `${formatWeekday(date)} ${formatDayAndMonth(date)}`;
}

/** Formats as "Today, 8:12 am", "Yesterday, 4:40 pm" or "4 Jan, 1:05 pm", in New Zealand time. */
export function formatEventTime(occurredAt: string, now: Date): string {
  const date = getNewZealandDate(occurredAt);
  const dayLabel = ['Today', 'Yesterday'][countDaysBetween(date, getNewZealandDate(now))];
  return `${dayLabel ?? formatDayAndMonth(date)}, ${formatNewZealandTime(occurredAt)}`;
}

/** Returns null when no date is set, or when it has passed and the traveller has been heard from since. */
export function getNoSignalNotice(
  trip: Pick<SharedTrip, 'travellerName' | 'noSignalUntilDate' | 'lastHeardAt'>,
  now: Date,
): NoSignalNotice | null {
  const { travellerName, noSignalUntilDate: date } = trip;
  if (date === null) return null;
  if (date >= getNewZealandDate(now)) {
    return {
      isOverdue: false,
      title: `No signal until ${formatTripDate(date)}`,
      message: `${travellerName} expects to be out of range, so it may be quiet here until then.`,
    };
  }
  if (getNewZealandDate(trip.lastHeardAt) >= date) return null;
  return {
    isOverdue: true,
    title: `${travellerName} expected signal again on ${formatTripDate(date)}`,
    message:
      'Nothing has arrived since. Updates are only sent while Fantail is open, so try a call or a message.',
  };
}

/** Formats as "Just now" or "3 hours ago". */
export function formatLastHeard(lastHeardAt: string, now: Date): string {
  const ageText = formatAge(lastHeardAt, now);
  return ageText.charAt(0).toUpperCase() + ageText.slice(1);
}
