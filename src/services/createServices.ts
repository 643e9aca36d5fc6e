import { BUNDLED_CONTENT } from '../../content';
import { createAccountService, type AccountService } from './accounts/createAccountService';
import type { Adapters } from './Adapters';
import { createCarSpotService, type CarSpotService } from './carSpot/createCarSpotService';
import { createCatalogService, type CatalogService } from './catalog/createCatalogService';
import { createCoreServices, type CoreServices } from './createCoreServices';
import { createDownloadService, type DownloadService } from './downloads/createDownloadService';
import { createEditorService, type EditorService } from './editor/createEditorService';
import { createListService, type ListService } from './list/createListService';
import { createMediaStore, type MediaStore } from './media/createMediaStore';
import { createPhotoCache, type PhotoCache } from './photoCache/createPhotoCache';
import { deleteUnreferencedPhotos } from './photos/deleteUnreferencedPhotos';
import { createPostService, type PostService } from './posts/createPostService';
import { THEME_PREFERENCE_QUERY } from './preferences/themePreference';
import { createTripService, type TripService } from './trips/createTripService';

export interface Services extends CoreServices {
  accounts: AccountService;
  carSpot: CarSpotService;
  catalog: CatalogService;
  downloads: DownloadService;
  editor: EditorService;
  list: ListService;
  mediaStore: MediaStore;
  photoCache: PhotoCache;
  posts: PostService;
  trips: TripService;
}

export function createServices(adapters: Adapters): Services {
  const core = createCoreServices(adapters);
  const catalog = createCatalogService(core, BUNDLED_CONTENT);
  const mediaStore = createMediaStore(core);
  const photoCache = createPhotoCache(core);
  const trips = createTripService(core, mediaStore);
  // The first screen needs the theme, so its read starts before the first render.
  core.queryStore.loadValue(THEME_PREFERENCE_QUERY).catch(core.crashReporter.recordError);
  deleteUnreferencedPhotos(core).catch(core.crashReporter.recordError);
  return {
    ...core,
    accounts: createAccountService(core, mediaStore, photoCache),
    carSpot: createCarSpotService(core),
    catalog,
    downloads: createDownloadService(core, photoCache),
    editor: createEditorService(core, mediaStore),
    list: createListService(core, trips),
    mediaStore,
    photoCache,
    posts: createPostService(core, mediaStore),
    trips,
  };
}
