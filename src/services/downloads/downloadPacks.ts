import { summarizeRegions, type Place } from '@fantail/domain';
import { selectPackPhotos, sumByteCounts, type PhotoIndex } from '../photoCache/photoIndex';
import { getPhotoId } from '../photoCache/photoUrls';

export const LIST_PACK_ID = 'list';

/** An assumed size for a JPEG that is 960 px wide. Hosts report a size only with the file. */
const ESTIMATED_PHOTO_BYTES = 200_000;

/** The photos that are downloaded and deleted together: those of the list or of one region. */
export interface DownloadPack {
  id: string;
  title: string;
  coverPlace: Place | undefined;
  placeIds: string[];
  /** Each place's lead photo comes first, so that an interrupted download still covers every place. */
  photoUrls: string[];
}

export interface PackProgress {
  storedCount: number;
  totalCount: number;
  storedByteCount: number;
  estimatedRemainingByteCount: number;
}

function getPackContent(places: Place[]): Pick<DownloadPack, 'placeIds' | 'photoUrls'> {
  const leadUrls = places.flatMap(({ photoUrls }) => photoUrls.slice(0, 1));
  return {
    placeIds: [...new Set(places.map(({ id }) => id))],
    photoUrls: [...new Set([...leadUrls, ...places.flatMap(({ photoUrls }) => photoUrls)])],
  };
}

export function createListPack(places: Place[]): DownloadPack {
  return { id: LIST_PACK_ID, title: 'My List', coverPlace: places[0], ...getPackContent(places) };
}

export function createRegionPacks(places: Place[]): DownloadPack[] {
  return summarizeRegions(places).map(({ region, coverPlace }) => ({
    id: `region/${region}`,
    title: region,
    coverPlace,
    ...getPackContent(places.filter((place) => place.region === region)),
  }));
}

export function calculatePackProgress({ id, photoUrls }: DownloadPack, index: PhotoIndex): PackProgress {
  const photos = photoUrls.map((url) => index.get(getPhotoId(url, 'full')));
  return {
    storedCount: photos.filter((photo) => photo?.packIds.includes(id)).length,
    totalCount: photos.length,
    storedByteCount: sumByteCounts(selectPackPhotos(index, id)),
    estimatedRemainingByteCount: photos.filter((photo) => !photo).length * ESTIMATED_PHOTO_BYTES,
  };
}
