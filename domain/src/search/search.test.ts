import { BUNDLED_CONTENT } from '../../../content';
import { getPlace } from '../../../dev/seed/getPlace';
import {
  createActivityIndex,
  createSearchIndex,
  findMatchedAlternateName,
  searchActivities,
  searchPlaces,
  suggestPlaceNames,
} from '.';

const guideIndex = createSearchIndex(BUNDLED_CONTENT.places);

function searchNames(placeFields, query) {
  const places = placeFields.map((fields) => ({ alternateNames: [], description: '', ...fields }));
  return searchPlaces(createSearchIndex(places), { query }).map((place) => place.name);
}

describe('searchPlaces', () => {
  test.each([
    ['taupo', 'taupo'],
    ['TAUPŌ', 'taupo'],
    ['taupo\u0304', 'taupo'],
    ['arthurs pass', 'arthurs-pass-national-park'],
    ['Arthur’s Pass', 'arthurs-pass-national-park'],
    ['mt cook', 'aoraki-mount-cook'],
    ['  Mt.   Cook ', 'aoraki-mount-cook'],
    ['aoraki/mount cook', 'aoraki-mount-cook'],
    ['saint clair', 'st-clair-beach'],
    ['te papa kura', 'te-papa-kura-o-taranaki'],
    ['milford\u00a0sound', 'milford-sound'],
  ])('ranks the intended place first for "%s"', (query, expectedSlug) => {
    expect(searchPlaces(guideIndex, { query })[0].slug).toBe(expectedSlug);
  });

  test('ranks a name start, a name, an alternate name and a description in that order', () => {
    const places = [
      { name: 'A', description: 'By a lake' },
      { name: 'B', alternateNames: ['Lake B'] },
      { name: 'C Lake' },
      { name: 'Lake D' },
      { name: 'E' },
    ];

    expect(searchNames(places, 'lake')).toEqual(['Lake D', 'C Lake', 'B', 'A']);
  });

  test.each(['Villa Kent', 'Villa-Kent', 'Villa.Kent'])('does not join the words of "%s"', (name) => {
    expect(searchNames([{ name }], 'lake')).toEqual([]);
  });

  test('does not match across two alternate names', () => {
    expect(searchNames([{ name: 'A', alternateNames: ['Blue', 'Lake'] }], 'blue lake')).toEqual([]);
  });

  test('treats a trailing "st" as the start of a word too', () => {
    expect(searchNames([{ name: 'Mount Stokes' }], 'mt st')).toEqual(['Mount Stokes']);
  });

  test.each(['', 'q', ' q ', '.*'])('filters nothing for the query "%s"', (query) => {
    expect(searchPlaces(guideIndex, { query })).toHaveLength(156);
  });

  test('matches nothing for text in another script', () => {
    expect(searchPlaces(guideIndex, { query: '皇后镇' })).toEqual([]);
  });

  test('combines the category and region filters', () => {
    const places = searchPlaces(guideIndex, {
      categoryId: getPlace('fiordland-national-park').categoryId,
      region: 'Southland',
    });

    expect(places.map((place) => place.slug)).toEqual(['fiordland-national-park', 'rakiura-national-park']);
  });
});

describe('findMatchedAlternateName', () => {
  test.each([
    ['kororareka', 'Kororāreka'],
    ['russell', null],
    ['', null],
  ])('for "%s" returns %s', (query, expectedName) => {
    expect(findMatchedAlternateName(getPlace('russell'), query)).toBe(expectedName);
  });
});

describe('suggestPlaceNames', () => {
  test.each([
    ['quenstown', 'Queenstown'],
    ['rotarua', 'Rotorua'],
    ['fjordland', 'Fiordland National Park'],
    ['able tasman', 'Abel Tasman National Park'],
    ['teanau', 'Te Anau'],
  ])('corrects "%s" to %s', (query, expectedName) => {
    expect(suggestPlaceNames(guideIndex, query)[0]).toBe(expectedName);
  });

  test('suggests nothing for an unrelated word', () => {
    expect(suggestPlaceNames(guideIndex, 'xylophone')).toEqual([]);
  });
});

describe('searchActivities', () => {
  const index = createActivityIndex([
    {
      name: 'Piha',
      alternateNames: [],
      region: 'Auckland',
      activities: [{ title: 'Swim', description: 'Or kayak', type: 'water' }],
    },
    {
      name: 'Wānaka',
      alternateNames: [],
      region: 'Otago',
      activities: [
        { title: 'Kayak', description: '', type: 'water' },
        { title: 'Climb', description: '', type: 'walk' },
      ],
    },
  ]);

  test.each([
    [{ query: 'kayak' }, ['Kayak', 'Swim']],
    [{ query: 'wanaka' }, ['Kayak', 'Climb']],
    [{ activityType: 'water', region: 'Otago' }, ['Kayak']],
  ])('for %j returns %j', (filters, expectedTitles) => {
    expect(searchActivities(index, filters).map(({ activity }) => activity.title)).toEqual(expectedTitles);
  });
});
