import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { deleteQueryResults } from '../common/deleteQueryResults';
import type { FunctionContext } from '../common/FunctionContext';
import { processQueryPages } from '../common/processQueryPages';
import { deleteOwnPost } from './deletePost';

/** Deletes the posts of `uid` with their ratings and reports, and the reports by `uid`. Deletes no photo. */
export async function deleteUserPosts(context: FunctionContext, uid: string): Promise<void> {
  const { firestore } = context;
  await processQueryPages(firestore.collection('posts').where('userId', '==', uid), async (posts) => {
    const isRecommendation = (post: QueryDocumentSnapshot) => post.get('kind') === 'recommendation';
    await Promise.all(
      posts.filter((post) => !isRecommendation(post)).map(({ id }) => deleteOwnPost(context, id, uid)),
    );
    // Recommendations of one place read each other, so concurrent transactions would contend.
    for (const { id } of posts.filter(isRecommendation)) await deleteOwnPost(context, id, uid);
  });
  await deleteQueryResults(firestore.collectionGroup('reports').where('reporterId', '==', uid));
}
