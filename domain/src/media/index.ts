export {
  CREATE_UPLOAD_URL,
  DELETE_UPLOAD,
  MAX_PHOTO_BYTES,
  mediaKeyField,
  pendingPhotoSchema,
  type CreateUploadUrlRequest,
  type PendingPhoto,
  type SignedUpload,
} from './mediaSchemas';
