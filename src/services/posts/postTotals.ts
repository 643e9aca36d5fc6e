import { placeRatingSchema, type PlaceRating } from '@fantail/domain';
import { collection, doc, getCountFromServer, getDocFromServer, query, where } from 'firebase/firestore';
import { number } from 'yup';
import type { CoreServices } from '../createCoreServices';
import type { FetchedQuery } from '../queries/StoredQuery';
import { getCacheKey, getUserKey } from '../storage/storageKeys';
import { POST_STALE_TIME_MS } from './postFeeds';

const postCountSchema = number().required();

export function getPlaceRatingQuery({ firebase }: CoreServices, placeId: string): FetchedQuery<PlaceRating> {
  return {
    key: getCacheKey(`placeRatings/${placeId}`),
    schema: placeRatingSchema,
    staleTimeMs: POST_STALE_TIME_MS,
    async fetchValue() {
      const snapshot = await getDocFromServer(doc(firebase.firestore, 'placeRatings', placeId));
      return placeRatingSchema.validateSync(snapshot.data() ?? { ratingCount: 0, ratingSum: 0 });
    },
  };
}

export function getPostCountQuery({ firebase }: CoreServices, uid: string): FetchedQuery<number> {
  return {
    key: getCacheKey(getUserKey(uid, 'postCount')),
    schema: postCountSchema,
    staleTimeMs: POST_STALE_TIME_MS,
    async fetchValue() {
      const userPosts = query(collection(firebase.firestore, 'posts'), where('userId', '==', uid));
      return (await getCountFromServer(userPosts)).data().count;
    },
  };
}
