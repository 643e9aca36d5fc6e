import { seedListItems } from '../../seed/seedListItems';
import { serveCatalogPhotos } from '../deviceActions';
import type { ScenariosByName } from '../Scenario';

export const SCENARIOS: ScenariosByName = {
  async list(driver) {
    await driver.openApp('/downloads');
    await driver.captureScreen('downloads-empty');
    const host = await serveCatalogPhotos(driver);
    const { uid } = await driver.signIn();
    await seedListItems(driver.admin, uid, ['milford-sound', 'cathedral-cove', 'taranaki-maunga']);
    await driver.pressControl('Download My List');
    await driver.page.getByText('Weather updated').waitFor({ timeout: 90_000 });

    host.nextStatuses = [200, 200, 200, 200, 200, 200, 'stall'];
    await driver.pressControl('Download Northland');
    await driver.captureAfterText(/^6 of/, 'downloads-running');
    await driver.pressControl('Cancel Northland');

    host.nextStatuses = [404, 404];
    await driver.pressControl('Download Auckland');
    await driver.captureAfterText('no longer available', 'downloads-dead-urls');
    await driver.captureAfterPress('Delete Auckland', 'downloads-delete');
    await driver.pressControl('Delete photos');
    await driver.scrollToText('Clear viewed photos');
    await driver.captureScreen('downloads-viewed');
  },

  async failures(driver) {
    await driver.openApp('/downloads');
    const host = await serveCatalogPhotos(driver);
    host.nextStatuses = [200, 200, 200, 200, 500, 500, 500];
    await driver.pressControl('Download Northland');
    await driver.waitForText('The connection dropped');
    await driver.page.evaluate(() => {
      window.preview.services.device.fileStore.getFreeByteCount = async () => 0;
    });
    await driver.pressControl('Download Auckland');
    await driver.captureAfterText('out of space', 'downloads-failures');
    await driver.setOffline(true);
    await driver.captureAfterPress('Resume Northland', 'downloads-offline');
  },

  async rateLimit(driver) {
    await driver.openApp('/downloads');
    const host = await serveCatalogPhotos(driver);
    host.nextStatuses = [200, 200, 429];
    await driver.pressControl('Download Northland');
    await driver.scrollToText('The photo library is busy', 200);
    await driver.captureScreen('downloads-rate-limited');
    await driver.page.evaluate(() => window.preview.services.photoCache.store.setState({ isLoaded: false }));
    await driver.captureScreen('downloads-loading');
  },
};
