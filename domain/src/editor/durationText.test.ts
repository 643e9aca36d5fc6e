import { formatExactDuration, parseDurationMinutes } from './durationText';

test.each([
  ['90', 90],
  ['45 mins', 45],
  ['1.5 Hours', 90],
  [' 2 hr  30 min ', 150],
  ['2h30', 150],
  ['2 hours and 30 minutes', 150],
  ['2 hrs, 30 min.', 150],
  ['3 days', 4320],
])('parses %j as %d minutes', (text, expectedMinutes) => {
  expect(parseDurationMinutes(text)).toBe(expectedMinutes);
});

test.each(['', '0', '-5', '1 30', '1,5 hours', 'a while', '2 weeks'])('does not parse %j', (text) => {
  expect(parseDurationMinutes(text)).toBeNull();
});

test.each([
  [45, '45 min'],
  [120, '2 hr'],
  [1531, '1 day 1 hr 31 min'],
  [4320, '3 days'],
])('formats %d minutes as %j', (minutes, expectedText) => {
  expect(formatExactDuration(minutes)).toBe(expectedText);
});
