import {
  createPlaceEdit,
  DELETE_CATEGORY,
  DELETE_DRAFT_PLACE,
  GET_LATEST_PLACE,
  hasPlaceChanges,
  REORDER_CATEGORIES,
  SAVE_CATEGORY,
  SAVE_PLACE,
  selectLatestVersions,
  type CategoryList,
  type Place,
  type PlaceEdit,
  type SaveCategoryRequest,
} from '@fantail/domain';
import type { CoreServices } from '../createCoreServices';
import type { MediaStore } from '../media/createMediaStore';
import { uploadPhotos } from '../media/uploadPhotos';
import { upsertItem } from '../queries/upsertItem';
import { getEditorQueries } from './editorQueries';

export interface CatalogEditor {
  /** Resolves with the stored form, or with one for the latest known version. An unknown id starts a new place. */
  openPlaceEdit(placeId: string, publishedPlaces: Place[]): Promise<PlaceEdit>;
  /** Keeps the form on the device while it has unsaved changes. */
  storePlaceEdit(edit: PlaceEdit): Promise<void>;
  /** Removes the stored form, unless it has changed since `edit`. */
  removePlaceEdit(edit: PlaceEdit): Promise<void>;
  /** Resolves with null when the place has been deleted. */
  fetchLatestPlace(placeId: string): Promise<Place | null>;
  savePlace(edit: PlaceEdit): Promise<Place>;
  deleteDraftPlace(edit: PlaceEdit): Promise<void>;
  saveCategory(request: SaveCategoryRequest): Promise<void>;
  deleteCategory(categoryId: string): Promise<void>;
  reorderCategories(categoryIds: string[]): Promise<void>;
}

export function createCatalogEditor(core: CoreServices, mediaStore: MediaStore): CatalogEditor {
  const { callFunction, queryStore, session } = core;
  const getQueries = () => getEditorQueries(core, session.requireUid());

  function removePlaceEdit({ placeId, revision }: PlaceEdit): Promise<void> {
    return queryStore.updateValue(getQueries().placeEdits, (edits) =>
      (edits ?? []).filter((edit) => edit.placeId !== placeId || edit.revision > revision),
    );
  }

  function cachePlace(placeId: string, place: Place | null): Promise<void> {
    return queryStore.updateValue(getQueries().drafts, (places) =>
      place ? upsertItem(places, place) : (places ?? []).filter(({ id }) => id !== placeId),
    );
  }

  function cacheCategories({ categories }: CategoryList): Promise<void> {
    return queryStore.updateValue(getQueries().categories, () => categories);
  }

  return {
    removePlaceEdit,
    async openPlaceEdit(placeId, publishedPlaces) {
      const storedEdits = await queryStore.loadValue(getQueries().placeEdits);
      const storedEdit = storedEdits?.find((edit) => edit.placeId === placeId);
      if (storedEdit) return storedEdit;
      const drafts = (await queryStore.loadValue(getQueries().drafts)) ?? [];
      const place = selectLatestVersions([...publishedPlaces, ...drafts]).find(({ id }) => id === placeId);
      return createPlaceEdit(placeId, place ?? null, core.device.createUuid());
    },
    async storePlaceEdit(edit) {
      await queryStore.updateValue(getQueries().placeEdits, (edits) => {
        const otherEdits = (edits ?? []).filter(({ placeId }) => placeId !== edit.placeId);
        return hasPlaceChanges(edit) ? [edit, ...otherEdits] : otherEdits;
      });
    },
    async fetchLatestPlace(placeId) {
      const { place } = await callFunction(GET_LATEST_PLACE, { placeId });
      await cachePlace(placeId, place);
      return place;
    },
    async savePlace(edit) {
      const { baseStatus, baseValues, ...request } = edit;
      await uploadPhotos(
        mediaStore,
        edit.values.photos.flatMap(({ upload }) => upload ?? []),
      );
      const { place } = await callFunction(SAVE_PLACE, request);
      await cachePlace(place.id, place);
      await removePlaceEdit(edit);
      return place;
    },
    async deleteDraftPlace(edit) {
      const { placeId, baseUpdatedAt } = edit;
      await callFunction(DELETE_DRAFT_PLACE, { placeId, baseUpdatedAt });
      await cachePlace(placeId, null);
      await removePlaceEdit(edit);
    },
    saveCategory: (request) => callFunction(SAVE_CATEGORY, request).then(cacheCategories),
    deleteCategory: (categoryId) => callFunction(DELETE_CATEGORY, { categoryId }).then(cacheCategories),
    reorderCategories: (categoryIds) =>
      callFunction(REORDER_CATEGORIES, { categoryIds }).then(cacheCategories),
  };
}
