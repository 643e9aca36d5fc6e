import {
  applyCatalogOverlay,
  type Catalog,
  CATALOG_MANIFEST_PATH,
  type CatalogContent,
  type CatalogDifference,
  type CatalogManifest,
  catalogManifestSchema,
  catalogOverlaySchema,
  compareWithManifest,
  createCatalog,
  createCatalogOverlay,
  rebaseCatalogOverlay,
} from '@fantail/domain';
import { doc, onSnapshot, type DocumentSnapshot } from 'firebase/firestore';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreServices } from '../createCoreServices';
import { isNetworkError } from '../errors';
import { listenWithRetry } from '../network/listenWithRetry';
import { fetchCategories, fetchPublishedPlaces, MAX_PLACE_BATCH_SIZE } from './fetchCatalogEntries';
import { parseRecordValue, serializeRecord } from '../storage/storedRecord';

export const OVERLAY_FILE_PATH = 'catalog/overlay.json';
const SYNC_RETRY_DELAY_MS = 30_000;

interface CatalogState {
  catalog: Catalog;
  /** False until the stored overlay has been read. */
  isLoaded: boolean;
}

export interface CatalogService {
  store: StoreApi<CatalogState>;
}

/** Serves the bundled guide at once, and keeps it equal to the server's by listening to the manifest. */
export function createCatalogService(
  { connectivity, crashReporter, device, firebase, lifecycle }: CoreServices,
  bundledContent: CatalogContent,
): CatalogService {
  const store = createStore<CatalogState>(() => ({
    catalog: createCatalog(bundledContent),
    isLoaded: false,
  }));
  const runSerially = pLimit(1);
  let manifestSnapshot: DocumentSnapshot | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function publishChanges(changes: Partial<CatalogDifference>): void {
    const { catalog } = store.getState();
    const overlay = { changedPlaces: [], removedPlaceIds: [], categories: catalog.categories, ...changes };
    store.setState({ catalog: createCatalog(applyCatalogOverlay(catalog, overlay)) });
  }

  function saveOverlay(): Promise<void> {
    const overlay = createCatalogOverlay(bundledContent, store.getState().catalog);
    return device.fileStore.writeText(OVERLAY_FILE_PATH, serializeRecord(overlay));
  }

  function saveChanges(changes: Partial<CatalogDifference>): Promise<void> {
    publishChanges(changes);
    return saveOverlay();
  }

  /** Publishes each batch on arrival. The overlay is one file, so it is written once, also after a failure. */
  async function downloadPlaces(placeIds: string[]): Promise<void> {
    const initialCatalog = store.getState().catalog;
    try {
      for (let startIndex = 0; startIndex < placeIds.length; startIndex += MAX_PLACE_BATCH_SIZE) {
        const batchIds = placeIds.slice(startIndex, startIndex + MAX_PLACE_BATCH_SIZE);
        publishChanges({ changedPlaces: await fetchPublishedPlaces(firebase.firestore, batchIds) });
      }
    } finally {
      if (store.getState().catalog !== initialCatalog) await saveOverlay();
    }
  }

  async function restoreOverlay(): Promise<void> {
    const text = await device.fileStore.readText(OVERLAY_FILE_PATH);
    if (text === null) return;
    const overlay = catalogOverlaySchema.validateSync(parseRecordValue(text), { strict: true });
    publishChanges(rebaseCatalogOverlay(bundledContent, overlay));
  }

  async function applyManifest(manifest: CatalogManifest): Promise<void> {
    const { outdatedPlaceIds, removedPlaceIds, hasOutdatedCategories } = compareWithManifest(
      store.getState().catalog,
      manifest,
    );
    if (removedPlaceIds.length > 0) await saveChanges({ removedPlaceIds });
    if (hasOutdatedCategories) await saveChanges({ categories: await fetchCategories(firebase.firestore) });
    await downloadPlaces(outdatedPlaceIds);
  }

  async function synchronizeCatalog(): Promise<void> {
    clearTimeout(retryTimer);
    // A project whose catalog has not been imported has no manifest, and that must not remove the bundled places.
    if (!manifestSnapshot?.exists() || !connectivity.store.getState().isOnline) return;
    try {
      await applyManifest(catalogManifestSchema.validateSync(manifestSnapshot.data()));
    } catch (error) {
      if (isNetworkError(error)) retryTimer = setTimeout(scheduleSynchronization, SYNC_RETRY_DELAY_MS);
      else crashReporter.recordError(error);
    }
  }

  function scheduleSynchronization(): void {
    void runSerially(synchronizeCatalog);
  }

  function setManifestSnapshot(snapshot: DocumentSnapshot): void {
    if (snapshot.metadata.fromCache) return;
    manifestSnapshot = snapshot;
    scheduleSynchronization();
  }

  function subscribeToManifest(onError: (error: Error) => void): () => void {
    const reference = doc(firebase.firestore, CATALOG_MANIFEST_PATH);
    return onSnapshot(reference, { includeMetadataChanges: true }, setManifestSnapshot, onError);
  }

  runSerially(restoreOverlay)
    .catch(crashReporter.recordError)
    .finally(() => store.setState({ isLoaded: true }));
  connectivity.onResume(scheduleSynchronization);
  lifecycle.runAfterLaunch(() => lifecycle.onDispose(listenWithRetry(crashReporter, subscribeToManifest)));
  lifecycle.onDispose(() => {
    manifestSnapshot = undefined;
    clearTimeout(retryTimer);
  });

  return { store };
}
