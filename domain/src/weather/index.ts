export { isWeatherFresh, selectUpcomingDays } from './weatherFreshness';
export {
  FORECAST_DAY_COUNT,
  GET_WEATHER,
  weatherReadingSchema,
  weatherSnapshotSchema,
  type ForecastDay,
  type WeatherCondition,
  type WeatherReading,
  type WeatherResponse,
  type WeatherSnapshot,
} from './weatherSchemas';
