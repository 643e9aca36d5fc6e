import {
  DELETE_CATEGORY,
  DELETE_DRAFT_PLACE,
  GET_LATEST_PLACE,
  GET_MODERATION_QUEUE,
  LIST_CATEGORIES,
  LIST_DRAFT_PLACES,
  LIST_EDITORS,
  MODERATE_POST,
  REORDER_CATEGORIES,
  SAVE_CATEGORY,
  SAVE_PLACE,
  SET_USER_ROLE,
  SET_USER_SUSPENSION,
  type CallableContract,
} from '@fantail/domain';
import { requireEditor } from '../common/authorization';
import { createCallable } from '../common/createCallable';
import type { ContextGetter, FunctionContext } from '../common/FunctionContext';
import { getLatestPlace, listCategories, listDraftPlaces } from './catalogReads';
import { deleteCategory, reorderCategories, saveCategory } from './categoryWrites';
import { deleteDraftPlace } from './deleteDraftPlace';
import { getModerationQueue } from './getModerationQueue';
import { moderatePost } from './moderatePost';
import { savePlace } from './savePlace';
import { setUserSuspension } from './setUserSuspension';
import { listEditors, setUserRole } from './userRoles';

export function createEditorFunctions(getContext: ContextGetter): Record<string, unknown> {
  /** Returns the name and the callable, which runs `handler` only for an editor. */
  function createEntry<Request, Response>(
    contract: CallableContract<Request, Response>,
    handler: (context: FunctionContext, request: Request, editorUid: string) => Promise<NoInfer<Response>>,
  ): [string, unknown] {
    const callable = createCallable(getContext, contract, async (context, { data, caller }) =>
      handler(context, data, await requireEditor(context, caller)),
    );
    return [contract.name, callable];
  }

  return Object.fromEntries([
    createEntry(LIST_DRAFT_PLACES, listDraftPlaces),
    createEntry(GET_LATEST_PLACE, getLatestPlace),
    createEntry(SAVE_PLACE, savePlace),
    createEntry(DELETE_DRAFT_PLACE, deleteDraftPlace),
    createEntry(LIST_CATEGORIES, listCategories),
    createEntry(SAVE_CATEGORY, saveCategory),
    createEntry(DELETE_CATEGORY, deleteCategory),
    createEntry(REORDER_CATEGORIES, reorderCategories),
    createEntry(GET_MODERATION_QUEUE, getModerationQueue),
    createEntry(MODERATE_POST, moderatePost),
    createEntry(SET_USER_SUSPENSION, setUserSuspension),
    createEntry(LIST_EDITORS, listEditors),
    createEntry(SET_USER_ROLE, setUserRole),
  ]);
}
