import {
  profileWriteSchema,
  SET_AVATAR,
  type AvatarWrite,
  type ProfileWrite,
  type User,
} from '@fantail/domain';
import { doc, updateDoc } from 'firebase/firestore';
import type { CoreServices } from '../createCoreServices';
import { hasErrorCode, RejectionError } from '../errors';
import type { MediaStore } from '../media/createMediaStore';
import { uploadPhotos } from '../media/uploadPhotos';
import type { WriteHandler } from '../writeQueue/WriteQueue';
import { getProfileQuery } from './profileQuery';

function describeWrite(write: ProfileWrite): string {
  if (write.type === 'setName') return `Change your name to ${write.displayName}`;
  return write.photo ? 'Change your profile photo' : 'Remove your profile photo';
}

export function createProfileWriteHandler(
  { callFunction, firebase, queryStore }: CoreServices,
  mediaStore: MediaStore,
): WriteHandler<ProfileWrite> {
  async function sendName(uid: string, displayName: string): Promise<Partial<User>> {
    try {
      await updateDoc(doc(firebase.firestore, 'users', uid), { displayName });
      return { displayName };
    } catch (error) {
      throw hasErrorCode(error, 'permission-denied', 'not-found')
        ? new RejectionError('Your new name wasn’t accepted.')
        : error;
    }
  }

  function sendAvatar({ photo, revision }: AvatarWrite): Promise<Partial<User>> {
    return callFunction(SET_AVATAR, { photoKey: photo?.key ?? null, revision });
  }

  return {
    name: 'profile',
    schema: profileWriteSchema,
    getDocumentKey: (write) => write.type,
    describeWrite,
    async uploadFiles(write, { assertActive }) {
      if (write.type === 'setAvatar' && write.photo)
        await uploadPhotos(mediaStore, [write.photo], assertActive);
    },
    async sendWrite(write, context) {
      const fields =
        write.type === 'setName' ? await sendName(context.uid, write.displayName) : await sendAvatar(write);
      context.assertActive();
      await queryStore.updateValue(getProfileQuery(context.uid), (user) => user && { ...user, ...fields });
    },
  };
}
