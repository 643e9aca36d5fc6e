import { array, number, object, string, type InferType } from 'yup';
import { dateField, dateTimeField, uuidField, type CallableContract } from '../common';

export const FORECAST_DAY_COUNT = 3;

const WEATHER_CONDITIONS = [
  'clear',
  'mostly_clear',
  'partly_cloudy',
  'overcast',
  'fog',
  'drizzle',
  'showers',
  'rain',
  'heavy_rain',
  'freezing_rain',
  'snow',
  'thunderstorm',
  'unknown',
] as const;

const conditionField = string().required().oneOf(WEATHER_CONDITIONS);
const temperatureField = number().required().min(-90).max(60);

const forecastDaySchema = object({
  date: dateField,
  minC: temperatureField,
  maxC: temperatureField,
  condition: conditionField,
});

export const weatherReadingSchema = object({
  tempC: temperatureField,
  condition: conditionField,
  forecast: array(forecastDaySchema).required().max(FORECAST_DAY_COUNT),
});

export const weatherSnapshotSchema = weatherReadingSchema.shape({
  placeId: uuidField,
  /** The name of the access point at the time of the reading. */
  locationName: string().required(),
  /** The time of the request to the weather provider. */
  fetchedAt: dateTimeField,
});

const weatherResponseSchema = weatherSnapshotSchema.shape({
  /** The time since `fetchedAt` by the server's clock. */
  ageMs: number().required().min(0),
});

export type WeatherCondition = (typeof WEATHER_CONDITIONS)[number];
export type ForecastDay = InferType<typeof forecastDaySchema>;
export type WeatherReading = InferType<typeof weatherReadingSchema>;
export type WeatherSnapshot = InferType<typeof weatherSnapshotSchema>;
export type WeatherResponse = InferType<typeof weatherResponseSchema>;

export const GET_WEATHER: CallableContract<{ placeId: string }, WeatherResponse> = {
  name: 'getWeather',
  requestSchema: object({ placeId: uuidField }),
  responseSchema: weatherResponseSchema,
};
