import { array, number, object, string, type InferType } from 'yup';
import { dateTimeField, revisionField, uidField, uuidField } from '../common';
import { mediaKeyField } from '../media';

const POST_KINDS = ['tip', 'thing_to_do', 'photo', 'recommendation'] as const;
export const REPORT_REASONS = ['spam', 'abusive', 'unsafe', 'privacy', 'other'] as const;
export const MAX_POST_TEXT_LENGTH = 1000;
export const MAX_POST_PHOTO_COUNT = 5;
export const MAX_RATING = 5;
export const REPORT_COUNT_THRESHOLD = 3;

const MIN_POST_TEXT_LENGTH = 10;
const POST_EDIT_WINDOW_MS = 24 * 3_600_000;
const RATING_MESSAGE = `Choose 1 to ${MAX_RATING} stars`;

export const postKindField = string().required().oneOf(POST_KINDS);
export const reportReasonField = string().required('Choose a reason').oneOf(REPORT_REASONS);

/** The rules of the Contribute form and of the server. On the form, `photoKeys` holds file paths. */
export const postContentSchema = object({
  kind: postKindField,
  text: string()
    .defined()
    .trim()
    .max(MAX_POST_TEXT_LENGTH, `Keep it to ${MAX_POST_TEXT_LENGTH} characters`)
    .test(
      'min',
      `Write at least ${MIN_POST_TEXT_LENGTH} characters`,
      (text, { parent }) => text.length >= MIN_POST_TEXT_LENGTH || (text === '' && parent.kind === 'photo'),
    ),
  rating: number()
    .defined()
    .nullable()
    .when('kind', ([kind], schema) =>
      kind === 'recommendation'
        ? schema
            .required(RATING_MESSAGE)
            .integer(RATING_MESSAGE)
            .min(1, RATING_MESSAGE)
            .max(MAX_RATING, RATING_MESSAGE)
        : schema.transform(() => null),
    ),
  photoKeys: array(string().required())
    .required()
    .max(MAX_POST_PHOTO_COUNT, `Add up to ${MAX_POST_PHOTO_COUNT} photos`)
    .test('unique', 'Add each photo only once', (keys) => new Set(keys).size === keys.length)
    .when('kind', ([kind], schema) => (kind === 'photo' ? schema.min(1, 'Add at least one photo') : schema)),
});

/** A `posts/{id}` document. The status "pending" exists only on the device. */
export const postSchema = object({
  id: uuidField,
  userId: uidField,
  placeId: uuidField,
  kind: postKindField,
  text: string().defined(),
  rating: number().defined().nullable(),
  photoKeys: array(mediaKeyField).required(),
  status: string()
    .required()
    .oneOf(['pending', 'visible', 'hidden'] as const),
  /** The number of reports since the post was created or last restored. */
  reportCount: number().required(),
  /** "reports" means that the post waits for an editor's decision. */
  hiddenBy: string()
    .defined()
    .oneOf(['reports', 'editor'] as const)
    .nullable(),
  hiddenReason: reportReasonField.nullable(),
  authorName: string().defined(),
  authorAvatarUrl: string().defined().nullable(),
  createdAt: dateTimeField,
  editedAt: dateTimeField.nullable(),
  /** Orders the author's edits, so that an edit that commits late cannot replace a newer one. */
  revision: revisionField,
});

/** A `posts/{postId}/reports/{reporterId}` document. */
export const postReportSchema = object({
  postId: uuidField,
  reporterId: uidField,
  reason: reportReasonField,
  createdAt: dateTimeField,
});

/** A `placeRatings/{placeId}` document: the totals of each user's newest visible recommendation. */
export const placeRatingSchema = object({ ratingCount: number().required(), ratingSum: number().required() });

export type PostKind = (typeof POST_KINDS)[number];
export type ReportReason = (typeof REPORT_REASONS)[number];
export type PostContent = InferType<typeof postContentSchema>;
export type Post = InferType<typeof postSchema>;
export type PostReport = InferType<typeof postReportSchema>;
export type PlaceRating = InferType<typeof placeRatingSchema>;

/** The edit window starts when the server accepts the post, so a pending post is always editable. */
export function isPostEditable(
  { status, createdAt }: Pick<Post, 'status' | 'createdAt'>,
  now: Date,
): boolean {
  return status === 'pending' || now.getTime() - Date.parse(createdAt) <= POST_EDIT_WINDOW_MS;
}
