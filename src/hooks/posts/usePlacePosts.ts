import { useUid } from '../common/useSession';
import { mergePosts } from './mergePosts';
import { usePostFeed, type PostFeedState } from './usePostFeed';

/** Returns a place's visible posts, and the user's own hidden ones so that they learn why those are hidden. */
export function usePlacePosts(placeId: string): PostFeedState {
  const uid = useUid();
  const feed = usePostFeed({ status: 'visible', placeId });
  const hiddenFeed = usePostFeed(uid === null ? null : { userId: uid, status: 'hidden' });
  const hiddenPosts = hiddenFeed.posts.filter((post) => post.placeId === placeId);
  return { ...feed, posts: mergePosts([feed.posts, hiddenPosts]) };
}
