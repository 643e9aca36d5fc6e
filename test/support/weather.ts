import type { WeatherReading } from '@fantail/domain';

/** 2 pm on Saturday 9 January 2027 in New Zealand, the first day of the sample forecast. */
export const SAMPLE_FETCH_TIME = new Date('2027-01-09T01:00:00.000Z');

export const SAMPLE_OPEN_METEO_BODY = {
  current: { temperature_2m: 14.2, weather_code: 80 },
  daily: {
    time: ['2027-01-09', '2027-01-10', '2027-01-11'],
    weather_code: [63, 2, 0],
    temperature_2m_max: [16, 18.4, 21],
    temperature_2m_min: [9, 10, 11.3],
  },
};

export const SAMPLE_READING: WeatherReading = {
  tempC: 14.2,
  condition: 'showers',
  forecast: [
    { date: '2027-01-09', minC: 9, maxC: 16, condition: 'rain' },
    { date: '2027-01-10', minC: 10, maxC: 18.4, condition: 'partly_cloudy' },
    { date: '2027-01-11', minC: 11.3, maxC: 21, condition: 'clear' },
  ],
};
