import { randomUUID } from 'node:crypto';
import { createUploadUrl } from '../../functions/src/media/createUploadUrl';
import { deleteUnattachedUpload } from '../../functions/src/media/deleteUpload';
import { deleteUserUploads } from '../../functions/src/media/deleteUserUploads';
import { removeUnattachedUploads } from '../../functions/src/media/removeUnattachedUploads';
import { attachUploads } from '../../functions/src/media/uploadRecords';
import { createMediaKey, createTestUpload } from '../support/uploads';
import { createIsolatedContext, offsetClock } from './testContexts';

const context = createIsolatedContext();
const { firestore } = context;
const { hasObject } = context.mediaBucket;
let uid: string;

beforeEach(() => {
  uid = randomUUID();
});

function signKey(key: string, signContext = context) {
  return createUploadUrl(signContext, { data: { key, byteCount: 6 }, caller: { uid, role: null } });
}

async function createAttachedUpload(documentPath: string) {
  const key = await createTestUpload(context, uid);
  await firestore.runTransaction((transaction) =>
    attachUploads(context, transaction, { keys: [key], ownerId: uid, documentPath }),
  );
  return key;
}

test('signs no URL for a photo that is already in the bucket', async () => {
  expect(await signKey(await createTestUpload(context, uid))).toEqual({ upload: null });
});

test('signs no URL for an attached key, even when its object is missing', async () => {
  const key = await createAttachedUpload('posts/1');
  await context.mediaBucket.deleteObject(key);

  expect(await signKey(key)).toEqual({ upload: null });
});

test('refuses the 151st new key in an hour', async () => {
  await firestore.doc(`rateLimits/uploads_${uid}`).set({ usageTimesMs: Array(149).fill(Date.now()) });
  await signKey(createMediaKey());

  await expect(signKey(createMediaKey())).rejects.toThrow('Slow down — try again later');
});

test('lets the owner delete an unattached upload', async () => {
  const key = await createTestUpload(context, uid);

  await deleteUnattachedUpload(context, key, uid);

  expect(await hasObject(key)).toBe(false);
});

test('keeps an attached upload that its owner asks to delete', async () => {
  const key = await createAttachedUpload('posts/1');

  await deleteUnattachedUpload(context, key, uid);

  expect(await hasObject(key)).toBe(true);
});

test('deletes a user’s uploads, except those in the guide', async () => {
  const keys = [
    await createTestUpload(context, uid),
    await createAttachedUpload('posts/1'),
    await createAttachedUpload('places/1'),
  ];

  await deleteUserUploads(context, uid);

  expect(await Promise.all(keys.map(hasObject))).toEqual([false, false, true]);
  expect((await firestore.collection('uploads').where('ownerId', '==', uid).get()).size).toBe(0);
});

describe('the scheduled removal', () => {
  test('removes an upload that has been unattached for a day', async () => {
    const key = await createTestUpload(context, uid);

    await removeUnattachedUploads(offsetClock(context, 25 * 60));

    expect(await hasObject(key)).toBe(false);
    expect((await firestore.doc(`uploads/${key}`).get()).exists).toBe(false);
  });

  test('keeps an upload that a retry asked for within the last day', async () => {
    const key = await createTestUpload(context, uid);
    await signKey(key, offsetClock(context, 2 * 60));

    await removeUnattachedUploads(offsetClock(context, 25 * 60));

    expect(await hasObject(key)).toBe(true);
  });

  test('removes more than one page of uploads', async () => {
    const batch = firestore.batch();
    const record = { ownerId: uid, attachedTo: null, removableAt: '2020-01-01T00:00:00.000Z' };
    Array.from({ length: 105 }, createMediaKey).forEach((key) =>
      batch.set(firestore.doc(`uploads/${key}`), record),
    );
    await batch.commit();

    await removeUnattachedUploads(context);

    expect(
      (await firestore.collection('uploads').where('removableAt', '==', record.removableAt).get()).size,
    ).toBe(0);
  });
});
