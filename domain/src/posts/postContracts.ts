import { array, object, type InferType } from 'yup';
import { emptySchema, revisionField, uuidField } from '../common';
import { mediaKeyField } from '../media';
import { MAX_POST_PHOTO_COUNT, postContentSchema, postSchema, reportReasonField } from './postSchemas';

const postVersionSchema = postContentSchema
  .shape({ id: uuidField, revision: revisionField })
  .test('photoKeys', 'photoKeys must contain only media keys', ({ photoKeys }) =>
    array(mediaKeyField).isValidSync(photoKeys),
  );

export const CREATE_POST = {
  name: 'createPost',
  requestSchema: postVersionSchema.shape({ placeId: uuidField }),
  /** `post` is null when its author has already deleted it. */
  responseSchema: object({ post: postSchema.nullable().defined() }),
};

export const UPDATE_POST = {
  name: 'updatePost',
  requestSchema: postVersionSchema,
  responseSchema: object({ post: postSchema }),
};

export const DELETE_POST = {
  name: 'deletePost',
  requestSchema: object({
    id: uuidField,
    /** The keys of photos that may have been uploaded for the post but not attached to it. */
    unsentPhotoKeys: array(mediaKeyField).max(MAX_POST_PHOTO_COUNT).default([]),
  }),
  responseSchema: emptySchema,
};

export const REPORT_POST = {
  name: 'reportPost',
  requestSchema: object({ postId: uuidField, reason: reportReasonField }),
  responseSchema: emptySchema,
};

export type CreatePostRequest = InferType<typeof CREATE_POST.requestSchema>;
export type UpdatePostRequest = InferType<typeof UPDATE_POST.requestSchema>;
export type DeletePostRequest = InferType<typeof DELETE_POST.requestSchema>;
export type ReportPostRequest = InferType<typeof REPORT_POST.requestSchema>;
