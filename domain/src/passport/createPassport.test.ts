import { bundledCatalog, createPlaceItem } from '../../../test/support/routePlans';
import { createPassport } from './createPassport';
import { getStampTitle } from './getStampTitle';

function createDoneItem(slug, fields = {}) {
  return createPlaceItem(slug, { state: 'done', doneAt: '2027-01-08T00:00:00.000Z', ...fields });
}

test('counts nothing for a To Do item', () => {
  const passport = createPassport([createPlaceItem('fiordland-national-park')], bundledCatalog);

  expect(passport).toMatchObject({ visitedParkCount: 0, visitedPlaceCount: 0, visitedRegions: [] });
});

test('orders stamps by visit date, and then unvisited parks from north to south', () => {
  const items = [
    createDoneItem('abel-tasman-national-park'),
    createDoneItem('rakiura-national-park', { doneAt: '2027-01-02T00:00:00.000Z' }),
  ];

  expect(createPassport(items, bundledCatalog).stamps.slice(0, 3)).toMatchObject([
    { park: { slug: 'rakiura-national-park' }, visitedAt: '2027-01-02T00:00:00.000Z' },
    { park: { slug: 'abel-tasman-national-park' }, visitedAt: '2027-01-08T00:00:00.000Z' },
    { park: { slug: 'tongariro-national-park' }, visitedAt: null },
  ]);
});

test('fills in each visited region once', () => {
  const items = ['wanaka', 'piha', 'queenstown'].map((slug) => createDoneItem(slug));

  expect(createPassport(items, bundledCatalog).visitedRegions).toEqual(['Auckland', 'Otago']);
});

test('fills in the region of an activity without stamping its park', () => {
  const item = createDoneItem('fiordland-national-park', { id: 'activity-1', activityId: 'activity-1' });

  expect(createPassport([item], bundledCatalog)).toMatchObject({
    visitedParkCount: 0,
    visitedRegions: ['Southland'],
  });
});

test('ignores a place that is no longer published', () => {
  const item = createDoneItem('piha', { id: 'unpublished', placeId: 'unpublished' });

  expect(createPassport([item], bundledCatalog)).toMatchObject({ visitedPlaceCount: 0, visitedRegions: [] });
});

test('totals visits by category', () => {
  const items = ['piha', 'karekare', 'auckland'].map((slug) => createDoneItem(slug));

  const { categoryTotals } = createPassport(items, bundledCatalog);

  expect(categoryTotals.filter((total) => total.doneCount > 0)).toMatchObject([
    { category: { name: 'Cities' }, doneCount: 1 },
    { category: { name: 'Beaches' }, doneCount: 2 },
  ]);
});

test.each([
  ['Abel Tasman National Park', 'Abel Tasman'],
  ['Aoraki / Mount Cook National Park', 'Aoraki'],
  ['Mount Aspiring National Park', 'Aspiring'],
  ['Te Papa-Kura-o-Taranaki', 'Taranaki'],
])('titles the stamp of %s "%s"', (parkName, expectedTitle) => {
  expect(getStampTitle(parkName)).toBe(expectedTitle);
});
