import { formatDistance, formatDuration, preventLineBreaks } from './formatters';

test('joins the words of a date with no-break spaces', () => {
  expect(preventLineBreaks('Monday 11 Jan')).toBe('Monday\u00a011\u00a0Jan');
});

test.each([
  [45, '45 min'],
  [120, '2 hr'],
  [150, '2 hr 30 min'],
  [4320, '3 days'],
])('formats %d minutes as %s', (durationMinutes, expectedText) => {
  expect(formatDuration(durationMinutes)).toBe(expectedText);
});

test.each([
  [0.42, '420 m'],
  [0.9996, '1.0 km'],
  [9.96, '10 km'],
  [287.4, '287 km'],
])('formats %d km as %s', (distanceKm, expectedText) => {
  expect(formatDistance(distanceKm)).toBe(expectedText);
});
