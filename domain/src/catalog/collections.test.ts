import {
  isShortWalk,
  selectActivities,
  selectPlacesForMonth,
  sortPlacesByDistance,
  summarizeRegions,
} from './collections';

const PLACES = [
  {
    name: 'Queenstown',
    region: 'Otago',
    recommendedMonths: [1, 2, 7, 8],
    activities: [{}, {}],
    lat: -45,
    lng: 168.7,
  },
  {
    name: 'Coronet Peak',
    region: 'Otago',
    recommendedMonths: [7, 8],
    activities: [{}],
    lat: -44.9,
    lng: 168.7,
  },
  { name: 'Piha', region: 'Auckland', recommendedMonths: [1], activities: [{}], lat: -37, lng: 174.5 },
];

test('selects the most seasonal place of each region for a month', () => {
  expect(selectPlacesForMonth(PLACES, 7).map((place) => place.name)).toEqual(['Coronet Peak']);
});

test('summarizes regions from north to south', () => {
  expect(summarizeRegions(PLACES)).toMatchObject([
    { region: 'Auckland', placeCount: 1 },
    { region: 'Otago', placeCount: 2, coverPlace: { name: 'Queenstown' } },
  ]);
});

test('selects activities from the places that have the most matches', () => {
  const wildlife = { type: 'wildlife' };
  const places = [
    { name: 'Auckland', region: 'Auckland', activities: [wildlife] },
    { name: 'Nelson', region: 'Nelson', activities: [{ type: 'walk' }] },
    { name: 'Queenstown', region: 'Otago', activities: [wildlife] },
    { name: 'Otago Peninsula', region: 'Otago', activities: [wildlife, wildlife] },
  ];

  const selection = selectActivities(places, ({ type }) => type === 'wildlife');

  expect(selection.map(({ place }) => place.name)).toEqual(['Otago Peninsula', 'Auckland']);
});

test('sorts places nearest first', () => {
  const names = sortPlacesByDistance(PLACES, { lat: -36.8, lng: 174.7 }).map(({ place }) => place.name);

  expect(names).toEqual(['Piha', 'Coronet Peak', 'Queenstown']);
});

test.each([
  [60, 'easy', true],
  [61, 'easy', false],
  [30, 'advanced', false],
  [30, null, false],
])('a %d minute walk graded %s is a short walk: %s', (durationMinutes, difficulty, expectedResult) => {
  expect(isShortWalk({ type: 'walk', durationMinutes, difficulty })).toBe(expectedResult);
});

test('lists the Chatham Islands after the regions once they have a place', () => {
  const places = [{ name: 'Waitangi', region: 'Chatham Islands', activities: [] }, ...PLACES];

  expect(summarizeRegions(places).map(({ region }) => region)).toEqual([
    'Auckland',
    'Otago',
    'Chatham Islands',
  ]);
});
