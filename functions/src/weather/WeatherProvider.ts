import type { Coordinates, WeatherReading } from '@fantail/domain';

export interface WeatherProvider {
  /** Rejects when the provider fails, times out or responds without a current temperature. */
  fetchWeather(coordinates: Coordinates): Promise<WeatherReading>;
}
