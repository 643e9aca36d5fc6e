/** Formats as "1 place" or "3 places". */
export function formatCount(count: number, singularNoun: string, pluralNoun = `${singularNoun}s`): string {
  return `${count} ${count === 1 ? singularNoun : pluralNoun}`;
}

/** Formats as "45 min", "2 hr 30 min" or, from 24 hours, "3 days". */
export function formatDuration(durationMinutes: number): string {
  const hours = Math.floor(durationMinutes / 60);
  const minutes = durationMinutes % 60;
  if (hours >= 24) return formatCount(Math.round(hours / 24), 'day');
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} hr` : `${hours} hr ${minutes} min`;
}

/** Formats as "420 m", "4.2 km" or "42 km". */
export function formatDistance(distanceKm: number): string {
  const distanceM = Math.round(distanceKm * 1000);
  if (distanceM < 1000) return `${distanceM} m`;
  return distanceKm < 9.95 ? `${distanceKm.toFixed(1)} km` : `${Math.round(distanceKm)} km`;
}

export function formatStraightLineDistance(distanceKm: number): string {
  return `${formatDistance(distanceKm)} straight line`;
}

/** Formats "Abel Tasman National Park" as "Abel Tasman". */
export function formatShortParkName(parkName: string): string {
  return parkName.replace(/ National Park$/, '');
}

/** Replaces each space with a no-break space. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

/** Joins the non-empty parts as "Bay · Southland". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
