import type { Post } from './postSchemas';

const FILTER_FIELDS = ['userId', 'placeId', 'status', 'kind'] as const;

/** The field values that the posts of a feed share. */
export type PostFilter = Partial<Pick<Post, (typeof FILTER_FIELDS)[number]>>;

/** A pending post matches the feeds that it joins once the server accepts it. */
export function matchesPostFilter(post: Post, filter: PostFilter): boolean {
  const acceptedPost: Post = post.status === 'pending' ? { ...post, status: 'visible' } : post;
  return FILTER_FIELDS.every((field) => filter[field] === undefined || filter[field] === acceptedPost[field]);
}
