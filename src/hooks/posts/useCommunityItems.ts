import type { DisplayedPost, PostFilter, PostKind } from '@fantail/domain';
import type { ViewerPhoto } from '../../navigation/routes/guideRoutes';
import { mergePosts } from './mergePosts';
import { usePostFeed } from './usePostFeed';
import { usePostPhotos } from './usePostPhotos';

const MAX_ITEM_COUNT = 10;

interface CommunityItems {
  tips: DisplayedPost[];
  thingsToDo: DisplayedPost[];
  photos: ViewerPhoto[];
}

/** Returns a place's newest community tips, things to do and photos, including the user's unsent ones. */
export function useCommunityItems(placeId: string): CommunityItems {
  const getPhotos = usePostPhotos();
  const placeFeed = usePostFeed({ status: 'visible', placeId });

  // A complete feed already holds every kind, so only a place with more posts needs these queries.
  function getKindFilter(kind: PostKind): PostFilter | null {
    return placeFeed.hasOlderPosts ? { status: 'visible', placeId, kind } : null;
  }

  const feeds = [
    usePostFeed(getKindFilter('tip')),
    usePostFeed(getKindFilter('thing_to_do')),
    usePostFeed(getKindFilter('photo')),
    placeFeed,
  ];
  const posts = mergePosts(feeds.map((feed) => feed.posts));
  return {
    tips: posts.filter(({ kind }) => kind === 'tip').slice(0, MAX_ITEM_COUNT),
    thingsToDo: posts.filter(({ kind }) => kind === 'thing_to_do').slice(0, MAX_ITEM_COUNT),
    photos: posts.flatMap(getPhotos).slice(0, MAX_ITEM_COUNT),
  };
}
