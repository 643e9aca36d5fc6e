import { getPlace } from '../../../dev/seed/getPlace';
import { createPlaceItem, createStops, roadGraph } from '../../../test/support/routePlans';
import { getRouteDestination } from './createPlanStops';

const communityItem = createPlaceItem('piha', { activityId: 'post-1', title: 'Surf lesson' });

test('makes one stop of a place and its activities', () => {
  expect(createStops(['piha', communityItem])).toMatchObject([
    { name: 'Piha', visitMinutes: 240, items: [{ title: 'Piha' }, { title: 'Surf lesson' }] },
  ]);
});

test('allows 90 minutes for an activity without a duration', () => {
  expect(createStops([communityItem])).toMatchObject([{ visitMinutes: 90 }]);
});

test('does not count the boat to Doubtful Sound as both travel and visit', () => {
  expect(createStops(['doubtful-sound'])).toMatchObject([{ accessName: 'Deep Cove', visitMinutes: 200 }]);
});

test('makes no stop for an unpublished place', () => {
  expect(createStops([createPlaceItem('piha', { placeId: 'unpublished' })])).toEqual([]);
});

test('prefers an access point that an editor changed to the bundled road end', () => {
  const accessPoint = { name: 'Cameron Flat', lat: -44.158, lng: 169.296 };

  expect(getRouteDestination(roadGraph, { ...getPlace('blue-pools'), accessPoint })).toEqual(accessPoint);
});
