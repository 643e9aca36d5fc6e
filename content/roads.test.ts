import {
  calculateDistanceKm,
  estimateRoute,
  findRoadAccess,
  getAirportCities,
  getHighwayLines,
  getRouteDestination,
} from '@fantail/domain';
import { getPlace } from '../dev/seed/getPlace';
import { bundledCatalog, getTown, roadGraph } from '../test/support/routePlans';
import roadNetwork from './roads.json';

const { nodes, edges, roadEnds } = roadNetwork;
const roadEdges = edges.filter((edge) => edge.mode === 'road');

test('gives each node a unique name', () => {
  expect(new Set(nodes.map((node) => node.name)).size).toBe(nodes.length);
});

test('places each node inside the boundary of its island', () => {
  expect(nodes.filter((node) => findRoadAccess(roadGraph, node)?.node.name !== node.name)).toEqual([]);
});

test('connects every node to Auckland', () => {
  expect(nodes.filter((node) => !estimateRoute(roadGraph, getTown('Auckland'), node))).toEqual([]);
});

test('has no road between two islands', () => {
  const getIsland = (name) => roadGraph.nodesByName.get(name).island;

  expect(roadEdges.filter(({ from, to }) => getIsland(from) !== getIsland(to))).toEqual([]);
});

test('has no edge shorter than the straight line, within rounding', () => {
  expect(
    edges.filter(({ from, to, km }) => km + 1 < calculateDistanceKm(getTown(from), getTown(to))),
  ).toEqual([]);
});

test('gives every road an average speed from 20 to 100 km/h', () => {
  expect(roadEdges.filter(({ km, minutes }) => km * 60 < minutes * 20 || km * 60 > minutes * 100)).toEqual(
    [],
  );
});

test('has no road that takes a campervan longer than the shortest driving day', () => {
  expect(roadEdges.filter((edge) => edge.minutes > 100)).toEqual([]);
});

test('has a node at the destination of every bundled place', () => {
  const placesWithoutNode = bundledCatalog.places.filter((place) => {
    const access = findRoadAccess(roadGraph, getRouteDestination(roadGraph, place));
    return !access || access.point !== access.node;
  });

  expect(placesWithoutNode.map((place) => place.slug)).toEqual([]);
});

test.each(roadEnds)('routes $placeSlug past its gateway town to $nodeName', ({ placeSlug, nodeName }) => {
  expect(getRouteDestination(roadGraph, getPlace(placeSlug)).name).toBe(nodeName);
});

test.each([
  ['Ohakune', 'Hastings', 210],
  ['Piha', 'Bethells Beach', 50],
  ['Murupara', 'Whakatāne', 90],
  ['Lyttelton', 'Akaroa', 80],
  ['Curio Bay', 'Gore', 105],
  ['Cheviot', 'Waiau', 50],
])('routes %s to %s over the through road, in at most %i km', (origin, destination, maxKm) => {
  expect(estimateRoute(roadGraph, getTown(origin), getTown(destination)).distanceKm).toBeLessThanOrEqual(
    maxKm,
  );
});

test('has a node for every airport city', () => {
  expect(getAirportCities(roadGraph)).toHaveLength(17);
});

test('draws no highway across Cook Strait', () => {
  const cookStrait = { lat: -41.33, lng: 174.56 };

  const points = getHighwayLines(roadNetwork).flat();

  expect(points.filter((point) => calculateDistanceKm(point, cookStrait) < 15)).toEqual([]);
});
