import { applyProfileWrites, displayNameField, getNextRevision, type ProfileWrite } from '@fantail/domain';
import type { CoreServices } from '../createCoreServices';
import type { MediaStore } from '../media/createMediaStore';
import { createPendingPhoto } from '../media/uploadPhotos';
import type { PhotoCache } from '../photoCache/createPhotoCache';
import type { WriteQueue } from '../writeQueue/WriteQueue';
import { createAccountDeletion, type AccountDeletion } from './createAccountDeletion';
import { createProfileWriteHandler } from './createProfileWriteHandler';
import { createSignInActions, type SignInActions } from './createSignInActions';
import { EMAIL_LINK_REQUEST_QUERY } from './emailLinkRequest';
import { watchForDeletedAccounts } from './localAccountRemoval';
import { getProfileQuery } from './profileQuery';
import { startProfileSync } from './startProfileSync';

export interface AccountService extends SignInActions, Pick<AccountDeletion, 'deleteAccount'> {
  queue: WriteQueue<ProfileWrite>;
  setDisplayName(displayName: string): Promise<void>;
  /** `photoPath` is relative to the file store. Null removes the photo. */
  setAvatar(photoPath: string | null): Promise<void>;
}

export function createAccountService(
  core: CoreServices,
  mediaStore: MediaStore,
  photoCache: PhotoCache,
): AccountService {
  const { crashReporter, queryStore, session } = core;
  const queue = core.writeQueues.createQueue(createProfileWriteHandler(core, mediaStore));
  const { deleteAccount, finishDeletion } = createAccountDeletion(core, photoCache);

  startProfileSync(core, finishDeletion);
  watchForDeletedAccounts(core, photoCache);
  session.store.subscribe(({ uid }, previousState) => {
    if (uid !== null && previousState.uid === null)
      queryStore.saveValue(EMAIL_LINK_REQUEST_QUERY, null).catch(crashReporter.recordError);
  });

  async function getAvatarRevision(uid: string): Promise<number> {
    const writes = (await queue.loadEntries(uid)).map(({ write }) => write);
    const user = await queryStore.loadValue(getProfileQuery(uid));
    return user ? (applyProfileWrites(user, writes).avatarRevision ?? 0) : 0;
  }

  return {
    ...createSignInActions(core),
    queue,
    deleteAccount,
    async setDisplayName(displayName) {
      await queue.replaceWrites(session.requireUid(), {
        type: 'setName',
        displayName: displayNameField.validateSync(displayName),
      });
    },
    async setAvatar(photoPath) {
      const uid = session.requireUid();
      await queue.replaceWrites(uid, {
        type: 'setAvatar',
        photo: photoPath === null ? null : createPendingPhoto(core.device, photoPath),
        revision: getNextRevision(await getAvatarRevision(uid), new Date()),
      });
    },
  };
}
