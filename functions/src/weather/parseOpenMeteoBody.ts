import {
  FORECAST_DAY_COUNT,
  weatherReadingSchema,
  type WeatherCondition,
  type WeatherReading,
} from '@fantail/domain';
import { array, number, object, string } from 'yup';

/** The WMO weather interpretation codes of each condition. */
const CONDITION_CODES: [WeatherCondition, number[]][] = [
  ['clear', [0]],
  ['mostly_clear', [1]],
  ['partly_cloudy', [2]],
  ['overcast', [3]],
  ['fog', [45, 48]],
  ['drizzle', [51, 53, 55]],
  ['showers', [80, 81]],
  ['rain', [61, 63]],
  ['heavy_rain', [65, 82]],
  ['freezing_rain', [56, 57, 66, 67]],
  ['snow', [71, 73, 75, 77, 85, 86]],
  ['thunderstorm', [95, 96, 97, 98, 99]],
];

const nullableNumberField = number().defined().nullable();

const bodySchema = object({
  current: object({ temperature_2m: number().required(), weather_code: nullableNumberField }),
  daily: object({
    time: array(string().required()).required(),
    weather_code: array(nullableNumberField).required(),
    temperature_2m_min: array(nullableNumberField).required(),
    temperature_2m_max: array(nullableNumberField).required(),
  }),
});

function getCondition(weatherCode: number | null | undefined): WeatherCondition {
  return CONDITION_CODES.find(([, codes]) => codes.some((code) => code === weatherCode))?.[0] ?? 'unknown';
}

/** Throws `ValidationError` for a malformed body. A day with a null temperature is omitted. */
export function parseOpenMeteoBody(body: unknown): WeatherReading {
  const { current, daily } = bodySchema.validateSync(body);
  const forecast = daily.time
    .slice(0, FORECAST_DAY_COUNT)
    .map((date, index) => ({
      date,
      minC: daily.temperature_2m_min[index],
      maxC: daily.temperature_2m_max[index],
      condition: getCondition(daily.weather_code[index]),
    }))
    .filter(({ minC, maxC }) => minC !== null && maxC !== null);

  return weatherReadingSchema.validateSync({
    tempC: current.temperature_2m,
    condition: getCondition(current.weather_code),
    forecast,
  });
}
