import type { Post } from '@fantail/domain';
import { randomUUID } from 'node:crypto';
import { createLogin } from '../../dev/seed/createLogin';
import { setPostStatus } from '../../functions/src/posts/postDocuments';
import { callCreatePost, callDeletePost, callUpdatePost } from '../support/postCalls';
import { createIsolatedContext } from './testContexts';

const context = createIsolatedContext();
const { firestore } = context;
let placeId: string;
let uid: string;

beforeEach(async () => {
  placeId = randomUUID();
  await firestore.doc(`places/${placeId}`).set({ status: 'published' });
  ({ uid } = await createLogin(context));
});

function recommendPlace(authorUid: string, rating: number) {
  return callCreatePost(authorUid, { placeId, kind: 'recommendation', rating }, context);
}

function changeStatus(post: Post, status: Post['status']) {
  return firestore.runTransaction((transaction) =>
    setPostStatus(context, transaction, post, { ...post, status }),
  );
}

async function readRating() {
  return (await firestore.doc(`placeRatings/${placeId}`).get()).data();
}

test('totals the recommendations of different users', async () => {
  await recommendPlace(uid, 5);
  await recommendPlace((await createLogin(context)).uid, 2);

  expect(await readRating()).toEqual({ ratingCount: 2, ratingSum: 7 });
});

test('counts only a user’s newest recommendation', async () => {
  await recommendPlace(uid, 5);
  await recommendPlace(uid, 3);

  expect(await readRating()).toEqual({ ratingCount: 1, ratingSum: 3 });
});

test('returns to the earlier recommendation when the newest is deleted', async () => {
  await recommendPlace(uid, 5);

  await callDeletePost(await recommendPlace(uid, 3), context);

  expect(await readRating()).toEqual({ ratingCount: 1, ratingSum: 5 });
});

test('is unchanged when a superseded recommendation is edited', async () => {
  const oldestPost = await recommendPlace(uid, 5);
  await recommendPlace(uid, 4);
  await recommendPlace(uid, 3);

  await callUpdatePost(oldestPost, { rating: 1 }, context);

  expect(await readRating()).toEqual({ ratingCount: 1, ratingSum: 3 });
});

test('follows an edited rating', async () => {
  await callUpdatePost(await recommendPlace(uid, 5), { rating: 2 }, context);

  expect(await readRating()).toEqual({ ratingCount: 1, ratingSum: 2 });
});

test('subtracts a recommendation once when it is hidden and then deleted', async () => {
  await callDeletePost(await changeStatus(await recommendPlace(uid, 4), 'hidden'), context);

  expect(await readRating()).toEqual({ ratingCount: 0, ratingSum: 0 });
});

test('counts a restored recommendation again', async () => {
  const hiddenPost = await changeStatus(await recommendPlace(uid, 4), 'hidden');

  await changeStatus(hiddenPost, 'visible');

  expect(await readRating()).toEqual({ ratingCount: 1, ratingSum: 4 });
});
