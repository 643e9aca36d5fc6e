export const COMMONS_MEDIA_ORIGINS = ['https://upload.wikimedia.org', 'https://thumb.wikimedia.org'];

const FILE_PATH_PATTERN = /^\/wikipedia\/commons\/(?:thumb\/)?[0-9a-f]\/[0-9a-f]{2}\/([^/]+)/;

/** Returns the name of the Commons file that `photoUrl` links to, or null when the photo is hosted elsewhere. */
export function getCommonsFileName(photoUrl: string): string | null {
  const { origin, pathname } = new URL(photoUrl);
  const encodedName = COMMONS_MEDIA_ORIGINS.includes(origin) && FILE_PATH_PATTERN.exec(pathname)?.[1];
  return encodedName ? decodeURIComponent(encodedName).replaceAll('_', ' ') : null;
}
