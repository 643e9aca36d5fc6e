import roadNetwork from '../../../content/roads.json';
import { getPlace } from '../../../dev/seed/getPlace';
import { getTown, roadGraph } from '../../../test/support/routePlans';
import { getRouteDestination } from './createPlanStops';
import { createRoadGraph } from './createRoadGraph';
import { estimateRoute } from './estimateRoute';

function estimateFromTown(townName, destination) {
  return estimateRoute(roadGraph, getTown(townName), destination);
}

test.each([
  ['Queenstown', 'Milford Sound', 287, 240],
  ['Auckland', 'Taupō', 275, 210],
  ['Picton', 'Christchurch', 340, 300],
  ['Nelson', 'Westport', 222, 180],
  ['Taihape', 'Napier', 150, 180],
])('estimates %s to %s close to the published %i km and %i minutes', (origin, destination, km, minutes) => {
  const route = estimateFromTown(origin, getTown(destination));

  expect(Math.abs(route.distanceKm / km - 1)).toBeLessThan(0.1);
  expect(Math.abs(route.durationMinutes / minutes - 1)).toBeLessThan(0.25);
});

test('allows 3.5 hours and check-in for Cook Strait, none of it driving', () => {
  expect(estimateFromTown('Wellington', getTown('Picton'))).toMatchObject({
    distanceKm: 0,
    drivingMinutes: 0,
    durationMinutes: 270,
    segments: [{ mode: 'vehicleFerry', checkInMinutes: 60 }],
  });
});

describe.each([
  ['rakiura-national-park', 'Bluff'],
  ['rangitoto-island', 'Auckland'],
  ['waiheke-island', 'Auckland'],
  ['doubtful-sound', 'Manapouri'],
])('%s from %s', (slug, townName) => {
  test('is a boat trip to its landing', () => {
    const route = estimateFromTown(townName, getRouteDestination(roadGraph, getPlace(slug)));

    expect(route.segments).toMatchObject([{ mode: 'passengerBoat' }]);
  });

  test('is a boat trip to its own coordinates', () => {
    expect(estimateFromTown(townName, getPlace(slug)).segments).toMatchObject([{ mode: 'passengerBoat' }]);
  });
});

test('joins a mainland location to a mainland node when an island wharf is nearer', () => {
  const maraetai = { lat: -36.881, lng: 175.042 };

  const { segments } = estimateFromTown('Auckland', maraetai);

  expect(new Set(segments.map((segment) => segment.mode))).toEqual(new Set(['road']));
  expect(segments.at(-1).destination).toMatchObject(maraetai);
});

test.each([
  ['the Chatham Islands', -43.953, -176.559],
  ['Great Barrier Island', -36.2, 175.42],
  ['Kapiti Island', -40.853, 174.914],
  ['Whakaari', -37.52, 177.183],
  ['Matakana Island', -37.587, 176.076],
  ['the north end of Matakana Island', -37.49, 176.005],
  ['Quail Island', -43.629, 172.689],
  ['Motuara Island', -41.093, 174.274],
  ['Ulva Island, off Stewart Island', -46.933, 168.132],
  ['Mokoia Island in Lake Rotorua', -38.08, 176.287],
  ['Motutaiko Island in Lake Taupō', -38.854, 175.943],
  ['Sydney', -33.868, 151.209],
  ['invalid coordinates', NaN, NaN],
])('gives no estimate to or from %s', (_name, lat, lng) => {
  expect(estimateFromTown('Auckland', { lat, lng })).toBeNull();
  expect(estimateRoute(roadGraph, { lat, lng }, getTown('Auckland'))).toBeNull();
});

test.each([
  ['the summit of Mauao, opposite Matakana Island', -37.63, 176.172],
  ['Diamond Harbour, opposite Quail Island', -43.625, 172.737],
  ['Rabbit Island, which has a bridge', -41.268, 173.15],
  ['Southshore, a spit that the coast geometry detaches', -43.548, 172.747],
  ['the centre of Lake Brunner', -42.617, 171.45],
])('gives an estimate to %s', (_name, lat, lng) => {
  expect(estimateFromTown('Auckland', { lat, lng })).not.toBeNull();
});

test('gives no estimate between disconnected parts of a graph', () => {
  const graph = createRoadGraph({ ...roadNetwork, edges: [] });

  expect(estimateRoute(graph, getTown('Auckland'), getTown('Hamilton'))).toBeNull();
});

test('estimates zero from a location to itself', () => {
  const location = { lat: -38.3, lng: 175.4 };

  expect(estimateRoute(roadGraph, location, location)).toMatchObject({ distanceKm: 0, durationMinutes: 0 });
});

test.each([
  [{ to: 'Atlantis' }, 'received "Atlantis"'],
  [{ mode: 'rail' }, 'received "rail"'],
])('rejects a network whose edge has %j', (fields, expectedMessage) => {
  const edges = [{ ...roadNetwork.edges[0], ...fields }];

  expect(() => createRoadGraph({ ...roadNetwork, edges })).toThrow(expectedMessage);
});
