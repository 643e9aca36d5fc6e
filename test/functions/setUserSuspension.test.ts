import { randomUUID } from 'node:crypto';
import { getModerationQueue } from '../../functions/src/editor/getModerationQueue';
import { setUserSuspension } from '../../functions/src/editor/setUserSuspension';
import { createTestUser } from '../support/admin';
import { createTestContext } from '../support/createTestContext';
import { EDITOR_UID } from '../support/editorFixtures';
import { callCreatePost } from '../support/postCalls';

const context = createTestContext();

test('stops an author from posting', async () => {
  const { uid } = await createTestUser();

  await setUserSuspension(context, { userId: uid, isSuspended: true }, EDITOR_UID);

  await expect(callCreatePost(uid)).rejects.toMatchObject({ code: 'permission-denied' });
});

test('keeps the moderation queue valid for an author with an invisible name', async () => {
  const { uid } = await createTestUser();
  await context.firestore.doc(`users/${uid}`).update({ displayName: '\u200b\u200b' });

  await setUserSuspension(context, { userId: uid, isSuspended: true }, EDITOR_UID);

  expect((await getModerationQueue(context)).suspendedUsers).toContainEqual({
    id: uid,
    displayName: 'Traveller',
    avatarUrl: null,
  });
});

test('lets a reinstated author post', async () => {
  const { uid } = await createTestUser();
  await setUserSuspension(context, { userId: uid, isSuspended: true }, EDITOR_UID);

  await setUserSuspension(context, { userId: uid, isSuspended: false }, EDITOR_UID);

  expect((await callCreatePost(uid)).status).toBe('visible');
});

test.each([
  ['a deleted account', randomUUID(), 'not-found'],
  ['the caller', EDITOR_UID, 'failed-precondition'],
])('refuses %s', async (_subject, userId, code) => {
  await expect(setUserSuspension(context, { userId, isSuspended: true }, EDITOR_UID)).rejects.toMatchObject({
    code,
  });
});
