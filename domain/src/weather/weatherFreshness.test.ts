import { isWeatherFresh, selectUpcomingDays } from './weatherFreshness';
import type { ForecastDay } from './weatherSchemas';

test.each([
  ['1 ms short of 30 minutes old', '2027-01-09T01:00:00.000Z', '2027-01-09T01:29:59.999Z', true],
  ['exactly 30 minutes old', '2027-01-09T01:00:00.000Z', '2027-01-09T01:30:00.000Z', false],
  ['from before midnight UTC', '2027-01-08T23:55:00.000Z', '2027-01-09T00:05:00.000Z', true],
  ['from before midnight in New Zealand', '2027-01-09T10:55:00.000Z', '2027-01-09T11:05:00.000Z', false],
  ['seconds ahead of the clock', '2027-01-09T01:00:20.000Z', '2027-01-09T01:00:00.000Z', true],
  ['hours ahead of the clock', '2027-01-09T05:00:00.000Z', '2027-01-09T01:00:00.000Z', false],
])('determines the freshness of a snapshot %s', (_description, fetchedAt, now, expectedResult) => {
  expect(isWeatherFresh({ fetchedAt }, new Date(now))).toBe(expectedResult);
});

test.each([
  ['2027-01-09T10:59:00.000Z', ['2027-01-09', '2027-01-10']],
  ['2027-01-09T11:00:00.000Z', ['2027-01-10']],
  ['2027-01-12T00:00:00.000Z', []],
])('selects the days that have not ended in New Zealand at %s', (now, expectedDates) => {
  const forecast = ['2027-01-09', '2027-01-10'].map((date): ForecastDay => ({
    date,
    minC: 9,
    maxC: 16,
    condition: 'rain',
  }));

  expect(selectUpcomingDays(forecast, new Date(now)).map((day) => day.date)).toEqual(expectedDates);
});
