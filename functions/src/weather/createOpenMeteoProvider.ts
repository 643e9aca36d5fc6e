import { FORECAST_DAY_COUNT } from '@fantail/domain';
import { removeTrailingSlashes } from '../common/removeTrailingSlashes';
import { parseOpenMeteoBody } from './parseOpenMeteoBody';
import type { WeatherProvider } from './WeatherProvider';

const DEFAULT_TIMEOUT_MS = 6000;

interface OpenMeteoSettings {
  /** The address of a server that implements the Open-Meteo API, without the `/v1/forecast` path. */
  baseUrl: string;
  /** Omitted or empty for a server that needs no key. */
  apiKey?: string;
  /** Covers the response headers and the body. */
  timeoutMs?: number;
}

export function createOpenMeteoProvider({
  baseUrl,
  apiKey,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: OpenMeteoSettings): WeatherProvider {
  return {
    async fetchWeather({ lat, lng }) {
      const parameters = new URLSearchParams({
        latitude: String(lat),
        longitude: String(lng),
        current: 'temperature_2m,weather_code',
        daily: 'weather_code,temperature_2m_max,temperature_2m_min',
        timezone: 'Pacific/Auckland',
        forecast_days: String(FORECAST_DAY_COUNT),
      });
      if (apiKey) parameters.set('apikey', apiKey);

      // The URL is parsed before the query is added, so that a parse error cannot contain `apiKey`.
      const url = new URL(`${removeTrailingSlashes(baseUrl)}/v1/forecast`);
      url.search = String(parameters);

      const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
      const bodyText = await response.text();
      if (!response.ok) throw new Error(`The weather provider responded with HTTP ${response.status}`);
      return parseOpenMeteoBody(JSON.parse(bodyText));
    },
  };
}
