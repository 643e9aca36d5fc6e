import { createTripUpdate } from '../../../test/support/createTripUpdate';
import { addFeedEvent, EMPTY_TRIP_FEED } from './tripFeedQuery';

test('stores only the newest 50 events', () => {
  const events = Array.from({ length: 60 }, (_, index) => createTripUpdate('trip', index + 1));

  const feed = events.reduce(addFeedEvent, EMPTY_TRIP_FEED);

  expect(feed.events).toHaveLength(50);
  expect(feed.events[0]?.revision).toBe(60);
  expect(feed.hasOlderEvents).toBe(true);
});
