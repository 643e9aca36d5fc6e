import { formatEventTime, formatLastHeard, getNoSignalNotice, getTripDayNumber } from './tripText';

/** Wednesday 13 January 2027, 1:00 pm in New Zealand. */
const NOW = new Date('2027-01-13T00:00:00.000Z');

test.each([
  ['2027-01-12', 1],
  ['2027-01-13', 1],
  ['2027-01-20', 8],
])('numbers %s as day %d', (date, expectedNumber) => {
  expect(getTripDayNumber(NOW.toISOString(), date)).toBe(expectedNumber);
});

test.each([
  ['2027-01-12T19:12:00.000Z', 'Today, 8:12 am'],
  ['2027-01-12T03:40:00.000Z', 'Yesterday, 4:40 pm'],
  ['2027-01-04T00:05:00.000Z', '4 Jan, 1:05 pm'],
])('formats the event time %s as "%s"', (occurredAt, expectedText) => {
  expect(formatEventTime(occurredAt, NOW)).toBe(expectedText);
});

test.each([
  ['2027-01-13T00:05:00.000Z', 'Just now'],
  ['2027-01-12T20:10:00.000Z', '3 hours ago'],
])('formats the last contact %s as "%s"', (lastHeardAt, expectedText) => {
  expect(formatLastHeard(lastHeardAt, NOW)).toBe(expectedText);
});

test.each([
  [null, '2027-01-08', undefined],
  ['2027-01-13', '2027-01-08', 'No signal until Wednesday 13 Jan'],
  ['2027-01-11', '2027-01-08', 'Aroha expected signal again on Monday 11 Jan'],
  ['2027-01-11', '2027-01-12', undefined],
])(
  'titles the notice for the date %s and a last contact on %s',
  (noSignalUntilDate, lastHeardAt, expectedTitle) => {
    const notice = getNoSignalNotice({ travellerName: 'Aroha', noSignalUntilDate, lastHeardAt }, NOW);

    expect(notice?.title).toBe(expectedTitle);
  },
);
