import { matchesPostFilter, postSchema, type Post, type PostFilter } from '@fantail/domain';
import {
  collection,
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import { array, number, object, type InferType } from 'yup';
import type { CoreServices } from '../createCoreServices';
import { runWithTimeout } from '../network/runWithTimeout';
import type { FetchedQuery } from '../queries/StoredQuery';
import { getCacheKey, getUserKey } from '../storage/storageKeys';

export const POST_STALE_TIME_MS = 10_000;

const PAGE_SIZE = 10;
const MAX_REFRESHED_PAGE_COUNT = 5;

const postFeedSchema = object({
  posts: array(postSchema).required(),
  /** The position after which older posts may follow. Null when the feed is complete. */
  cursor: postSchema.pick(['createdAt', 'id']).nullable().defined(),
  /** The number of pages that a refresh reads. It is reset when the feed is restored from storage. */
  pageCount: number()
    .default(1)
    .transform(() => 1),
});

type PostFeed = InferType<typeof postFeedSchema>;

async function fetchPosts(
  { firebase }: CoreServices,
  filter: PostFilter,
  pageCount: number,
  cursor: PostFeed['cursor'],
): Promise<PostFeed> {
  const postCount = pageCount * PAGE_SIZE;
  const { docs } = await getDocsFromServer(
    query(
      collection(firebase.firestore, 'posts'),
      ...Object.entries(filter).map(([field, value]) => where(field, '==', value)),
      orderBy('createdAt', 'desc'),
      orderBy(documentId(), 'desc'),
      ...(cursor ? [startAfter(cursor.createdAt, cursor.id)] : []),
      limit(postCount),
    ),
  );
  const posts = docs.map((snapshot) => postSchema.validateSync(snapshot.data()));
  const lastPost = posts[postCount - 1];
  return { posts, pageCount, cursor: lastPost ? { createdAt: lastPost.createdAt, id: lastPost.id } : null };
}

/** The newest posts that match `filter`. Each combination of filter fields needs a composite index. */
export function getPostFeedQuery(core: CoreServices, filter: PostFilter): FetchedQuery<PostFeed> {
  const { userId, placeId = 'any', status = 'any', kind = 'any' } = filter;
  const name = `posts/${placeId}/${status}/${kind}`;
  const storedQuery = { key: getCacheKey(userId ? getUserKey(userId, name) : name), schema: postFeedSchema };
  return {
    ...storedQuery,
    staleTimeMs: POST_STALE_TIME_MS,
    async fetchValue() {
      const pageCount = (await core.queryStore.loadValue<PostFeed>(storedQuery))?.pageCount ?? 1;
      return fetchPosts(core, filter, Math.min(pageCount, MAX_REFRESHED_PAGE_COUNT), null);
    },
  };
}

/** Appends the next page to the stored feed. */
export async function fetchOlderPosts(core: CoreServices, filter: PostFilter): Promise<void> {
  const feedQuery = getPostFeedQuery(core, filter);
  const cursor = (await core.queryStore.loadValue(feedQuery))?.cursor;
  if (!cursor) return;
  core.connectivity.assertOnline();
  const page = await runWithTimeout(fetchPosts(core, filter, 1, cursor));
  // A refresh during the request can move the cursor, and the page would then leave a gap.
  await core.queryStore.updateValue(feedQuery, (feed) =>
    feed?.cursor?.id === cursor.id
      ? { posts: [...feed.posts, ...page.posts], cursor: page.cursor, pageCount: feed.pageCount + 1 }
      : feed,
  );
}

/** Applies an acknowledged write of `post` to each feed that can hold it. `result` is null after a deletion. */
export async function updatePostFeeds(core: CoreServices, post: Post, result: Post | null): Promise<void> {
  const { id, userId, placeId, kind } = post;
  const filters: PostFilter[] = [
    { status: 'visible' },
    { status: 'visible', placeId },
    { status: 'visible', placeId, kind },
    { userId },
    { userId, status: 'hidden' },
  ];
  const updates = filters.map((filter) =>
    core.queryStore.updateValue(getPostFeedQuery(core, filter), (feed) => {
      const otherPosts = feed?.posts.filter((storedPost) => storedPost.id !== id) ?? [];
      if (result && matchesPostFilter(result, filter))
        return { cursor: null, pageCount: 1, ...feed, posts: [result, ...otherPosts] };
      return feed && { ...feed, posts: otherPosts };
    }),
  );
  await Promise.all(updates);
}
