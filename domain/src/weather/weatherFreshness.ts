import { getNewZealandDate } from '../common';
import type { ForecastDay, WeatherSnapshot } from './weatherSchemas';

const WEATHER_CACHE_TTL_MS = 30 * 60_000;

/**
 * Returns true while the snapshot counts as current. It also expires at New Zealand midnight, when its first
 * forecast day ends, and when the clock has been set back by more than the time to live.
 */
export function isWeatherFresh({ fetchedAt }: Pick<WeatherSnapshot, 'fetchedAt'>, now: Date): boolean {
  const ageMs = now.getTime() - Date.parse(fetchedAt);
  return Math.abs(ageMs) < WEATHER_CACHE_TTL_MS && getNewZealandDate(fetchedAt) >= getNewZealandDate(now);
}

/** Returns the days from the New Zealand date of `now` onward. */
export function selectUpcomingDays(forecast: ForecastDay[], now: Date): ForecastDay[] {
  const currentDate = getNewZealandDate(now);
  return forecast.filter((day) => day.date >= currentDate);
}
