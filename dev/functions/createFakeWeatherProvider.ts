import {
  addCalendarDays,
  FORECAST_DAY_COUNT,
  getNewZealandDate,
  type WeatherCondition,
} from '@fantail/domain';
import type { WeatherProvider } from '../../functions/src/weather/WeatherProvider';

const CONDITION_CYCLE: WeatherCondition[] = ['showers', 'partly_cloudy', 'clear', 'mostly_clear', 'overcast'];

function getCondition(cycleIndex: number): WeatherCondition {
  return CONDITION_CYCLE.at(cycleIndex % CONDITION_CYCLE.length) ?? 'clear';
}

/** Returns deterministic sample weather: the latitude sets the temperature, and the longitude the conditions. */
export function createFakeWeatherProvider(): WeatherProvider {
  return {
    async fetchWeather({ lat, lng }) {
      const tempC = Math.round(54 + lat * 0.9);
      const firstCycleIndex = Math.round(lng * 10) + 1;
      const currentDate = getNewZealandDate(new Date());
      const forecast = Array.from({ length: FORECAST_DAY_COUNT }, (_, dayIndex) => ({
        date: addCalendarDays(currentDate, dayIndex),
        minC: tempC - 5 + dayIndex,
        maxC: tempC + 2 + 2 * dayIndex,
        condition: getCondition(firstCycleIndex + dayIndex),
      }));
      return { tempC, condition: getCondition(firstCycleIndex), forecast };
    },
  };
}
