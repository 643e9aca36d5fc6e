import { array, object, string, type InferType } from 'yup';
import { pendingPhotoSchema } from '../media';
import type { CreatePostRequest } from './postContracts';
import { postSchema, type Post } from './postSchemas';

/** A queued change. `post` is the intended result, and `photos` are those of its photos that are on the device. */
export const postWriteSchema = object({
  action: string()
    .required()
    .oneOf(['create', 'update', 'delete'] as const),
  post: postSchema,
  photos: array(pendingPhotoSchema).required(),
});

export type PostWrite = InferType<typeof postWriteSchema>;

export interface PostQueueEntry {
  sequence: number;
  write: PostWrite;
  rejectionMessage: string | null;
}

export interface DisplayedPost extends Post {
  /** Present while the post, or an edit of it, is unsent. */
  queueEntry?: PostQueueEntry;
}

/** Returns a post without its author's name and avatar, which the server adds. */
export function createPendingPost(request: CreatePostRequest, userId: string, now: Date): Post {
  return {
    ...request,
    userId,
    status: 'pending',
    reportCount: 0,
    hiddenBy: null,
    hiddenReason: null,
    authorName: '',
    authorAvatarUrl: null,
    createdAt: now.toISOString(),
    editedAt: null,
  };
}

function applyPostWrite(storedPost: Post | undefined, queueEntry: PostQueueEntry): DisplayedPost {
  const { post } = queueEntry.write;
  const { text, rating, photoKeys, revision } = post;
  return { ...(storedPost ?? post), text, rating, photoKeys, revision, queueEntry };
}

function comparePosts(first: Post, second: Post): number {
  const pendingOrder = Number(second.status === 'pending') - Number(first.status === 'pending');
  return pendingOrder || Date.parse(second.createdAt) - Date.parse(first.createdAt);
}

/** Returns `posts` without duplicates and with `entries` applied: pending posts first, then newest first. */
export function applyPostWrites(posts: Post[], entries: PostQueueEntry[]): DisplayedPost[] {
  const postsById = new Map<string, DisplayedPost>(posts.map((post) => [post.id, post]));
  for (const entry of entries) {
    const { id } = entry.write.post;
    if (entry.write.action === 'delete') postsById.delete(id);
    else postsById.set(id, applyPostWrite(postsById.get(id), entry));
  }
  return [...postsById.values()].sort(comparePosts);
}
