import { getShareUrl } from '@fantail/domain';
import { BUNDLED_CONTENT } from '../../content';
import { getEmulatorAdmin } from '../../dev/seed/emulatorAdmin';
import { seedTrip, type SeedTrip } from '../../dev/seed/seedTrip';
import { createPagesApp } from '../../functions/src/pages/createPagesApp';
import { importCatalog } from '../../tools/catalogImport/importCatalog';
import { createIsolatedProjectId } from './admin';
import { createTestContext } from './createTestContext';
import { startLoopbackServer } from './loopbackServer';

export const TRAVELLER = { uid: 'traveller-uid', displayName: 'Aroha', email: 'aroha@fantail.example' };

export type TripPageServer = Awaited<ReturnType<typeof startTripPageServer>>;

/** Serves the public pages in this process, from an isolated project that has the guide and no triggers. */
export async function startTripPageServer() {
  const { firestore } = getEmulatorAdmin(createIsolatedProjectId());
  await importCatalog(firestore, BUNDLED_CONTENT);
  await firestore.doc(`users/${TRAVELLER.uid}`).set(TRAVELLER);
  const context = createTestContext({ firestore });
  const { baseUrl } = await startLoopbackServer(createPagesApp(() => context));
  context.config.pagesBaseUrl = baseUrl;

  return {
    context,
    async createSharedTrip(fields?: SeedTrip) {
      const trip = await seedTrip(context, TRAVELLER.uid, fields);
      return { trip, url: getShareUrl(context.config.pagesBaseUrl, trip.shareToken) };
    },
  };
}
