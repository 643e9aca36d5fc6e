import { getTimes } from 'suncalc';
import type { Coordinates } from './fields';
import { getNewZealandInstant } from './newZealandTime';

export interface SunTimes {
  sunrise: Date;
  sunset: Date;
}

/** Returns sunrise and sunset on the New Zealand calendar `date`, or null during a polar day or night. */
export function calculateSunTimes({ lat, lng }: Coordinates, date: string): SunTimes | null {
  const { sunrise, sunset } = getTimes(getNewZealandInstant(date, 13 * 60), lat, lng);
  return sunrise && sunset ? { sunrise, sunset } : null;
}
