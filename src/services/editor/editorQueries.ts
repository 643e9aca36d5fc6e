import {
  categorySchema,
  GET_MODERATION_QUEUE,
  LIST_CATEGORIES,
  LIST_DRAFT_PLACES,
  LIST_EDITORS,
  placeEditSchema,
  placeSchema,
  type Category,
  type EditorList,
  type ModerationQueue,
  type Place,
  type PlaceEdit,
  type Validator,
} from '@fantail/domain';
import { array } from 'yup';
import type { CoreServices } from '../createCoreServices';
import type { FetchedQuery, StoredQuery } from '../queries/StoredQuery';
import { getCacheKey, getUserKey } from '../storage/storageKeys';

const STALE_TIME_MS = 10_000;

const placesSchema = array(placeSchema).required();
const categoriesSchema = array(categorySchema).required();
const placeEditsSchema = array(placeEditSchema).required();

export interface EditorQueries {
  categories: FetchedQuery<Category[]>;
  /** Until its next refresh it also holds the places that this phone published, which the catalog gets later. */
  drafts: FetchedQuery<Place[]>;
  editors: FetchedQuery<EditorList>;
  moderationQueue: FetchedQuery<ModerationQueue>;
  /** The place forms with unsaved changes. */
  placeEdits: StoredQuery<PlaceEdit[]>;
}

export function getEditorQueries({ callFunction }: CoreServices, uid: string): EditorQueries {
  function createQuery<Value>(
    name: string,
    schema: Validator<Value>,
    fetchValue: () => Promise<Value>,
  ): FetchedQuery<Value> {
    return {
      key: getCacheKey(getUserKey(uid, `editor/${name}`)),
      schema,
      fetchValue,
      staleTimeMs: STALE_TIME_MS,
    };
  }

  return {
    categories: createQuery(
      'categories',
      categoriesSchema,
      async () => (await callFunction(LIST_CATEGORIES, {})).categories,
    ),
    drafts: createQuery(
      'drafts',
      placesSchema,
      async () => (await callFunction(LIST_DRAFT_PLACES, {})).places,
    ),
    editors: createQuery('editors', LIST_EDITORS.responseSchema, () => callFunction(LIST_EDITORS, {})),
    moderationQueue: createQuery('moderationQueue', GET_MODERATION_QUEUE.responseSchema, () =>
      callFunction(GET_MODERATION_QUEUE, {}),
    ),
    placeEdits: {
      key: getUserKey(uid, 'editor/placeEdits'),
      // An unfinished form breaks the validation rules, so only its types are checked.
      schema: { validateSync: (value) => placeEditsSchema.cast(value) },
    },
  };
}
