import { BUNDLED_CONTENT } from '../../content';
import { getSizedPhotoUrl } from '../../src/services/photoCache/photoUrls';
import { GALLERY_REQUEST_QUERY } from '../../src/services/photos/galleryRequest';
import type { FakeLocationState } from '../fakes/createFakeLocationProvider';
import { getIllustrationPath } from '../seed/storeSamplePhoto';
import type { PreviewDriver } from './createPreviewDriver';

/** Presses the control that opens the gallery, and selects the illustrations of the places with `slugs`. */
export async function pickGalleryPhotos(
  driver: PreviewDriver,
  slugs: string[],
  controlName = 'Gallery',
): Promise<void> {
  const [fileChooser] = await Promise.all([
    driver.page.waitForEvent('filechooser'),
    driver.pressControl(controlName),
  ]);
  await fileChooser.setFiles(slugs.map(getIllustrationPath));
  await driver.page.waitForFunction(
    (requestKey) =>
      localStorage.getItem(requestKey) === null &&
      window.preview.services.queryStore.queryClient.isMutating() === 0,
    GALLERY_REQUEST_QUERY.key,
  );
}

/** Changes the simulated sensors, and then returns the app to the foreground so that it reads the permission. */
export function setLocationState(driver: PreviewDriver, state: Partial<FakeLocationState>): Promise<void> {
  return driver.page.evaluate((pageState) => {
    window.previewLocation.setState(pageState);
    window.dispatchEvent(new Event('focus'));
  }, state);
}

interface PhotoHost {
  /** The statuses of the next full-size requests, after which each request succeeds. */
  nextStatuses: (number | 'stall')[];
}

/** Answers each request for a place's photo with that place's illustration, until the page is reloaded. */
export async function serveCatalogPhotos({ page }: PreviewDriver): Promise<PhotoHost> {
  const host: PhotoHost = { nextStatuses: [] };
  await page.route(/\/catalog-photo\?/, async (route) => {
    const url = new URL(route.request().url()).searchParams.get('url') ?? '';
    const cardUrl = getSizedPhotoUrl(url, 'card');
    const place = BUNDLED_CONTENT.places.find(({ photoUrls }) =>
      photoUrls.some((photoUrl) => getSizedPhotoUrl(photoUrl, 'card') === cardUrl),
    );
    const status = url === cardUrl ? 200 : (host.nextStatuses.shift() ?? 200);
    if (status !== 'stall')
      await route.fulfill({
        status,
        headers: status === 429 ? { 'Retry-After': '600' } : {},
        path: getIllustrationPath(place?.illustrationId ?? 'milford-sound'),
      });
  });
  await page.evaluate(() => {
    const { device } = window.preview.services;
    const { fetchUrl } = device;
    device.fetchUrl = (url, options) =>
      fetchUrl(
        url.startsWith('https:') ? `${location.origin}/catalog-photo?${new URLSearchParams({ url })}` : url,
        options,
      );
    window.dispatchEvent(new Event('focus'));
  });
  return host;
}
