import type { Coordinates } from '@fantail/domain';

export interface WeatherProvider {
  fetchWeather(coordinates: Coordinates): Promise<unknown>;
}
