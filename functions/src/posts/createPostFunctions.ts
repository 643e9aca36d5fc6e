import { CREATE_POST, DELETE_POST, REPORT_POST, UPDATE_POST } from '@fantail/domain';
import { onDocumentUpdated } from 'firebase-functions/v2/firestore';
import { createCallable } from '../common/createCallable';
import type { ContextGetter } from '../common/FunctionContext';
import { createPost } from './createPost';
import { deletePost } from './deletePost';
import { reportPost } from './reportPost';
import { updatePost } from './updatePost';
import { updatePostAuthor } from './updatePostAuthor';

const AUTHOR_FIELDS = ['displayName', 'avatarUrl'];

export function createPostFunctions(getContext: ContextGetter): Record<string, unknown> {
  return {
    [CREATE_POST.name]: createCallable(getContext, CREATE_POST, createPost),
    [UPDATE_POST.name]: createCallable(getContext, UPDATE_POST, updatePost),
    [DELETE_POST.name]: createCallable(getContext, DELETE_POST, deletePost),
    [REPORT_POST.name]: createCallable(getContext, REPORT_POST, reportPost),
    updatePostAuthor: onDocumentUpdated(
      { document: 'users/{uid}', retry: true },
      async ({ data, params }) => {
        const hasChanged = AUTHOR_FIELDS.some((field) => data?.before.get(field) !== data?.after.get(field));
        if (hasChanged) await updatePostAuthor(getContext(), params.uid);
      },
    ),
  };
}
