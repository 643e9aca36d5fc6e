import {
  DEFAULT_TRIP_ILLUSTRATION_ID,
  EMERGENCY_TEXT,
  formatNewZealandDate,
  getNewZealandDate,
  getTripDayNumber,
  getTripRoute,
  type SharedTrip,
} from '@fantail/domain';
import type { FunctionContext } from '../../common/FunctionContext';
import { getPagePath } from '../../pages/getPagePath';
import { html, type Html } from '../../pages/html';
import type { Page } from '../../pages/sendPage';
import { renderTripFeed } from './renderTripFeed';
import { renderTripMap } from './renderTripMap';
import { renderTripStatus } from './renderTripStatus';
import { TRIP_PAGE_STYLES } from './tripPageStyles';

function renderPreviewTags({ title, travellerName }: SharedTrip, imageUrl: string): Html {
  const description = `Follow ${travellerName} around New Zealand: places, photos and updates.`;
  return html`<meta name="description" content="${description}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Fantail" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:image" content="${imageUrl}" />
    <meta name="twitter:card" content="summary_large_image" />`;
}

function renderFeedEnd(
  { nextCursor, events, travellerName, startedAt }: SharedTrip,
  isFirstPage: boolean,
): Html {
  if (nextCursor !== null) {
    return html`<a class="button" href="?before=${encodeURIComponent(nextCursor)}#feed"
      >Earlier in the trip</a
    >`;
  }
  const isEmpty = isFirstPage && events.length === 0;
  return html`<section class="trip-start">
    <h2>${isEmpty ? 'Nothing to report just yet' : 'Where it all began'}</h2>
    <p>${travellerName} started this trip on ${formatNewZealandDate(startedAt)}.</p>
    ${isEmpty && html`<p>Keep this link: places, photos and updates will appear here.</p>`}
  </section>`;
}

export function renderTripPage(
  { config, mediaBucket, getNow }: FunctionContext,
  trip: SharedTrip,
  isFirstPage: boolean,
): Page {
  const now = getNow();
  const illustrationId =
    getTripRoute(trip.visitedPlaces).at(-1)?.illustrationId ?? DEFAULT_TRIP_ILLUSTRATION_ID;
  const illustrationPath = `/assets/illustrations/${illustrationId}.webp`;
  return {
    title: trip.title,
    head: renderPreviewTags(trip, config.pagesBaseUrl + illustrationPath),
    styles: TRIP_PAGE_STYLES,
    imageOrigins: [new URL(mediaBucket.getPublicUrl('')).origin],
    body: html`<header class="hero">
        <img src="${getPagePath(config, illustrationPath)}" alt="" />
        <p class="day-number">Day ${getTripDayNumber(trip.startedAt, getNewZealandDate(now))}</p>
        <hgroup>
          <h1>${trip.title}</h1>
          <p>${trip.travellerName} in Aotearoa New Zealand</p>
        </hgroup>
      </header>
      <div class="stack overview">${renderTripStatus(trip, now)} ${renderTripMap(trip.visitedPlaces)}</div>
      <div class="stack" id="feed">
        ${!isFirstPage && html`<a class="button tinted" href="?">Back to the latest</a>`}
        ${renderTripFeed(config, trip)} ${renderFeedEnd(trip, isFirstPage)}
        <section class="disclaimer">
          <h2>${EMERGENCY_TEXT.title}</h2>
          <p>${EMERGENCY_TEXT.message}</p>
        </section>
      </div>`,
  };
}
