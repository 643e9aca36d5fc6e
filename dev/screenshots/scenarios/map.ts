import { seedListItems } from '../../seed/seedListItems';
import type { PreviewDriver } from '../createPreviewDriver';
import type { ScenariosByName } from '../Scenario';

const VISIT_TIME = '2027-01-04T00:00:00.000Z';

async function selectPlace(driver: PreviewDriver, name: string | RegExp): Promise<void> {
  await driver.pressControl(/^\d+ places$/);
  while ((await driver.findControl(name, 'radio').count()) === 0) {
    await driver.page.getByTestId('pinList').evaluate((list) => (list.scrollTop += list.clientHeight));
    await driver.page.waitForTimeout(200);
  }
  await driver.pressControl(name, 'radio');
}

async function increaseZoom(driver: PreviewDriver, levelCount: number): Promise<void> {
  for (let level = 0; level < levelCount; level++) await driver.pressControl('Zoom in');
}

export const SCENARIOS: ScenariosByName = {
  async browse(driver) {
    await driver.openApp('/map');
    await driver.captureScreen('map');
    await selectPlace(driver, /^Milford Sound/);
    await driver.setOffline(true);
    await driver.captureScreen('map-preview-offline');
    await driver.pressControl('Close preview');
    await driver.captureAfterPress('National Parks', 'map-category');
    await driver.pressControl('All');
    await driver.captureAfterPress(/^\d\d places near/, 'map-cluster-expanded');
    await increaseZoom(driver, 1);
    await driver.captureScreen('map-zoomed');
  },

  async location(driver) {
    const { page } = driver;
    await driver.openApp('/map');
    await page.evaluate(() => window.previewLocation.setState({ promptResult: 'denied' }));
    await driver.captureAfterPress('Show my location', 'map-location-denied');
    await page.evaluate(() =>
      window.previewLocation.setState({
        access: 'precise',
        position: { lat: -36.95, lng: 174.55, accuracyM: 8 },
      }),
    );
    await driver.openApp('/map');
    await driver.pressControl('Find My Car');
    await driver.pressControl('Save Spot');
    await driver.findControl(/^Navigate/).waitFor();
    await page.evaluate(() =>
      window.previewLocation.setState({ position: { lat: -36.72, lng: 174.7, accuracyM: 8 } }),
    );
    await driver.openApp('/map');
    await driver.captureAfterPress('Show my location', 'map-user-and-car');
    // The pan starts clear of every marker, because a browser clicks the element that a drag starts and ends on.
    await page.mouse.move(10, 170);
    await page.mouse.down();
    await page.mouse.move(70, 270, { steps: 6 });
    await driver.captureScreen('map-during-pan');
    await page.mouse.up();
    await driver.pressControl('Show my location');
    await increaseZoom(driver, 2);
    await driver.captureScreen('map-close-up');
  },

  async list(driver) {
    await driver.openApp('/map');
    await driver.captureAfterPress('My List', 'map-list-empty');
    const { uid } = await driver.signIn();
    await seedListItems(driver.admin, uid, [
      'milford-sound',
      'cathedral-cove',
      { slug: 'westland-tai-poutini-national-park', doneAt: VISIT_TIME },
      { slug: 'abel-tasman-national-park', doneAt: VISIT_TIME },
      { slug: 'taranaki-maunga', doneAt: VISIT_TIME },
    ]);
    await driver.captureAfterPress('5 places', 'map-place-list');
    await driver.pressControl(/^Westland/, 'radio');
    await driver.captureScreen('map-list-checked-off');
    await driver.captureAfterPress(/^Directions to/, 'map-directions-access-point');
    await driver.pressControl('Cancel');
    await driver.captureAfterPress(/^(Detailed|Offline) map$/, 'map-source');
  },

  async miniMap(driver) {
    await driver.openApp('/map');
    await selectPlace(driver, 'Mount Aspiring National Park');
    await driver.pressControl(/^View Mount Aspiring/, 'link');
    await driver.scrollToText(/^Access from/, 400);
    await driver.captureScreen('mini-map');
    await driver.captureAfterPress(/on the map$/, 'map-from-mini-map');
    await driver.page.evaluate(() => {
      window.preview.services.device.system.openUrl = () => Promise.reject(new Error('No URL handler'));
    });
    await driver.pressControl(/^Directions to/);
    await driver.pressControl('Open Maps');
    await driver.captureAfterText('No map app opened', 'map-directions-fallback');
  },
};
