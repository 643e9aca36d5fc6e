import {
  applyBlockWrites,
  blockedUserSchema,
  blockWriteSchema,
  type BlockedUser,
  type BlockWrite,
} from '@fantail/domain';
import { collection, deleteDoc, doc, setDoc, waitForPendingWrites } from 'firebase/firestore';
import { array } from 'yup';
import type { CoreServices } from '../createCoreServices';
import { hasErrorCode, RejectionError } from '../errors';
import { mirrorCollection } from '../queries/mirrorCollection';
import type { StoredQuery } from '../queries/StoredQuery';
import { getUserKey } from '../storage/storageKeys';
import type { SendContext, WriteQueue } from '../writeQueue/WriteQueue';

const blockedUsersSchema = array(blockedUserSchema).required();

export interface BlockingService {
  queue: WriteQueue<BlockWrite>;
  /** Resolves once the change is stored on the device. */
  setUserBlocked(user: Pick<BlockedUser, 'id' | 'displayName'>, isBlocked: boolean): Promise<void>;
}

export function getBlockedUsersQuery(uid: string): StoredQuery<BlockedUser[]> {
  return { key: getUserKey(uid, 'blockedUsers'), schema: blockedUsersSchema };
}

export function createBlockingService(core: CoreServices): BlockingService {
  const { firebase, queryStore, session } = core;

  async function sendWrite(write: BlockWrite, { uid, isRetry, assertActive }: SendContext): Promise<void> {
    if (isRetry) await waitForPendingWrites(firebase.firestore);
    assertActive();
    const reference = doc(firebase.firestore, 'users', uid, 'blockedUsers', write.user.id);
    try {
      await (write.isBlocked ? setDoc(reference, write.user) : deleteDoc(reference));
    } catch (error) {
      throw hasErrorCode(error, 'permission-denied')
        ? new RejectionError('This person can’t be blocked')
        : error;
    }
    await queryStore.updateValue(getBlockedUsersQuery(uid), (users) =>
      applyBlockWrites(users ?? [], [write]),
    );
  }

  const queue = core.writeQueues.createQueue<BlockWrite>({
    name: 'blockedUsers',
    schema: blockWriteSchema,
    getDocumentKey: ({ user }) => user.id,
    describeWrite: ({ user, isBlocked }) => `${isBlocked ? 'Block' : 'Unblock'} ${user.displayName}`,
    sendWrite,
  });

  session.runWhileAuthenticated((uid) =>
    mirrorCollection(core, {
      source: collection(firebase.firestore, 'users', uid, 'blockedUsers'),
      itemSchema: blockedUserSchema,
      destination: getBlockedUsersQuery(uid),
    }),
  );

  return {
    queue,
    async setUserBlocked({ id, displayName }, isBlocked) {
      const user = { id, displayName, createdAt: new Date().toISOString() };
      await queue.enqueueWrites(session.requireUid(), [{ user, isBlocked }]);
    },
  };
}
