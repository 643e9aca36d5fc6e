export type PhotoSize = 'card' | 'full';

const WIKIMEDIA_ORIGIN_PATTERN = /^https:\/\/(upload|thumb)\.wikimedia\.org\//;
/** Matches the width at the start of the last path segment of a thumbnail URL. */
const THUMBNAIL_WIDTH_PATTERN = /^([^?#]*\/thumb\/[^?#]*\/)(\d+)(?=px-[^/?#]*(?:[?#]|$))/;

/** The widths that Wikimedia serves, largest first. It refuses any other. */
const THUMBNAIL_WIDTHS_PX: Record<PhotoSize, number[]> = {
  card: [500, 330, 250],
  full: [1280, 960, 500, 330, 250],
};

const HASH_BASE = 251;
/** The largest prime below 2^45, so that each step of the hash is an exact integer. */
const HASH_MODULUS = 2 ** 45 - 55;

/** Memoized, because each change of the index looks up every mounted photo again. */
const photoIdsByUrl: Record<PhotoSize, Map<string, string>> = { card: new Map(), full: new Map() };

export function isWikimediaUrl(url: string): boolean {
  return WIKIMEDIA_ORIGIN_PATTERN.test(url);
}

/** Returns the URL to request for `size`. A thumbnail is never widened, since its original can be no wider. */
export function getSizedPhotoUrl(url: string, size: PhotoSize): string {
  if (!isWikimediaUrl(url)) return url;
  return url.replace(THUMBNAIL_WIDTH_PATTERN, (_match, prefix: string, storedWidth: string) => {
    const width = THUMBNAIL_WIDTHS_PX[size].find((widthPx) => widthPx <= Number(storedWidth));
    return `${prefix}${width ?? storedWidth}`;
  });
}

function hashText(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index++)
    hash = (hash * HASH_BASE + text.charCodeAt(index)) % HASH_MODULUS;
  return hash.toString(36);
}

/** Returns a hash of the sized URL, because the URL can be longer than a file name may be. */
export function getPhotoId(url: string, size: PhotoSize): string {
  const id = photoIdsByUrl[size].get(url) ?? hashText(getSizedPhotoUrl(url, size));
  photoIdsByUrl[size].set(url, id);
  return id;
}
