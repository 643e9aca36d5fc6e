import {
  CREATE_POST,
  DELETE_POST,
  postWriteSchema,
  UPDATE_POST,
  type Post,
  type PostContent,
  type PostWrite,
  type UpdatePostRequest,
} from '@fantail/domain';
import pLimit from 'p-limit';
import type { CoreServices } from '../createCoreServices';
import { RejectionError } from '../errors';
import type { MediaStore } from '../media/createMediaStore';
import { uploadPhotos } from '../media/uploadPhotos';
import type { SendContext, WriteHandler } from '../writeQueue/WriteQueue';
import { updatePostFeeds } from './postFeeds';
import { getPlaceRatingQuery, getPostCountQuery } from './postTotals';

const ACTION_DESCRIPTIONS = { create: 'Post', update: 'Edit', delete: 'Delete' };

function describeWrite({ action, post }: PostWrite): string {
  return `${ACTION_DESCRIPTIONS[action]} ${post.text === '' ? 'your photos' : `“${post.text}”`}`;
}

function hasSameContent(storedPost: Post, { text, rating, photoKeys }: PostContent): boolean {
  const hasSameRating = storedPost.kind !== 'recommendation' || storedPost.rating === rating;
  return hasSameRating && storedPost.text === text.trim() && storedPost.photoKeys.join() === photoKeys.join();
}

export function createPostWriteHandler(core: CoreServices, mediaStore: MediaStore): WriteHandler<PostWrite> {
  const { callFunction, queryStore } = core;
  // A user's calls contend for one rate limit document. Uploads run outside this limit.
  const runSerially = pLimit(1);

  /** The server ignores an edit whose revision is not above the stored one, and returns the stored post. */
  async function commitEdit(version: UpdatePostRequest, context: SendContext): Promise<Post> {
    context.assertActive();
    const { post: storedPost } = await callFunction(UPDATE_POST, version);
    if (hasSameContent(storedPost, version)) return storedPost;
    if (!context.isRetriedByUser)
      throw new RejectionError('This post was also edited on another phone. Retry to replace that version.');
    context.assertActive();
    return (await callFunction(UPDATE_POST, { ...version, revision: storedPost.revision + 1 })).post;
  }

  /** Resolves with the stored post, or with null when it is deleted. */
  async function commitWrite(
    { action, post, photos }: PostWrite,
    context: SendContext,
  ): Promise<Post | null> {
    const { id, placeId, kind, text, rating, photoKeys, revision } = post;
    const version = { id, kind, text, rating, photoKeys, revision };
    context.assertActive();
    if (action === 'delete') {
      await callFunction(DELETE_POST, { id, unsentPhotoKeys: photos.map(({ key }) => key) });
      return null;
    }
    if (action === 'create') {
      const { post: storedPost } = await callFunction(CREATE_POST, { ...version, placeId });
      // An earlier version can have committed before the user edited the unsent post, which raised its revision.
      if (storedPost === null || revision === 0 || hasSameContent(storedPost, version)) return storedPost;
    }
    return commitEdit(version, context);
  }

  async function sendWrite(write: PostWrite, context: SendContext): Promise<void> {
    const result = await runSerially(commitWrite, write, context);
    context.assertActive();
    await updatePostFeeds(core, write.post, result);
    queryStore.invalidateValues(getPlaceRatingQuery(core, write.post.placeId).key);
    queryStore.invalidateValues(getPostCountQuery(core, context.uid).key);
  }

  return {
    name: 'posts',
    schema: postWriteSchema,
    getDocumentKey: ({ post }) => post.id,
    createRollbackWrite: (write) => (write.action === 'create' ? { ...write, action: 'delete' } : undefined),
    describeWrite,
    async uploadFiles({ action, photos }, { assertActive }) {
      if (action !== 'delete') await uploadPhotos(mediaStore, photos, assertActive);
    },
    sendWrite,
  };
}
