import {
  postReportSchema,
  REPORT_COUNT_THRESHOLD,
  type PostReport,
  type ReportPostRequest,
  type ReportReason,
} from '@fantail/domain';
import type { CollectionReference, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { ensureUserProfile } from '../accounts/ensureUserProfile';
import { requireAuthentication } from '../common/authorization';
import type { CallRequest } from '../common/createCallable';
import type { FunctionContext } from '../common/FunctionContext';
import { runRateLimitedTransaction, type RateLimit } from '../common/rateLimit';
import { getPostReference, readPost, setPostStatus } from './postDocuments';
import { readActiveUser } from './readActiveUser';

const REPORT_RATE_LIMIT: RateLimit = { name: 'reports', maxCount: 30, windowMs: 3_600_000 };

/** Returns the reason that a majority of the reports that hide the post gave, or else `latestReason`. */
async function readMajorityReason(
  transaction: Transaction,
  reports: CollectionReference,
  latestReason: ReportReason,
): Promise<ReportReason> {
  const { docs } = await transaction.get(
    reports.orderBy('createdAt', 'desc').limit(REPORT_COUNT_THRESHOLD - 1),
  );
  const reasons = docs.map((snapshot) => postReportSchema.validateSync(snapshot.data()).reason);
  return reasons.find((reason, index) => reasons.includes(reason, index + 1)) ?? latestReason;
}

/** A user's second report of a post, and a report of a hidden or deleted post, change nothing. */
export async function reportPost(
  context: FunctionContext,
  { data: { postId, reason }, caller }: CallRequest<ReportPostRequest>,
): Promise<object> {
  const uid = requireAuthentication(caller);
  await ensureUserProfile(context, uid);
  const reference = getPostReference(context, postId);
  const reports = reference.collection('reports');

  await runRateLimitedTransaction(context, REPORT_RATE_LIMIT, uid, async (transaction, recordUsage) => {
    await readActiveUser(context, transaction, uid);
    const post = await readPost(context, transaction, postId);
    if (post?.userId === uid) throw new HttpsError('permission-denied', 'You can’t report your own post');
    if (post?.status !== 'visible' || (await transaction.get(reports.doc(uid))).exists) return;

    const reportCount = post.reportCount + 1;
    if (reportCount < REPORT_COUNT_THRESHOLD) {
      transaction.update(reference, { reportCount });
    } else {
      const hiddenReason = await readMajorityReason(transaction, reports, reason);
      await setPostStatus(context, transaction, post, {
        status: 'hidden',
        reportCount,
        hiddenBy: 'reports',
        hiddenReason,
      });
    }
    const report: PostReport = { postId, reporterId: uid, reason, createdAt: context.getNow().toISOString() };
    transaction.create(reports.doc(uid), report);
    recordUsage();
  });
  return {};
}
