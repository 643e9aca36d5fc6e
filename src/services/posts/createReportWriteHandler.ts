import { REPORT_POST, uuidField, type ReportPostRequest } from '@fantail/domain';
import { array } from 'yup';
import type { CoreServices } from '../createCoreServices';
import type { StoredQuery } from '../queries/StoredQuery';
import { getUserKey } from '../storage/storageKeys';
import type { WriteHandler } from '../writeQueue/WriteQueue';

const MAX_STORED_REPORT_COUNT = 500;

const postIdsSchema = array(uuidField).required();

/** The posts that the user has reported from this device. They are no longer shown to that user. */
export function getReportedPostIdsQuery(uid: string): StoredQuery<string[]> {
  return { key: getUserKey(uid, 'reportedPostIds'), schema: postIdsSchema };
}

export function createReportWriteHandler({
  callFunction,
  queryStore,
}: CoreServices): WriteHandler<ReportPostRequest> {
  return {
    name: 'postReports',
    schema: REPORT_POST.requestSchema,
    getDocumentKey: ({ postId }) => postId,
    describeWrite: () => 'Report a post',
    async sendWrite(report, { uid }) {
      await callFunction(REPORT_POST, report);
      await queryStore.updateValue(getReportedPostIdsQuery(uid), (postIds) =>
        [...(postIds ?? []), report.postId].slice(-MAX_STORED_REPORT_COUNT),
      );
    },
  };
}
