import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreServices } from '../createCoreServices';
import { recordUnexpectedError } from '../errors';
import type { PhotoCache } from '../photoCache/createPhotoCache';
import { getWeatherQuery } from '../weather/weatherQuery';
import { downloadPackPhotos, type DownloadOutcome } from './downloadPackPhotos';
import { LIST_PACK_ID, type DownloadPack } from './downloadPacks';

const WEATHER_CONCURRENCY = 2;

export interface DownloadRun {
  pack: DownloadPack;
  status: 'running' | DownloadOutcome;
  /** The number of places with a fresh forecast. It is null for a region, and until the run ends. */
  forecastCount: number | null;
}

export interface DownloadService {
  /** Maps a pack id to its latest run since launch. Progress itself is in the photo cache's index. */
  store: StoreApi<Record<string, DownloadRun | undefined>>;
  /** Starts or resumes a download, and resolves when it ends. Photos that arrived are kept in every case. */
  startDownload(pack: DownloadPack): Promise<void>;
  cancelDownload(packId: string): void;
  deleteDownload(packId: string): Promise<void>;
}

export function createDownloadService(core: CoreServices, photoCache: PhotoCache): DownloadService {
  const { connectivity, crashReporter, lifecycle, queryStore } = core;
  const store = createStore<Record<string, DownloadRun | undefined>>(() => ({}));
  const controllersByPackId = new Map<string, AbortController>();
  const runSerially = pLimit(1);
  const limitWeatherRequest = pLimit(WEATHER_CONCURRENCY);

  async function refreshForecast(placeId: string, signal: AbortSignal): Promise<boolean> {
    if (signal.aborted) return false;
    try {
      await queryStore.refreshValue(getWeatherQuery(core, placeId));
      return true;
    } catch (error) {
      recordUnexpectedError(crashReporter, error);
      return false;
    }
  }

  async function refreshForecasts(pack: DownloadPack, signal: AbortSignal): Promise<number | null> {
    if (pack.id !== LIST_PACK_ID) return null;
    const results = await Promise.all(
      pack.placeIds.map((placeId) => limitWeatherRequest(refreshForecast, placeId, signal)),
    );
    return results.filter(Boolean).length;
  }

  async function startDownload(pack: DownloadPack): Promise<void> {
    if (store.getState()[pack.id]?.status === 'running') return;
    const controller = new AbortController();
    const { signal } = controller;
    controllersByPackId.set(pack.id, controller);
    store.setState({ [pack.id]: { pack, status: 'running', forecastCount: null } });
    try {
      const [status, forecastCount] = await Promise.all([
        runSerially(downloadPackPhotos, photoCache, pack, signal),
        refreshForecasts(pack, signal),
        photoCache.unpinOtherPhotos(pack.id, pack.photoUrls),
      ]);
      if (!signal.aborted) store.setState({ [pack.id]: { pack, status, forecastCount } });
    } catch (error) {
      cancelDownload(pack.id);
      throw error;
    }
  }

  function cancelDownload(packId: string): void {
    const run = store.getState()[packId];
    controllersByPackId.get(packId)?.abort();
    if (run) store.setState({ [packId]: { ...run, status: 'cancelled' } });
  }

  connectivity.onResume(() => {
    for (const run of Object.values(store.getState()))
      if (run?.status === 'interrupted') startDownload(run.pack).catch(crashReporter.recordError);
  });
  lifecycle.onDispose(() => controllersByPackId.forEach((controller) => controller.abort()));

  return {
    store,
    startDownload,
    cancelDownload,
    async deleteDownload(packId) {
      cancelDownload(packId);
      await photoCache.deletePackPhotos(packId);
      store.setState({ [packId]: undefined });
    },
  };
}
