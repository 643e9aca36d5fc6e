import type { NamedCoordinates } from '../catalog';
import { calculateDistanceKm, type Coordinates } from '../common';
import { getRoadNode, type RoadGraph } from './createRoadGraph';

const INTERNATIONAL_AIRPORT_CITY_NAMES = ['Auckland', 'Wellington', 'Christchurch', 'Queenstown'];
const DOMESTIC_AIRPORT_CITY_NAMES = [
  'Kerikeri',
  'Hamilton',
  'Tauranga',
  'Rotorua',
  'Gisborne',
  'New Plymouth',
  'Napier',
  'Palmerston North',
  'Nelson',
  'Blenheim',
  'Hokitika',
  'Dunedin',
  'Invercargill',
];

export function getTownLocation(graph: RoadGraph, name: string): NamedCoordinates {
  const { lat, lng } = getRoadNode(graph, name);
  return { name, lat, lng };
}

export function getAirportCities(graph: RoadGraph): NamedCoordinates[] {
  const cityNames = [...INTERNATIONAL_AIRPORT_CITY_NAMES, ...DOMESTIC_AIRPORT_CITY_NAMES];
  return cityNames.map((name) => getTownLocation(graph, name));
}

/** Returns the international airport city nearest to `stops` in total. Their order has no effect. */
export function findNearestAirportCity(graph: RoadGraph, stops: Coordinates[]): NamedCoordinates {
  const calculateTotalKm = (city: Coordinates): number =>
    stops.reduce((total, stop) => total + calculateDistanceKm(city, stop), 0);
  return INTERNATIONAL_AIRPORT_CITY_NAMES.map((name) => getTownLocation(graph, name)).reduce(
    (nearest, city) => (calculateTotalKm(city) < calculateTotalKm(nearest) ? city : nearest),
  );
}
