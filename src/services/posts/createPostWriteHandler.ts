import {
  CREATE_POST,
  DELETE_POST,
  postWriteSchema,
  UPDATE_POST,
  type Post,
  type PostWrite,
} from '@fantail/domain';
import pLimit from 'p-limit';
import type { CoreServices } from '../createCoreServices';
import type { MediaStore } from '../media/createMediaStore';
import { getUploadTimeoutMs, uploadPhotos } from '../media/uploadPhotos';
import type { SendContext, WriteHandler } from '../writeQueue/WriteQueue';
import { updatePostFeeds } from './postFeeds';
import { getPlaceRatingQuery, getPostCountQuery } from './postTotals';

const ACTION_DESCRIPTIONS = { create: 'Post', update: 'Edit', delete: 'Delete' };

function describeWrite({ action, post }: PostWrite): string {
  return `${ACTION_DESCRIPTIONS[action]} ${post.text === '' ? 'your photos' : `“${post.text}”`}`;
}

export function createPostWriteHandler(core: CoreServices, mediaStore: MediaStore): WriteHandler<PostWrite> {
  const { callFunction, queryStore } = core;
  // A user's calls contend for one rate limit document. Uploads run outside this limit.
  const runSerially = pLimit(1);

  /** Resolves with the stored post, or with null when it is deleted. */
  async function commitWrite(
    { action, post, photos }: PostWrite,
    assertActive: () => void,
  ): Promise<Post | null> {
    const { id, placeId, kind, text, rating, photoKeys, revision } = post;
    const version = { id, kind, text, rating, photoKeys, revision };
    assertActive();
    if (action === 'delete') {
      await callFunction(DELETE_POST, { id, unsentPhotoKeys: photos.map(({ key }) => key) });
      return null;
    }
    if (action === 'create') {
      const { post: storedPost } = await callFunction(CREATE_POST, { ...version, placeId });
      // A lower revision means that an earlier version committed before the user edited the unsent post.
      if (storedPost === null || storedPost.revision >= revision) return storedPost;
      assertActive();
    }
    return (await callFunction(UPDATE_POST, version)).post;
  }

  async function sendWrite(write: PostWrite, { uid, assertActive }: SendContext): Promise<void> {
    if (write.action !== 'delete') await uploadPhotos(mediaStore, write.photos, assertActive);
    const result = await runSerially(commitWrite, write, assertActive);
    assertActive();
    await updatePostFeeds(core, write.post, result);
    queryStore.invalidateValues(getPlaceRatingQuery(core, write.post.placeId).key);
    queryStore.invalidateValues(getPostCountQuery(core, uid).key);
  }

  return {
    name: 'posts',
    schema: postWriteSchema,
    getDocumentKey: ({ post }) => post.id,
    getTimeoutMs: ({ photos }) => getUploadTimeoutMs(photos.length),
    createRollbackWrite: (write) => (write.action === 'create' ? { ...write, action: 'delete' } : undefined),
    describeWrite,
    sendWrite,
  };
}
