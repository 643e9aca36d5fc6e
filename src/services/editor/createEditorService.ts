import {
  MODERATE_POST,
  SET_USER_ROLE,
  SET_USER_SUSPENSION,
  type ModerationQueue,
  type ReportedPost,
  type ReportReason,
  type SetUserRoleRequest,
  type UserSummary,
} from '@fantail/domain';
import type { CoreServices } from '../createCoreServices';
import { RejectionError } from '../errors';
import type { MediaStore } from '../media/createMediaStore';
import { createCatalogEditor, type CatalogEditor } from './createCatalogEditor';
import { getEditorQueries } from './editorQueries';

export interface EditorService extends CatalogEditor {
  /** A `hiddenReason` of null restores the post. */
  moderatePost(reportedPost: ReportedPost, hiddenReason: ReportReason | null): Promise<void>;
  setUserSuspension(user: UserSummary, isSuspended: boolean): Promise<void>;
  setUserRole(request: SetUserRoleRequest): Promise<void>;
}

export function createEditorService(core: CoreServices, mediaStore: MediaStore): EditorService {
  const { callFunction, queryStore, session } = core;
  const getQueries = () => getEditorQueries(core, session.requireUid());

  function updateQueue(getChanges: (queue: ModerationQueue) => Partial<ModerationQueue>): Promise<void> {
    return queryStore.updateValue(
      getQueries().moderationQueue,
      (queue) => queue && { ...queue, ...getChanges(queue) },
    );
  }

  return {
    ...createCatalogEditor(core, mediaStore),
    async moderatePost({ post: { id: postId, revision }, reasons }, hiddenReason) {
      try {
        const { post } = await callFunction(MODERATE_POST, { postId, revision, hiddenReason });
        await updateQueue(({ reportedPosts }) => ({
          reportedPosts: reportedPosts.map((entry) => (entry.post.id === postId ? { post, reasons } : entry)),
        }));
      } catch (error) {
        // The server refuses when the author has edited or deleted the post, so the stored copy is outdated.
        if (error instanceof RejectionError) queryStore.invalidateValues(getQueries().moderationQueue.key);
        throw error;
      }
    },
    async setUserSuspension(user, isSuspended) {
      await callFunction(SET_USER_SUSPENSION, { userId: user.id, isSuspended });
      await updateQueue(({ suspendedUsers }) => {
        const otherUsers = suspendedUsers.filter(({ id }) => id !== user.id);
        return { suspendedUsers: isSuspended ? [user, ...otherUsers] : otherUsers };
      });
    },
    async setUserRole(request) {
      const editorList = await callFunction(SET_USER_ROLE, request);
      await queryStore.updateValue(getQueries().editors, () => editorList);
    },
  };
}
