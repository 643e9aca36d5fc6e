import {
  addCalendarDays,
  getNewZealandDate,
  getNewZealandInstant,
  getShareUrl,
  type Trip,
} from '@fantail/domain';
import { getTripsQuery } from '../../../src/services/trips/tripsQuery';
import { createDevAppConfig } from '../../createDevAppConfig';
import { LOOPBACK_HOST } from '../../environment';
import { createLogin } from '../../seed/createLogin';
import { createSampleTrip } from '../../seed/createSampleTrip';
import { getPlace } from '../../seed/getPlace';
import { seedListItems } from '../../seed/seedListItems';
import { seedTrip, seedTripEvent } from '../../seed/seedTrip';
import type { PreviewDriver } from '../createPreviewDriver';
import { pickGalleryPhotos } from '../deviceActions';
import type { ScenariosByName } from '../Scenario';

const { pagesBaseUrl } = createDevAppConfig(LOOPBACK_HOST);
const LONG_TITLE = 'The very long way round Aotearoa with Nana, Koro and the dog';

/** Reports a lost and then a restored connection, which refetches the open trip. */
async function restoreConnection(driver: PreviewDriver): Promise<void> {
  await driver.setOffline(true);
  await driver.setOffline(false);
}

async function openSampleTrip(driver: PreviewDriver): Promise<Trip> {
  await driver.openApp('/trip');
  const { uid } = await driver.signIn();
  await driver.waitForText('Let family follow along');
  const sampleTrip = await createSampleTrip();
  const trip = await seedTrip(driver.admin, uid, sampleTrip);
  const doneItems = sampleTrip.events.flatMap(({ slug, text, occurredAt }) =>
    slug && !text ? [{ slug, doneAt: occurredAt, tripId: trip.id }] : [],
  );
  await seedListItems(driver.admin, uid, doneItems);
  await driver.waitForText('Heading into the hills');
  return trip;
}

export const SCENARIOS: ScenariosByName = {
  async start(driver) {
    await driver.openApp('/trip');
    await driver.captureScreen('trip-none');
    await driver.page.route(/google\.firestore/, (route) => route.abort());
    await driver.signIn();
    await driver.captureScreen('trip-loading');
    await driver.setOffline(true);
    await driver.captureScreen('trip-not-downloaded');
    await driver.captureAfterPress('Start a trip', 'trip-start-offline');
    await driver.page.unrouteAll();
    await driver.setOffline(false);
    await driver.captureAfterPress('Start trip', 'trip-start-invalid');
    await driver.fillField('Trip name', LONG_TITLE);
    await driver.pressControl('Start trip');
    await driver.captureAfterText('Your private link', 'trip-started');
    await driver.captureAfterPress('Past trips', 'past-trips-empty');
    await driver.pressControl('Back');
    await driver.pressControl('Manage trip');
    await driver.captureAfterPress('Replace link', 'trip-replace-link');
    await driver.pressControl('Cancel');
    await driver.pressControl('Manage trip');
    await driver.captureAfterPress('Rename trip', 'trip-rename');
  },

  async active(driver) {
    await openSampleTrip(driver);
    await driver.captureScreen('trip');
    await driver.scrollToText('Trip feed', 10);
    await driver.captureScreen('trip-feed');
    await driver.captureAfterPress(/lupins/, 'trip-event-options');
    await driver.captureAfterPress('Delete from trip', 'trip-event-delete');
    await driver.pressControl('Cancel');
    await driver.setOffline(true);
    await driver.pressControl('No signal until…');
    await driver.captureAfterPress('Use this date', 'trip-no-signal-unsent');
    await driver.captureAfterPress('Manage trip', 'trip-menu');
    await driver.captureAfterPress('Stop trip', 'trip-stop-offline');
    await driver.captureAfterPress('Stop sharing', 'trip-stop-queued');
    await driver.captureAfterPress('Past trips', 'past-trips');
    await driver.pressControl('Summer in the south', 'link');
    await driver.captureScreen('past-trip');
    await driver.captureAfterPress('Delete trip', 'past-trip-delete');
  },

  async update(driver) {
    await driver.openApp('/trip');
    const { uid } = await driver.signIn();
    await driver.waitForText('Let family follow along');
    await seedTrip(driver.admin, uid);
    await driver.pressControl('Share update');
    await driver.captureAfterPress('Share with followers', 'share-update-invalid');
    await driver.fillField(
      'What’s happening?',
      'Kayaked round to the arch at low tide and had it all to ourselves.',
    );
    await pickGalleryPhotos(driver, ['cathedral-cove']);
    await driver.pressControl('Add a place');
    await driver.fillField('Search places', 'cove');
    await driver.captureScreen('share-update-place');
    await driver.pressControl(/Cathedral Cove/);
    await driver.setOffline(true);
    await driver.captureScreen('share-update');
    await driver.pressControl('Share with followers');
    await driver.scrollToText('Trip feed', 10);
    await driver.captureScreen('trip-update-sending');
    await driver.admin.firestore.doc(`deletedAccounts/${uid}`).set({});
    await driver.setOffline(false);
    await driver.scrollToText('Failed — retry');
    await driver.captureScreen('trip-update-failed');
  },

  async firstUpdate(driver) {
    await driver.openApp(`/places/${getPlace('piha').id}`);
    await driver.signIn();
    await driver.pressControl('Share update');
    await driver.findControl('Start trip and continue').waitFor();
    await driver.captureScreen('share-update-start-trip');
    await driver.fillField('Trip name', 'West coast weekend');
    await driver.pressControl('Start trip and continue');
    await driver.findControl('Share with followers').waitFor();
    await driver.captureScreen('share-update-after-start');
  },

  async failures(driver) {
    await driver.openApp('/list');
    const { uid } = await driver.signIn();
    const noSignalUntilDate = addCalendarDays(getNewZealandDate(new Date()), -2);
    const startedAt = getNewZealandInstant(addCalendarDays(noSignalUntilDate, -3), 9 * 60).toISOString();
    const trip = await seedTrip(driver.admin, uid, { noSignalUntilDate, startedAt, updatedAt: startedAt });
    await driver.page.waitForFunction(
      ([storageKey, tripId]) => localStorage.getItem(storageKey)?.includes(tripId),
      [getTripsQuery(uid).key, trip.id] as const,
    );
    await driver.setOffline(true);
    await driver.pressControl('Trip', 'tab');
    await driver.scrollToText('Couldn’t load the feed');
    await driver.captureScreen('trip-feed-error');
    const deletionMarker = driver.admin.firestore.doc(`deletedAccounts/${uid}`);
    await deletionMarker.set({});
    await driver.setOffline(false);
    await driver.pressControl('Manage trip');
    await driver.pressControl('Stop trip');
    await driver.pressControl('Stop sharing');
    await driver.waitForText('Your link is still live');
    await driver.findControl('Try again').waitFor();
    await driver.captureScreen('trip-stop-rejected');
    await deletionMarker.delete();
    await driver.openApp(`/t/${trip.shareToken}`);
    await driver.captureAfterText('Last heard from', 'follow-trip-overdue');
    await driver.page.goto(getShareUrl(pagesBaseUrl, trip.shareToken));
    await driver.captureScreen('page-trip-overdue');
  },

  async page(driver) {
    const { uid } = await createLogin(driver.admin);
    const trip = await seedTrip(driver.admin, uid, await createSampleTrip());
    await driver.page.goto(getShareUrl(pagesBaseUrl, trip.shareToken));
    await driver.captureScreen('page-trip');
    await driver.scrollToText('places so far', 40);
    await driver.captureScreen('page-trip-map');
    await driver.scrollToText('Heading into the hills', 140);
    await driver.captureScreen('page-trip-feed');
    await driver.admin.firestore.doc(`trips/${trip.id}`).update({ active: false });
    await driver.page.reload();
    await driver.captureAfterText('This trip is no longer shared', 'page-trip-stopped');
  },

  async follow(driver) {
    const { uid } = await createLogin(driver.admin);
    const noSignalUntilDate = addCalendarDays(getNewZealandDate(new Date()), 3);
    const trip = await seedTrip(driver.admin, uid, { ...(await createSampleTrip()), noSignalUntilDate });
    await driver.page.route(/getSharedTrip/, (route) => route.abort());
    await driver.openApp(`/t/${trip.shareToken}`);
    await driver.captureAfterText('Couldn’t load this trip', 'follow-trip-error');
    await driver.page.unrouteAll();
    await driver.pressControl('Try again');
    await driver.captureAfterText('Last heard from', 'follow-trip');
    await driver.scrollToText('Trip feed', 10);
    await driver.captureScreen('follow-trip-feed');
    await driver.admin.firestore.doc(`trips/${trip.id}`).update({ active: false });
    await restoreConnection(driver);
    await driver.captureAfterText('This trip is no longer shared', 'follow-trip-stopped');
  },

  async followFeed(driver) {
    const { uid } = await createLogin(driver.admin, { displayName: 'Aroha Te Rangimārie Featherstonehaugh' });
    const trip = await seedTrip(driver.admin, uid, { title: LONG_TITLE });
    const shareUrl = getShareUrl(pagesBaseUrl, trip.shareToken);
    await driver.page.goto(shareUrl);
    await driver.captureScreen('page-trip-empty');
    await driver.page.route(
      /getSharedTrip/,
      async (route) => {
        await driver.captureScreen('follow-trip-loading');
        await route.continue();
      },
      { times: 1 },
    );
    await driver.openApp(`/t/${trip.shareToken}`);
    await driver.captureAfterText('Nothing to report', 'follow-trip-empty');
    await driver.page.route(/getSharedTrip/, (route) => route.abort());
    await restoreConnection(driver);
    await driver.captureAfterText('Couldn’t check for news', 'follow-trip-stale');
    await Promise.all(
      Array.from({ length: 21 }, () =>
        seedTripEvent(driver.admin, trip.id, { text: 'Made it to the next hut.' }),
      ),
    );
    await driver.page.unrouteAll();
    await restoreConnection(driver);
    await driver.scrollToText('Earlier in the trip');
    await driver.captureScreen('follow-trip-paging');
    await driver.page.goto(shareUrl);
    await driver.scrollToText('Earlier in the trip');
    await driver.captureScreen('page-trip-paging');
    await driver.pressControl('Earlier in the trip', 'link');
    await driver.captureAfterText('Where it all began', 'page-trip-last-page');
  },
};
