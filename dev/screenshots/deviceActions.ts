import path from 'node:path';
import { GALLERY_REQUEST_QUERY } from '../../src/services/photos/galleryRequest';
import type { FakeLocationState } from '../fakes/createFakeLocationProvider';
import type { PreviewDriver } from './createPreviewDriver';

export function getIllustrationPath(slug: string): string {
  return path.join(__dirname, '../../src/assets/illustrations', `${slug}.webp`);
}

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
