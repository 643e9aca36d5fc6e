const MS_PER_HOUR = 3_600_000;
const MS_PER_DAY = 24 * MS_PER_HOUR;
const STANDARD_OFFSET_MS = 12 * MS_PER_HOUR;
const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/** A `Date` or an ISO 8601 timestamp. */
type Instant = Date | string;

/** Returns the epoch time of 2:00 am standard time on the first Sunday on or after the given day. */
function getTransitionTimeMs(year: number, monthIndex: number, earliestDay: number): number {
  const earliestDate = new Date(Date.UTC(year, monthIndex, earliestDay, 2));
  const daysUntilSunday = (7 - earliestDate.getUTCDay()) % 7;
  return earliestDate.getTime() + daysUntilSunday * MS_PER_DAY - STANDARD_OFFSET_MS;
}

/**
 * Returns a `Date` whose UTC fields hold the New Zealand wall-clock time. The daylight saving rule (last Sunday
 * of September to first Sunday of April) is computed because `Intl` output on Hermes varies by system version.
 */
function getWallClockDate(instant: Instant): Date {
  const date = new Date(instant);
  const timeMs = date.getTime();
  const year = date.getUTCFullYear();
  const isStandardTime =
    timeMs >= getTransitionTimeMs(year, 3, 1) && timeMs < getTransitionTimeMs(year, 8, 24);
  return new Date(timeMs + STANDARD_OFFSET_MS + (isStandardTime ? 0 : MS_PER_HOUR));
}

/** Returns the New Zealand calendar date of `instant` as YYYY-MM-DD. */
export function getNewZealandDate(instant: Instant): string {
  return getWallClockDate(instant).toISOString().slice(0, 10);
}

/** Returns the New Zealand month of `instant`, from 1 to 12. */
export function getNewZealandMonth(instant: Instant): number {
  return getWallClockDate(instant).getUTCMonth() + 1;
}

/** Returns the instant at which New Zealand clocks show `minuteOfDay` on `date` (YYYY-MM-DD). */
export function getNewZealandInstant(date: string, minuteOfDay: number): Date {
  const wallClockMs = Date.parse(date) + minuteOfDay * 60_000;
  const standardTimeInstant = new Date(wallClockMs - STANDARD_OFFSET_MS);
  const daylightSavingMs = getWallClockDate(standardTimeInstant).getTime() - wallClockMs;
  return new Date(standardTimeInstant.getTime() - daylightSavingMs);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** Formats YYYY-MM-DD as "9 Jan". */
export function formatDayAndMonth(date: string): string {
  const parsedDate = new Date(date);
  return `${parsedDate.getUTCDate()} ${MONTH_NAMES[parsedDate.getUTCMonth()]?.slice(0, 3)}`;
}

/** Formats YYYY-MM-DD as "9 Jan 2027". */
export function formatCalendarDate(date: string): string {
  return `${formatDayAndMonth(date)} ${new Date(date).getUTCFullYear()}`;
}

/** Formats YYYY-MM-DD as "Saturday". */
export function formatWeekday(date: string): string {
  return WEEKDAY_NAMES[new Date(date).getUTCDay()] ?? '';
}

/** Formats `instant` as "9 Jan 2027" in New Zealand time. */
export function formatNewZealandDate(instant: Instant): string {
  return formatCalendarDate(getNewZealandDate(instant));
}

/** Formats `instant` as "9:42 pm" in New Zealand time. */
export function formatNewZealandTime(instant: Instant): string {
  const wallClockDate = getWallClockDate(instant);
  const hours = wallClockDate.getUTCHours();
  const minutes = String(wallClockDate.getUTCMinutes()).padStart(2, '0');
  return `${hours % 12 || 12}:${minutes} ${hours < 12 ? 'am' : 'pm'}`;
}
