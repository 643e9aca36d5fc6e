import {
  calculateDistanceKm,
  containsPoint,
  createLinePath,
  formatViewBox,
  getTripRoute,
  OUTLINE_BOUNDS,
  OVERVIEW_COAST_PATH,
  projectCoordinates,
  type Coordinates,
  type MapBounds,
  type VisitedPlace,
} from '@fantail/domain';
import { html, type Html } from '../../pages/html';

/** The mainland, with enough sea to its west for the statistics. */
const MAP_BOUNDS: MapBounds = { x: -1900, y: -400, width: 15_500, height: 18_900 };

/** Orient a follower who does not know the country. Each label lies in the sea east of its city. */
const CITY_LABELS = [
  { name: 'Auckland', lat: -36.85, lng: 174.76, labelOffset: { x: 1250, y: -250 } },
  { name: 'Wellington', lat: -41.29, lng: 174.78, labelOffset: { x: 100, y: 1050 } },
  { name: 'Christchurch', lat: -43.53, lng: 172.64, labelOffset: { x: 750, y: 250 } },
];

function renderCircle(coordinates: Coordinates, radius: number, content?: Html): Html {
  const { x, y } = projectCoordinates(coordinates);
  return html`<circle cx="${Math.round(x)}" cy="${Math.round(y)}" r="${radius}">${content}</circle>`;
}

function renderCityLabel(city: (typeof CITY_LABELS)[number]): Html {
  const point = projectCoordinates(city);
  const x = Math.round(point.x + city.labelOffset.x);
  const y = Math.round(point.y + city.labelOffset.y);
  return html`${renderCircle(city, 90)}<text x="${x}" y="${y}">${city.name}</text>`;
}

function renderStatistic(value: number, singularLabel: string, pluralLabel: string): Html | false {
  const label = value === 1 ? singularLabel : pluralLabel;
  return value > 0 && html`<p><strong>${value.toLocaleString('en-NZ')}</strong> ${label}</p>`;
}

function calculateRouteDistanceKm(route: Coordinates[]): number {
  return route.reduce((sum, place, index) => sum + calculateDistanceKm(route[index - 1] ?? place, place), 0);
}

export function renderTripMap(visitedPlaces: VisitedPlace[]): Html {
  const route = getTripRoute(visitedPlaces);
  const latestPlace = route.at(-1);
  const isOnMainland = route.every((place) => containsPoint(MAP_BOUNDS, projectCoordinates(place)));
  const parkCount = visitedPlaces.filter((place) => place.isNationalPark).length;
  return html`<section class="map" aria-label="The trip so far">
    <svg
      viewBox="${formatViewBox(isOnMainland ? MAP_BOUNDS : OUTLINE_BOUNDS)}"
      role="img"
      aria-label="Map of New Zealand with the places so far"
    >
      <path class="land" d="${OVERVIEW_COAST_PATH}" />
      <g class="cities">${CITY_LABELS.map(renderCityLabel)}</g>
      <path class="route" d="${createLinePath(route)}" />
      <g class="pins">
        ${visitedPlaces.map((place) => renderCircle(place, 190, html`<title>${place.name}</title>`))}
      </g>
      <g class="latest-pin">
        ${latestPlace && [renderCircle(latestPlace, 680), renderCircle(latestPlace, 290)]}
      </g>
    </svg>
    <div class="statistics">
      ${renderStatistic(visitedPlaces.length, 'place so far', 'places so far')}
      ${renderStatistic(parkCount, 'national park', 'national parks')}
      ${renderStatistic(Math.round(calculateRouteDistanceKm(route)), 'km as a bird flies', 'km as a bird flies')}
    </div>
    <p class="legend">
      ${latestPlace ? html`Latest place <strong>${latestPlace.name}</strong>` : 'Places will appear here along the way'}
    </p>
    <small>© OpenStreetMap contributors</small>
  </section>`;
}
