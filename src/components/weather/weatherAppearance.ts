import type { WeatherCondition } from '@fantail/domain';
import type { IconName } from '../common/Icon';

interface WeatherAppearance {
  label: string;
  iconName: IconName;
  nightIconName?: IconName;
}

export const WEATHER_APPEARANCES: Record<WeatherCondition, WeatherAppearance> = {
  clear: { label: 'Clear', iconName: 'sunny', nightIconName: 'moon' },
  mostly_clear: { label: 'Mostly clear', iconName: 'sunny', nightIconName: 'moon' },
  partly_cloudy: { label: 'Partly cloudy', iconName: 'partly-sunny', nightIconName: 'cloudy-night' },
  overcast: { label: 'Overcast', iconName: 'cloudy' },
  fog: { label: 'Fog', iconName: 'reorder-four' },
  drizzle: { label: 'Drizzle', iconName: 'rainy-outline' },
  showers: { label: 'Showers', iconName: 'rainy' },
  rain: { label: 'Rain', iconName: 'rainy' },
  heavy_rain: { label: 'Heavy rain', iconName: 'rainy' },
  freezing_rain: { label: 'Freezing rain', iconName: 'snow' },
  snow: { label: 'Snow', iconName: 'snow' },
  thunderstorm: { label: 'Thunderstorm', iconName: 'thunderstorm' },
  unknown: { label: 'Sky not reported', iconName: 'thermometer' },
};

/** Formats as "14°" or "−3°". A value that rounds to zero has no sign. */
export function formatTemperature(temperatureC: number): string {
  return `${Math.round(temperatureC)}°`.replace('-', '−');
}
