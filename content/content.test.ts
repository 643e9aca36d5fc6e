import { categorySchema, createSearchIndex, placeSchema, REGIONS, searchPlaces } from '@fantail/domain';
import { BUNDLED_CONTENT } from '.';

const { places, categories } = BUNDLED_CONTENT;

function findSlugs(predicate) {
  return places.filter(predicate).map((place) => place.slug);
}

test('has 156 places, of which 13 are national parks', () => {
  expect(places).toHaveLength(156);
  expect(findSlugs((place) => place.isNationalPark)).toHaveLength(13);
});

test('every category is valid without conversion', () => {
  expect(categories.map((category) => categorySchema.validateSync(category, { stripUnknown: true }))).toEqual(
    categories,
  );
});

test('every place is valid without conversion', () => {
  expect(places.map((place) => placeSchema.validateSync(place, { stripUnknown: true }))).toEqual(places);
});

test('every id is unique', () => {
  const entries = [
    ...categories,
    ...places.flatMap((place) => [place, ...place.tips, ...place.activities, ...place.articles]),
  ];

  expect(new Set(entries.map((entry) => entry.id)).size).toBe(entries.length);
});

test('no sentence appears in two descriptions', () => {
  const sentences = places.flatMap((place) => place.description.split(/(?<=\.) /));

  expect(sentences.filter((sentence, index) => sentences.indexOf(sentence) !== index)).toEqual([]);
});

test.each([
  ['an unknown category', (place) => !categories.some(({ id }) => id === place.categoryId)],
  ['an unknown region', (place) => !REGIONS.includes(place.region)],
  [
    'a parent that is not a park',
    (place) => place.parentParkId && !places.find(({ id }) => id === place.parentParkId)?.isNationalPark,
  ],
  ['an empty summary', (place) => place.summary === ''],
  ['a description under 70 words', (place) => place.description.split(' ').length < 70],
  ['a description over 130 words', (place) => place.description.split(' ').length > 130],
  ['fewer than 3 tips', (place) => place.tips.length < 3],
  ['fewer than 3 activities', (place) => place.activities.length < 3],
  ['park status and fewer than 6 activities', (place) => place.isNationalPark && place.activities.length < 6],
  ['park status and no access point', (place) => place.isNationalPark && place.accessPoint === null],
  ['an empty list of recommended months', (place) => place.recommendedMonths.length === 0],
  ['an article of another place', (place) => place.articles.some(({ placeId }) => placeId !== place.id)],
  ['a photo without a credit', (place) => place.photoUrls.length !== place.photoCredits.length],
])('no place has %s', (_description, isInvalid) => {
  expect(findSlugs(isInvalid)).toEqual([]);
});

// Search does not read summaries, so the description must name what a place is known for.
test.each([
  ['art deco', 'napier'],
  ['coromandel', 'cathedral-cove'],
  ['fiordland', 'te-anau'],
  ['geothermal', 'rotorua'],
  ['glow worm', 'waitomo-caves'],
  ['hawkes bay', 'napier'],
  ['hot pools', 'hanmer-springs'],
  ['kauri', 'waipoua-forest'],
  ['lord of the rings', 'matamata'],
  ['punakaiki', 'pancake-rocks'],
  ['stargazing', 'lake-tekapo'],
  ['stewart island', 'oban'],
  ['wai-o-tapu', 'waiotapu'],
])('a search for "%s" finds %s', (query, expectedSlug) => {
  const matches = searchPlaces(createSearchIndex(places), { query });

  expect(matches.map((place) => place.slug)).toContain(expectedSlug);
});
