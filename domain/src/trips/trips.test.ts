import { createEventTombstone, createUpdateEvent, groupEventsByDay, mergeTripEvents } from './tripEvents';
import { getTripRoute } from './tripRoute';
import { tripTitleField } from './tripSchemas';
import { formatEventTime, formatLastHeard, getNoSignalNotice, getTripDayNumber } from './tripText';

/** Wednesday 13 January 2027, 1:00 pm in New Zealand. */
const NOW = new Date('2027-01-13T00:00:00.000Z');
const EVENT_FIELDS = { id: 'event', tripId: 'trip', text: 'Kia ora', placeId: null, photoKey: null };

function createVisitedPlace(name: string, firstVisitedAt: string, lastVisitedAt = firstVisitedAt) {
  const details = { region: '', summary: '', illustrationId: '', lat: 0, lng: 0, isNationalPark: false };
  return { id: name, name, firstVisitedAt, lastVisitedAt, ...details };
}

test('collapses the whitespace in a title', () => {
  expect(tripTitleField.validateSync('  Summer \n in   Wānaka ')).toBe('Summer in Wānaka');
});

test('hides an event behind a tombstone from a device whose clock is behind', () => {
  const event = createUpdateEvent(EVENT_FIELDS, NOW);
  const tombstone = createEventTombstone(event, new Date('2027-01-01'));

  expect(mergeTripEvents([tombstone, event])).toEqual([]);
});

test('starts a new day at midnight in New Zealand', () => {
  const days = groupEventsByDay([
    { occurredAt: '2027-01-11T11:00:00.000Z' },
    { occurredAt: '2027-01-11T10:59:00.000Z' },
  ]);

  expect(days.map((day) => day.date)).toEqual(['2027-01-12', '2027-01-11']);
});

test('closes the route of a round trip', () => {
  const places = [
    createVisitedPlace('Nelson', '2027-01-01', '2027-01-09'),
    createVisitedPlace('Picton', '2027-01-04'),
  ];

  expect(getTripRoute(places).map((place) => place.name)).toEqual(['Nelson', 'Picton', 'Nelson']);
});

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
