import { array, object, type InferType } from 'yup';
import { createShallowArraySchema, dateTimeField, uuidField } from '../common';
import { selectLatestVersions, type CatalogContent } from './catalog';
import {
  categorySchema,
  placeSchema,
  type CatalogManifest,
  type Category,
  type Place,
} from './catalogSchemas';

/** The difference between the server's catalog and the one bundled with the app. */
export const catalogOverlaySchema = object({
  /** The latest `updatedAt` in the bundle that the overlay was computed against. */
  bundleUpdatedAt: dateTimeField,
  changedPlaces: createShallowArraySchema(placeSchema),
  removedPlaceIds: array(uuidField).required(),
  categories: array(categorySchema).required(),
});

type CatalogOverlay = InferType<typeof catalogOverlaySchema>;
export type CatalogDifference = Omit<CatalogOverlay, 'bundleUpdatedAt'>;

export interface ManifestDifference {
  outdatedPlaceIds: string[];
  removedPlaceIds: string[];
  hasOutdatedCategories: boolean;
}

function findOutdatedIds(entries: (Place | Category)[], updatedAtById: Record<string, string>): string[] {
  const localUpdatedAtById = new Map(entries.map((entry) => [entry.id, entry.updatedAt]));
  return Object.keys(updatedAtById).filter((id) => localUpdatedAtById.get(id) !== updatedAtById[id]);
}

export function compareWithManifest(content: CatalogContent, manifest: CatalogManifest): ManifestDifference {
  return {
    outdatedPlaceIds: findOutdatedIds(content.places, manifest.places),
    removedPlaceIds: content.places.map((place) => place.id).filter((id) => !(id in manifest.places)),
    hasOutdatedCategories:
      findOutdatedIds(content.categories, manifest.categories).length > 0 ||
      content.categories.some((category) => !(category.id in manifest.categories)),
  };
}

export function createCatalogOverlay(bundled: CatalogContent, current: CatalogContent): CatalogOverlay {
  const bundledUpdatedAtById = new Map(bundled.places.map((place) => [place.id, place.updatedAt]));
  const currentPlaceIds = new Set(current.places.map((place) => place.id));
  return {
    bundleUpdatedAt: [...bundled.places, ...bundled.categories]
      .map((entry) => entry.updatedAt)
      .reduce((latest, updatedAt) => (updatedAt > latest ? updatedAt : latest)),
    changedPlaces: current.places.filter((place) => bundledUpdatedAtById.get(place.id) !== place.updatedAt),
    removedPlaceIds: [...bundledUpdatedAtById.keys()].filter((id) => !currentPlaceIds.has(id)),
    categories: current.categories,
  };
}

/** Returns `overlay` with the entries that an app update has brought since, where they are the newer version. */
export function rebaseCatalogOverlay(bundled: CatalogContent, overlay: CatalogOverlay): CatalogDifference {
  function mergeEntries<Entry extends Place | Category>(
    overlayEntries: Entry[],
    bundledEntries: Entry[],
  ): Entry[] {
    const updatedEntries = bundledEntries.filter(({ updatedAt }) => updatedAt > overlay.bundleUpdatedAt);
    return selectLatestVersions([...overlayEntries, ...updatedEntries]);
  }

  return {
    changedPlaces: mergeEntries(overlay.changedPlaces, bundled.places),
    removedPlaceIds: overlay.removedPlaceIds,
    categories: mergeEntries(overlay.categories, bundled.categories),
  };
}

export function applyCatalogOverlay(base: CatalogContent, overlay: CatalogDifference): CatalogContent {
  const placesById = new Map([...base.places, ...overlay.changedPlaces].map((place) => [place.id, place]));
  overlay.removedPlaceIds.forEach((id) => placesById.delete(id));
  return { places: [...placesById.values()], categories: overlay.categories };
}
