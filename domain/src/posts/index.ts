export {
  applyBlockWrites,
  blockedUserSchema,
  blockWriteSchema,
  type BlockedUser,
  type BlockWrite,
} from './blockedUsers';
export {
  CREATE_POST,
  DELETE_POST,
  REPORT_POST,
  UPDATE_POST,
  type CreatePostRequest,
  type DeletePostRequest,
  type ReportPostRequest,
  type UpdatePostRequest,
} from './postContracts';
export { matchesPostFilter, type PostFilter } from './postFilter';
export {
  isPostEditable,
  MAX_POST_PHOTO_COUNT,
  MAX_POST_TEXT_LENGTH,
  MAX_RATING,
  placeRatingSchema,
  postContentSchema,
  postKindField,
  postReportSchema,
  postSchema,
  REPORT_COUNT_THRESHOLD,
  REPORT_REASONS,
  reportReasonField,
  type PlaceRating,
  type Post,
  type PostContent,
  type PostKind,
  type PostReport,
  type ReportReason,
} from './postSchemas';
export {
  applyPostWrites,
  createPendingPost,
  postWriteSchema,
  type DisplayedPost,
  type PostQueueEntry,
  type PostWrite,
} from './postWrites';
