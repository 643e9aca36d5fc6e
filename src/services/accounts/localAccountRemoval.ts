import { GET_ACCOUNT_STATUS, uidField } from '@fantail/domain';
import pLimit from 'p-limit';
import { mixed } from 'yup';
import type { CoreServices } from '../createCoreServices';
import { isNetworkError } from '../errors';
import type { PhotoCache } from '../photoCache/createPhotoCache';
import { getCacheKey, getDeviceKey, parseKeyUid } from '../storage/storageKeys';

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
  // The last shared file can be a data export.
  device.system.deleteSharedFile();
  await clearCommunityCaches(core, photoCache);
  await localStore.removeValue(PENDING_REMOVAL_KEY);
}

/** Finishes an interrupted removal, and removes the data of each signed-out account that was deleted elsewhere. */
export function watchForDeletedAccounts(core: CoreServices, photoCache: PhotoCache): void {
  const { callFunction, connectivity, crashReporter, firebase, lifecycle, localStore, session } = core;
  const runSerially = pLimit(1);
  /** The signed-out accounts whose status the server has reported since launch. */
  const checkedUids = new Set<string>();

  async function resumeRemoval(): Promise<void> {
    const uid = await localStore.readValue(PENDING_REMOVAL_KEY, uidField);
    if (uid !== null) await removeLocalAccount(core, photoCache, uid);
  }

  // Firebase also ends the session of a disabled or revoked user, whose unsent changes must be kept.
  async function removeDeletedAccounts(): Promise<void> {
    const storedUids = new Set((await localStore.listKeys()).flatMap((key) => parseKeyUid(key) ?? []));
    for (const uid of storedUids) {
      if (uid === session.store.getState().uid || checkedUids.has(uid)) continue;
      const { isDeleted } = await callFunction(GET_ACCOUNT_STATUS, { uid });
      if (isDeleted) await removeLocalAccount(core, photoCache, uid);
      checkedUids.add(uid);
    }
  }

  function scheduleCheck(): void {
    lifecycle.runAfterLaunch(() => {
      runSerially(removeDeletedAccounts).catch((error: unknown) => {
        if (!isNetworkError(error)) crashReporter.recordError(error);
      });
    });
  }

  runSerially(resumeRemoval).catch(crashReporter.recordError);
  connectivity.onResume(scheduleCheck);
  session.store.subscribe(({ uid }, previousState) => {
    if (uid !== null) checkedUids.delete(uid);
    // A sign-out that the app requests clears `uid` before Firebase clears `currentUser`.
    const isSessionLost = uid === null && previousState.uid !== null && firebase.auth.currentUser === null;
    if (isSessionLost || !previousState.isLoaded) scheduleCheck();
  });
}
