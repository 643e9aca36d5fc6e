import { getShareUrl } from '@fantail/domain';
import { screen } from '@testing-library/react-native';
import { createDevAppConfig } from '../../dev/createDevAppConfig';
import { LOOPBACK_HOST } from '../../dev/environment';
import { seedTrip, type SeedTrip } from '../../dev/seed/seedTrip';
import { admin, createTestUser } from './admin';
import type { TestPhone } from './createTestPhone';
import { renderApp } from './renderApp';
import { openTab } from './userActions';

export async function createSharedTrip(fields?: SeedTrip) {
  const user = await createTestUser();
  const trip = await seedTrip(admin, user.uid, fields);
  return { user, trip, url: getShareUrl(createDevAppConfig(LOOPBACK_HOST).pagesBaseUrl, trip.shareToken) };
}

export async function renderTripTab(fields?: SeedTrip) {
  const sharedTrip = await createSharedTrip(fields);
  const phone = await renderApp({ user: sharedTrip.user });
  await openTab('Trip');
  await screen.findByText('Summer in the south');
  return { ...sharedTrip, phone };
}

/** Requests the link as a follower once the phone has sent everything. */
export async function fetchSyncedPage(phone: TestPhone, url: string) {
  await phone.waitUntilSynced();
  return (await fetch(url)).text();
}
