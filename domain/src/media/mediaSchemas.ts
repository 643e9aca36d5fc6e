import { array, number, object, string, tuple, type InferType } from 'yup';
import { emptySchema } from '../common';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

/** A random UUID followed by ".jpg". */
export const mediaKeyField = string()
  .required()
  .matches(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\.jpg$/, '${path} must be a lowercase UUID and ".jpg"');

/** A JPEG on the device (`path` is relative to the file store) and the key that it is uploaded under. */
export const pendingPhotoSchema = object({ path: string().required(), key: mediaKeyField });

const signedUploadSchema = object({
  url: string().required(),
  /** The name and value of each header that the PUT request must carry. */
  headers: array(tuple([string().required(), string().required()]).required()).required(),
});

export const CREATE_UPLOAD_URL = {
  name: 'createUploadUrl',
  requestSchema: object({
    key: mediaKeyField,
    byteCount: number().required().integer().min(1).max(MAX_PHOTO_BYTES, 'Photos can be up to 10 MB each'),
  }),
  /** `upload` is null when the bucket already holds the photo. */
  responseSchema: object({ upload: signedUploadSchema.nullable().defined() }),
};

export const DELETE_UPLOAD = {
  name: 'deleteUpload',
  requestSchema: object({ key: mediaKeyField }),
  responseSchema: emptySchema,
};

export type PendingPhoto = InferType<typeof pendingPhotoSchema>;
export type SignedUpload = InferType<typeof signedUploadSchema>;
export type CreateUploadUrlRequest = InferType<typeof CREATE_UPLOAD_URL.requestSchema>;
