import { postReportSchema, postSchema, type ModerationQueue, type ReportedPost } from '@fantail/domain';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { FunctionContext } from '../common/FunctionContext';
import { readUserSummaries } from './readUserSummaries';

const PAGE_SIZE = 50;

async function readReportedPost(snapshot: QueryDocumentSnapshot): Promise<ReportedPost> {
  const post = postSchema.validateSync(snapshot.data());
  const { docs } = await snapshot.ref.collection('reports').orderBy('createdAt', 'desc').get();
  // Reports from before a restoration are kept, so that their reporters do not count again.
  const currentReports = docs.slice(0, post.reportCount);
  return {
    post,
    reasons: currentReports.map((report) => postReportSchema.validateSync(report.data()).reason),
  };
}

async function readFirstPage(query: Query): Promise<Omit<ModerationQueue, 'suspendedUsers'>> {
  const { docs } = await query.limit(PAGE_SIZE).get();
  const totalCount = docs.length < PAGE_SIZE ? docs.length : (await query.count().get()).data().count;
  return {
    reportedPosts: await Promise.all(docs.map(readReportedPost)),
    omittedCount: Math.max(0, totalCount - docs.length),
  };
}

/** Returns the posts that reports have hidden, the reported posts that are visible, and those that editors hid. */
export async function getModerationQueue({ firestore }: FunctionContext): Promise<ModerationQueue> {
  const posts = firestore.collection('posts');
  const [hiddenByReports, visible, hiddenByEditors, suspendedUsers] = await Promise.all([
    readFirstPage(posts.where('hiddenBy', '==', 'reports').orderBy('createdAt', 'desc')),
    readFirstPage(
      posts
        .where('status', '==', 'visible')
        .where('reportCount', '>', 0)
        .orderBy('reportCount', 'desc')
        .orderBy('createdAt', 'desc'),
    ),
    readFirstPage(posts.where('hiddenBy', '==', 'editor').orderBy('createdAt', 'desc')),
    readUserSummaries(firestore.collection('users').where('isSuspended', '==', true)),
  ]);
  return {
    reportedPosts: [hiddenByReports, visible, hiddenByEditors].flatMap((page) => page.reportedPosts),
    omittedCount: hiddenByReports.omittedCount + visible.omittedCount,
    suspendedUsers,
  };
}
