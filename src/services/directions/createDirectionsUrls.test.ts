import { createDirectionsUrls } from './createDirectionsUrls';

const ANDROID = { OS: 'android', Version: 35 };
const ROUTE = { destination: { lat: -43.95, lng: -176.56 }, mode: 'driving', waypoints: [] };
const WAYPOINTS = [
  { lat: -44, lng: 170.5 },
  { lat: -45, lng: 169 },
];

test('uses Google Maps on Android', () => {
  expect(createDirectionsUrls({ ...ROUTE, mode: 'walking' }, ANDROID)).toEqual([
    'https://www.google.com/maps/dir/?api=1&destination=-43.95,-176.56&travelmode=walking',
  ]);
});

test.each([
  ['17.5', 'driving', 'https://maps.apple.com/?daddr=-43.95,-176.56&dirflg=d'],
  ['18.3.2', 'walking', 'https://maps.apple.com/?daddr=-43.95,-176.56&dirflg=w'],
  ['18.4', 'driving', 'https://maps.apple.com/directions?destination=-43.95,-176.56&mode=driving'],
  ['18.10', 'driving', 'https://maps.apple.com/directions?destination=-43.95,-176.56&mode=driving'],
  ['26.0', 'walking', 'https://maps.apple.com/directions?destination=-43.95,-176.56&mode=walking'],
])('prefers Apple Maps on iOS %s for %s', (version, mode, expectedUrl) => {
  expect(createDirectionsUrls({ ...ROUTE, mode }, { OS: 'ios', Version: version })).toEqual([
    expectedUrl,
    expect.stringContaining('https://www.google.com/maps/'),
  ]);
});

test('passes waypoints to Apple Maps in order', () => {
  const [url] = createDirectionsUrls({ ...ROUTE, waypoints: WAYPOINTS }, { OS: 'ios', Version: '18.4' });

  expect(url).toMatch(/&waypoint=-44,170.5&waypoint=-45,169$/);
});

test('uses Google Maps for waypoints before iOS 18.4', () => {
  expect(createDirectionsUrls({ ...ROUTE, waypoints: WAYPOINTS }, { OS: 'ios', Version: '17.5' })).toEqual([
    'https://www.google.com/maps/dir/?api=1&destination=-43.95,-176.56&travelmode=driving&waypoints=-44,170.5%7C-45,169',
  ]);
});

test('rejects more waypoints than a map app accepts', () => {
  expect(() => createDirectionsUrls({ ...ROUTE, waypoints: [...WAYPOINTS, ...WAYPOINTS] }, ANDROID)).toThrow(
    'waypoints must have at most 3 elements, received 4',
  );
});
