import type { CreatePostRequest, Post, ReportReason, UpdatePostRequest } from '@fantail/domain';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { getPlace } from '../../dev/seed/getPlace';
import { createPost } from '../../functions/src/posts/createPost';
import { deletePost } from '../../functions/src/posts/deletePost';
import { reportPost } from '../../functions/src/posts/reportPost';
import { updatePost } from '../../functions/src/posts/updatePost';
import { createTestUser } from './admin';
import { createTestContext } from './createTestContext';
import { createTestUpload } from './uploads';

export function createPostRequest(fields: Partial<CreatePostRequest> = {}): CreatePostRequest {
  return {
    id: randomUUID(),
    placeId: getPlace('taranaki-maunga').id,
    kind: 'tip',
    text: 'Pack a raincoat in every season.',
    rating: null,
    photoKeys: [],
    revision: 0,
    ...fields,
  };
}

export async function callCreatePost(
  uid: string,
  fields?: Partial<CreatePostRequest>,
  context = createTestContext(),
) {
  const { post } = await createPost(context, {
    data: createPostRequest(fields),
    caller: { uid, role: null },
  });
  assert(post);
  return post;
}

/** Creates a post with one photo, by a new user. */
export async function createPhotoPost() {
  const { uid } = await createTestUser();
  const photoKey = await createTestUpload(createTestContext(), uid);
  return { post: await callCreatePost(uid, { photoKeys: [photoKey] }), photoKey };
}

export function callUpdatePost(
  post: Post,
  fields: Partial<UpdatePostRequest>,
  context = createTestContext(),
) {
  return updatePost(context, {
    data: { ...post, revision: 1, ...fields },
    caller: { uid: post.userId, role: null },
  });
}

export function callDeletePost({ id, userId }: Pick<Post, 'id' | 'userId'>, context = createTestContext()) {
  return deletePost(context, { data: { id, unsentPhotoKeys: [] }, caller: { uid: userId, role: null } });
}

export function callReportPost(uid: string, post: Post, reason: ReportReason = 'spam') {
  return reportPost(createTestContext(), { data: { postId: post.id, reason }, caller: { uid, role: null } });
}

/** Reports the post once for each of `reasons`, in order, each time as a new user. */
export async function reportAsNewUsers(post: Post, reasons: ReportReason[]) {
  for (const reason of reasons) await callReportPost((await createTestUser()).uid, post, reason);
}
