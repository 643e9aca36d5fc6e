import { createEventTombstone, createUpdateEvent, groupEventsByDay, mergeTripEvents } from './tripEvents';

const NOW = new Date('2027-01-13T00:00:00.000Z');
const EVENT_FIELDS = { id: 'event', tripId: 'trip', text: 'Kia ora', placeId: null, photoKey: null };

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
