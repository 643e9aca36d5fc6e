import {
  formatNewZealandTime,
  formatTripDate,
  getTripDayNumber,
  groupEventsByDay,
  type SharedEvent,
  type SharedPlace,
  type SharedTrip,
} from '@fantail/domain';
import type { ServerConfig } from '../../common/FunctionContext';
import { getPagePath } from '../../pages/getPagePath';
import { html, type Html } from '../../pages/html';

function renderTime({ occurredAt }: SharedEvent): Html {
  return html`<time datetime="${occurredAt}">${formatNewZealandTime(occurredAt)}</time>`;
}

function renderCheckOff(config: ServerConfig, event: SharedEvent, place: SharedPlace): Html {
  const illustrationPath = getPagePath(config, `/assets/illustrations/${place.illustrationId}.webp`);
  return html`<article class="event check-off" data-kind="check_off">
    <img src="${illustrationPath}" alt="Illustration of ${place.name}" loading="lazy" />
    <div>
      <p class="details"><span class="badge">Checked off</span> ${renderTime(event)}</p>
      <h3>${event.text ?? place.name}</h3>
      <p class="location">${event.text === null ? place.region : `${place.name}, ${place.region}`}</p>
      ${event.text === null && html`<p class="summary">${place.summary}</p>`}
    </div>
  </article>`;
}

function renderUpdate(event: SharedEvent, travellerName: string): Html {
  const { place, photoUrl, text } = event;
  const photo = html`<img src="${photoUrl}" alt="Photo from ${travellerName}" loading="lazy" />`;
  return html`<article class="event update" data-kind="update">
    ${photoUrl && html`<a href="${photoUrl}">${photo}</a>`}
    <div>
      <p class="details"><span class="badge">Update</span> ${renderTime(event)}</p>
      <p class="message">${text}</p>
      ${place && html`<p class="location">${place.name}, ${place.region}</p>`}
    </div>
  </article>`;
}

export function renderTripFeed(
  config: ServerConfig,
  { events, startedAt, travellerName }: SharedTrip,
): Html[] {
  function renderEvent(event: SharedEvent): Html {
    const { kind, place } = event;
    return kind === 'check_off' && place
      ? renderCheckOff(config, event, place)
      : renderUpdate(event, travellerName);
  }

  return groupEventsByDay(events).map(
    (day) =>
      html`<section class="stack day">
        <h2>${formatTripDate(day.date)} <span>Day ${getTripDayNumber(startedAt, day.date)}</span></h2>
        ${day.events.map(renderEvent)}
      </section>`,
  );
}
