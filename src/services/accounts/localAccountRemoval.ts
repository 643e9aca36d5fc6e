import { GET_ACCOUNT_STATUS, uidField } from '@fantail/domain';
import { mixed } from 'yup';
import type { CoreServices } from '../createCoreServices';
import { isNetworkError } from '../errors';
import type { PhotoCache } from '../photoCache/createPhotoCache';
import { getCacheKey, getDeviceKey } from '../storage/storageKeys';

/** Holds the uid of a deleted account until its local data is gone, so that a launch can finish the removal. */
const PENDING_REMOVAL_KEY = getDeviceKey('pendingAccountRemoval');
const POST_FEED_KEY_PREFIX = getCacheKey('posts/');

/** Community feeds and viewed photos are cached for the whole device, and can include the user's own. */
async function clearCommunityCaches(
  { localStore, queryStore }: CoreServices,
  photoCache: PhotoCache,
): Promise<void> {
  const feedKeys = (await localStore.listKeys()).filter((key) => key.startsWith(POST_FEED_KEY_PREFIX));
  await Promise.all(feedKeys.map((key) => queryStore.saveValue({ key, schema: mixed() }, null)));
  await photoCache.deleteViewedPhotos();
  queryStore.invalidateValues(POST_FEED_KEY_PREFIX);
}

/** Signs a deleted account out and removes its queued writes, stored values and files from the device. */
export async function removeLocalAccount(
  core: CoreServices,
  photoCache: PhotoCache,
  uid: string,
): Promise<void> {
  const { crashReporter, device, localStore, queryStore, session, writeQueues } = core;
  await localStore.writeValue(PENDING_REMOVAL_KEY, uid).catch(crashReporter.recordError);
  if (session.store.getState().uid === uid) await session.signOut();
  await writeQueues.discardUserChanges(uid);
  await queryStore.removeUserValues(uid);
  await device.fileStore.deleteDirectory(`users/${uid}`);
  await clearCommunityCaches(core, photoCache);
  await localStore.removeValue(PENDING_REMOVAL_KEY);
}

/** Finishes an interrupted removal, and removes an account whose session ends because it was deleted elsewhere. */
export function watchForDeletedAccounts(core: CoreServices, photoCache: PhotoCache): void {
  const { callFunction, crashReporter, firebase, localStore, session } = core;

  async function resumeRemoval(): Promise<void> {
    const uid = await localStore.readValue(PENDING_REMOVAL_KEY, uidField);
    if (uid !== null) await removeLocalAccount(core, photoCache, uid);
  }

  // Firebase also ends the session of a disabled or revoked user, whose unsent changes must be kept.
  async function removeIfDeleted(uid: string): Promise<void> {
    try {
      const { isDeleted } = await callFunction(GET_ACCOUNT_STATUS, { uid });
      if (isDeleted) await removeLocalAccount(core, photoCache, uid);
    } catch (error) {
      if (!isNetworkError(error)) crashReporter.recordError(error);
    }
  }

  resumeRemoval().catch(crashReporter.recordError);
  session.store.subscribe(({ uid }, { uid: previousUid }) => {
    // A sign-out that the app requests clears `uid` before Firebase clears `currentUser`.
    if (uid === null && previousUid !== null && firebase.auth.currentUser === null)
      void removeIfDeleted(previousUid);
  });
}
