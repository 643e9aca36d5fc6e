import { array, boolean, number, object, string, type InferType } from 'yup';
import { emailField, USER_ROLES, userSchema } from '../accounts';
import { emptySchema, revisionField, uidField, uuidField } from '../common';
import { postSchema, reportReasonField } from '../posts';

const userSummarySchema = userSchema.pick(['id', 'displayName', 'avatarUrl']);
const editorSummarySchema = userSummarySchema.shape({ email: string().defined() });

/** `reasons` has one element for each report since the post was last restored. */
const reportedPostSchema = object({ post: postSchema, reasons: array(reportReasonField).required() });

export const GET_MODERATION_QUEUE = {
  name: 'getModerationQueue',
  requestSchema: emptySchema,
  responseSchema: object({
    reportedPosts: array(reportedPostSchema).required(),
    /** The number of posts that await review and did not fit in `reportedPosts`. */
    omittedCount: number().required(),
    suspendedUsers: array(userSummarySchema).required(),
  }),
};

export const MODERATE_POST = {
  name: 'moderatePost',
  requestSchema: object({
    postId: uuidField,
    /** The revision that the editor reviewed. */
    revision: revisionField,
    /** The reason that the author is shown. Null restores the post. */
    hiddenReason: reportReasonField.nullable(),
  }),
  responseSchema: object({ post: postSchema }),
};

export const SET_USER_SUSPENSION = {
  name: 'setUserSuspension',
  requestSchema: object({ userId: uidField, isSuspended: boolean().required() }),
  responseSchema: emptySchema,
};

export const LIST_EDITORS = {
  name: 'listEditors',
  requestSchema: emptySchema,
  responseSchema: object({ editors: array(editorSummarySchema).required() }),
};

export const SET_USER_ROLE = {
  name: 'setUserRole',
  requestSchema: object({
    email: emailField.required('Enter an email address'),
    role: string().required().oneOf(USER_ROLES),
  }),
  responseSchema: LIST_EDITORS.responseSchema,
};

export type UserSummary = InferType<typeof userSummarySchema>;
export type EditorSummary = InferType<typeof editorSummarySchema>;
export type EditorList = InferType<typeof LIST_EDITORS.responseSchema>;
export type ReportedPost = InferType<typeof reportedPostSchema>;
export type ModerationQueue = InferType<typeof GET_MODERATION_QUEUE.responseSchema>;
export type ModeratePostRequest = InferType<typeof MODERATE_POST.requestSchema>;
export type SetUserSuspensionRequest = InferType<typeof SET_USER_SUSPENSION.requestSchema>;
export type SetUserRoleRequest = InferType<typeof SET_USER_ROLE.requestSchema>;

export function isAwaitingReview({ post }: ReportedPost): boolean {
  return post.reportCount > 0 && post.hiddenBy !== 'editor';
}

export function countPostsAwaitingReview({ reportedPosts, omittedCount }: ModerationQueue): number {
  return reportedPosts.filter(isAwaitingReview).length + omittedCount;
}
