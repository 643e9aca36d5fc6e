import { BUNDLED_CONTENT } from '../../../content';
import { getPlace } from '../../../dev/seed/getPlace';
import { createCatalog } from '../catalog';
import {
  calculateListProgress,
  calculateParkProgress,
  findContainingPark,
  isItemInCatalog,
} from './listProgress';

const catalog = createCatalog(BUNDLED_CONTENT);
const park = getPlace('fiordland-national-park');
const parkActivityId = park.activities[0].id;

test.each([
  [29, 50, 58],
  [2, 3, 66],
  [0, 0, 0],
])('%d of %d done is %d%%', (doneCount, totalCount, expectedPercent) => {
  const items = Array(totalCount).fill({ state: 'todo' }).fill({ state: 'done' }, 0, doneCount);

  expect(calculateListProgress(items).percent).toBe(expectedPercent);
});

test.each([
  ['a checked-off park', { id: park.id, state: 'done' }, 1],
  ['a park in To Do', { id: park.id, state: 'todo' }, 0],
  ['a checked-off activity in a park', { id: parkActivityId, placeId: park.id, state: 'done' }, 0],
])('calculates Parks Visited for %s', (_description, item, expectedCount) => {
  expect(calculateParkProgress([item], catalog.nationalParks)).toMatchObject({
    doneCount: expectedCount,
    totalCount: 13,
  });
});

test.each([
  ['an unpublished place', { placeId: 'unknown', activityId: null }, false],
  ['a removed activity', { placeId: park.id, activityId: 'unknown' }, false],
  ['a guide activity', { placeId: park.id, activityId: parkActivityId }, true],
  ['a community activity', { placeId: park.id, activityId: 'post', isCommunityActivity: true }, true],
])('tells whether %s is in the catalog', (_description, item, expectedResult) => {
  expect(isItemInCatalog(item, catalog)).toBe(expectedResult);
});

test.each([
  [
    'a place in a park',
    { placeId: getPlace('milford-sound').id, activityId: null },
    'fiordland-national-park',
  ],
  ['an activity of a park', { placeId: park.id, activityId: parkActivityId }, 'fiordland-national-park'],
  ['the park itself', { placeId: park.id, activityId: null }, undefined],
])('finds the containing park of %s', (_description, item, expectedSlug) => {
  expect(findContainingPark(item, catalog)?.slug).toBe(expectedSlug);
});
