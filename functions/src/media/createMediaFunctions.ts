import { CREATE_UPLOAD_URL, DELETE_UPLOAD } from '@fantail/domain';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { createCallable } from '../common/createCallable';
import type { ContextGetter } from '../common/FunctionContext';
import { createUploadUrl } from './createUploadUrl';
import { deleteUpload } from './deleteUpload';
import { removeUnattachedUploads } from './removeUnattachedUploads';

export function createMediaFunctions(getContext: ContextGetter): Record<string, unknown> {
  return {
    [CREATE_UPLOAD_URL.name]: createCallable(getContext, CREATE_UPLOAD_URL, createUploadUrl),
    [DELETE_UPLOAD.name]: createCallable(getContext, DELETE_UPLOAD, deleteUpload),
    removeUnattachedUploads: onSchedule({ schedule: 'every 60 minutes', timeoutSeconds: 540 }, () =>
      removeUnattachedUploads(getContext()),
    ),
  };
}
