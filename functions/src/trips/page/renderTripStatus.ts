import {
  formatEventTime,
  formatLastHeard,
  formatNewZealandTime,
  formatWeekday,
  getNewZealandDate,
  getNoSignalNotice,
  type SharedTrip,
} from '@fantail/domain';
import { html, type Html } from '../../pages/html';

export function renderTripStatus(trip: SharedTrip, now: Date): Html {
  const notice = getNoSignalNotice(trip, now);
  return html`<section class="card status">
      <p>
        Last heard from <strong>${formatLastHeard(trip.lastHeardAt, now)}</strong>
        <time datetime="${trip.lastHeardAt}">${formatEventTime(trip.lastHeardAt, now)}</time>
      </p>
      <p>
        NZ time now
        <strong>${formatNewZealandTime(now)}</strong> ${formatWeekday(getNewZealandDate(now))}
      </p>
    </section>
    ${
      notice &&
      html`<section class="notice ${notice.isOverdue && 'overdue'}">
        <h2>${notice.title}</h2>
        <p>${notice.message}</p>
      </section>`
    }`;
}
