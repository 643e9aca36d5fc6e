import { BUNDLED_CONTENT } from '../../../content';
import { getPlace } from '../../../dev/seed/getPlace';
import { placeFormSchema, publishablePlaceFormSchema } from './placeForm';
import { convertFormToPlace, convertPlaceToForm } from './placeFormConversion';

const PIHA = getPlace('piha');
const PIHA_VALUES = convertPlaceToForm(PIHA);

test('every bundled place is publishable and unchanged by a pass through the form', () => {
  const convertedPlaces = BUNDLED_CONTENT.places.map((place) => {
    const { id, slug, status, updatedAt, photoUrls, uncreditedCommonsFiles } = place;
    const values = publishablePlaceFormSchema.validateSync(convertPlaceToForm(place));
    return convertFormToPlace(values, { id, slug, status, updatedAt, photoUrls, uncreditedCommonsFiles });
  });

  expect(convertedPlaces).toEqual(BUNDLED_CONTENT.places);
});

test.each([
  ['Add a name', { name: '   ' }],
  ['Keep it to 100 characters', { summary: 'a'.repeat(101) }],
  ['Enter coordinates such as -44.67, 167.92', { coordinates: 'near the wharf' }],
  [
    'Latitude and longitude look swapped',
    { accessPointName: 'Wharf', accessPointCoordinates: '167.92, -44.67' },
  ],
  ['Name the access point', { accessPointName: '', accessPointCoordinates: '-44.67, 167.92' }],
  ['Set the access point’s coordinates', { accessPointName: 'Wharf', accessPointCoordinates: '' }],
  ['tips must have unique ids', { tips: [PIHA.tips[0], PIHA.tips[0]] }],
])('refuses a form with the message %j', (expectedMessage, changes) => {
  expect(() => placeFormSchema.validateSync({ ...PIHA_VALUES, ...changes })).toThrow(expectedMessage);
});

test.each(['http://example.com', 'javascript:void(0)', 'example.com', 'https://'])(
  'refuses the article link %j',
  (url) => {
    const articles = [{ ...PIHA_VALUES.articles[0], url }];

    expect(() => placeFormSchema.validateSync({ ...PIHA_VALUES, articles })).toThrow(
      'Enter a link that starts with https://',
    );
  },
);

test('accepts a pasted link with spaces and a capitalized scheme', () => {
  const articles = [{ ...PIHA_VALUES.articles[0], url: ' Https://example.com/Piha ' }];

  expect(placeFormSchema.validateSync({ ...PIHA_VALUES, articles }).articles[0].url).toBe(
    'https://example.com/Piha',
  );
});
