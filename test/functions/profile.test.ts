import { ensureUserProfile } from '../../functions/src/accounts/ensureUserProfile';
import { setAvatar } from '../../functions/src/accounts/setAvatar';
import { admin, createTestUser, readDocument } from '../support/admin';
import { createTestCaller, invokeCallable } from '../support/callables';
import { createTestContext } from '../support/createTestContext';
import { createEmailAddress } from '../support/emailLinks';
import { createTestUpload, downloadBytes, PHOTO_BYTES } from '../support/uploads';

const context = createTestContext();

function changeAvatar(uid: string, photoKey: string | null, revision: number) {
  return setAvatar(context, { data: { photoKey, revision }, caller: { uid, role: 'traveller' } });
}

async function createUserWithAvatar() {
  const { uid } = await createTestUser();
  const key = await createTestUpload(context, uid);
  await changeAvatar(uid, key, 10);
  return { uid, key };
}

describe('createProfile', () => {
  test('does not derive the name from the e-mail address', async () => {
    const { uid } = await admin.auth.createUser({ email: createEmailAddress() });

    await ensureUserProfile(context, uid);

    expect(await readDocument(`users/${uid}`)).toEqual({
      id: uid,
      displayName: 'Traveller',
      avatarUrl: null,
      role: 'traveller',
      isSuspended: false,
      createdAt: expect.any(String),
    });
  });

  test('leaves an existing profile unchanged', async () => {
    const caller = await createTestCaller({ displayName: 'Aroha' });

    expect(await invokeCallable('createProfile', caller, { providerName: 'Ben' })).toMatchObject({
      displayName: 'Aroha',
    });
  });

  test('ignores a requested role and another user’s id', async () => {
    const [caller, otherUser] = await Promise.all([createTestCaller(), createTestUser()]);
    await admin.firestore.doc(`users/${caller.uid}`).delete();

    const profile = await invokeCallable('createProfile', caller, {
      providerName: 'Ben',
      role: 'editor',
      id: otherUser.uid,
    });

    expect(profile).toMatchObject({ id: caller.uid, displayName: 'Ben', role: 'traveller' });
  });
});

describe('setAvatar', () => {
  test('publishes the caller’s upload', async () => {
    const caller = await createTestCaller();
    const photoKey = await createTestUpload(context, caller.uid);

    await invokeCallable('setAvatar', caller, { photoKey, revision: 1 });

    const profile = await readDocument(`users/${caller.uid}`);
    expect(await downloadBytes(profile?.avatarUrl)).toEqual(PHOTO_BYTES);
    expect(await readDocument(`uploads/${photoKey}`)).toMatchObject({ removableAt: null });
  });

  test('deletes the photo that it replaces', async () => {
    const { uid, key } = await createUserWithAvatar();

    await changeAvatar(uid, await createTestUpload(context, uid), 11);

    expect(await context.mediaBucket.hasObject(key)).toBe(false);
  });

  test('removes the photo', async () => {
    const { uid, key } = await createUserWithAvatar();

    await changeAvatar(uid, null, 11);

    expect(await readDocument(`users/${uid}`)).toMatchObject({ avatarUrl: null });
    expect(await context.mediaBucket.hasObject(key)).toBe(false);
  });

  test('keeps the photo when the call is repeated', async () => {
    const { uid, key } = await createUserWithAvatar();

    await changeAvatar(uid, key, 10);

    expect(await context.mediaBucket.hasObject(key)).toBe(true);
  });

  test('ignores an earlier change that arrives late', async () => {
    const { uid, key } = await createUserWithAvatar();

    await changeAvatar(uid, null, 9);

    expect(await readDocument(`users/${uid}`)).toMatchObject({ avatarUrl: expect.stringContaining(key) });
  });

  test('refuses another user’s upload', async () => {
    const [caller, otherUser] = await Promise.all([createTestCaller(), createTestUser()]);
    const photoKey = await createTestUpload(context, otherUser.uid);

    await expect(invokeCallable('setAvatar', caller, { photoKey, revision: 1 })).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('refuses a suspended user’s photo', async () => {
    const { uid } = await createTestUser();
    const key = await createTestUpload(context, uid);
    await admin.firestore.doc(`users/${uid}`).update({ isSuspended: true });

    await expect(changeAvatar(uid, key, 1)).rejects.toThrow('suspended');
  });
});

test.each([
  ['createProfile', { providerName: null }],
  ['setAvatar', { photoKey: null, revision: 1 }],
])('%s refuses a signed-out caller', async (name, data) => {
  await expect(invokeCallable(name, null, data)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test.each([
  ['createProfile', { providerName: 'a'.repeat(41) }],
  ['setAvatar', { photoKey: 'photo.png', revision: 1 }],
  ['setAvatar', { revision: 1 }],
])('%s refuses the input %j', async (name, data) => {
  await expect(invokeCallable(name, await createTestCaller(), data)).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});
