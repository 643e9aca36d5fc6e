const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const DAYS_PATTERN = /(\d{1,3}(?:\.\d+)?)(?:d|days?)/;
const HOURS_PATTERN = /(\d{1,3}(?:\.\d+)?)(?:h|hrs?|hours?)/;
const MINUTES_PATTERN = /(\d{1,5})(?:m|mins?|minutes?)?/;
const DURATION_PATTERN = new RegExp(
  `^(?:${DAYS_PATTERN.source})?(?:${HOURS_PATTERN.source})?(?:${MINUTES_PATTERN.source})?$`,
);
/** A unit with the space before it, and the spaces, punctuation and "and" after it. */
const PADDED_UNIT_PATTERN = / ?([a-z]+)(?:[.,]?(?: and | |$))?/g;

/** Parses text such as "90", "1.5 hours" or "2 hr 30 min". A number without a unit is minutes. */
export function parseDurationMinutes(text: string): number | null {
  const compactText = text.trim().toLowerCase().replace(/\s+/g, ' ').replace(PADDED_UNIT_PATTERN, '$1');
  const [, days = 0, hours = 0, minutes = 0] = DURATION_PATTERN.exec(compactText) ?? [];
  const totalMinutes = Number(days) * MINUTES_PER_DAY + Number(hours) * MINUTES_PER_HOUR + Number(minutes);
  return Math.round(totalMinutes) || null;
}

/** The inverse of `parseDurationMinutes`. It does not round. */
export function formatExactDuration(durationMinutes: number): string {
  const days = Math.floor(durationMinutes / MINUTES_PER_DAY);
  const parts = [
    { count: days, unit: days === 1 ? 'day' : 'days' },
    { count: Math.floor((durationMinutes % MINUTES_PER_DAY) / MINUTES_PER_HOUR), unit: 'hr' },
    { count: durationMinutes % MINUTES_PER_HOUR, unit: 'min' },
  ];
  return parts.flatMap(({ count, unit }) => (count > 0 ? `${count} ${unit}` : [])).join(' ');
}
