import { getCoordinatesError } from './getCoordinatesError';
import { parseCoordinates } from './parseCoordinates';

test.each([
  '-44.67, 167.92',
  '44.67° S, 167.92° E',
  '  -44.67   167.92\n',
  '(−44.67,167.92)',
  '44.67s 167.92e',
  'S 44.67 E 167.92',
  '167.92° E, 44.67° S',
  `44°40'12"S 167°55'12"E`,
  '44° 40’ 12” S, 167° 55’ 12” E',
  'S44°40.2′ E167°55.2′',
])('parses %j', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: -44.67, lng: 167.92 });
});

test('parses a western longitude as negative', () => {
  expect(parseCoordinates('43.95° S, 176.56° W')).toEqual({ lat: -43.95, lng: -176.56 });
});

test.each([
  '',
  'Milford Sound',
  '-44.67',
  '-44.67, 167.92, 12',
  '44 S, 45 S',
  '167 E, 168 E',
  `44°70'S 167°55'E`,
  '1'.repeat(200),
])('does not parse %j', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test.each([
  ['Cape Reinga', -34.42, 172.68],
  ['East Cape', -37.69, 178.55],
  ['Rakiura', -47.28, 167.54],
  ['the Chatham Islands', -43.95, -176.56],
])('accepts %s', (_name, lat, lng) => {
  expect(getCoordinatesError({ lat, lng })).toBeNull();
});

test.each([
  [167.92, -44.67, 'Latitude and longitude look swapped. Did you mean -44.67, 167.92?'],
  [-176.56, -43.95, 'Latitude and longitude look swapped. Did you mean -43.95, -176.56?'],
  [44.67, 167.92, 'New Zealand is south of the equator. Did you mean -44.67, 167.92?'],
  [-43.95, 176.56, 'The longitude has the wrong sign. Did you mean -43.95, -176.56?'],
  [-33.87, 151.21, 'That point is outside New Zealand’s main islands and the Chathams'],
])('refuses %d, %d with the cause', (lat, lng, expectedMessage) => {
  expect(getCoordinatesError({ lat, lng })).toBe(expectedMessage);
});
