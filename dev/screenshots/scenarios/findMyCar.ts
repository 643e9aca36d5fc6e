import type { PreviewDriver } from '../createPreviewDriver';
import { pickGalleryPhotos, setLocationState } from '../deviceActions';
import type { ScenariosByName } from '../Scenario';

const CAR_POSITION = { lat: -39.27012, lng: 174.09563, accuracyM: 8 };
const TRACK_POSITION = { lat: -39.27301, lng: 174.09249, accuracyM: 6 };

async function saveSpotAndWait(driver: PreviewDriver): Promise<void> {
  await driver.pressControl('Save Spot');
  await driver.waitForText('Spot saved');
}

export const SCENARIOS: ScenariosByName = {
  async save(driver) {
    await driver.openApp('/car');
    await driver.captureScreen('car-empty');
    await driver.fillField('Note (optional)', 'Far end, beside the shelter');
    await pickGalleryPhotos(driver, ['taranaki-maunga']);
    await driver.captureScreen('car-form');
    await saveSpotAndWait(driver);
    await driver.captureScreen('car-saved');
    await setLocationState(driver, { position: TRACK_POSITION });
    await driver.openApp('/car');
    await driver.captureAfterText('in a straight line', 'car-compass');
    await driver.captureAfterPress('View photo', 'car-photo');
  },

  async guidance(driver) {
    await driver.openApp('/car');
    await saveSpotAndWait(driver);
    await setLocationState(driver, { position: TRACK_POSITION, heading: null });
    await driver.waitForText('No compass reading');
    await driver.page.getByText('Spot saved').waitFor({ state: 'detached' });
    await driver.captureScreen('car-no-compass');
    await setLocationState(driver, { heading: { degrees: 130, isCalibrated: false } });
    await driver.captureScreen('car-uncalibrated');
    await setLocationState(driver, { position: null });
    await driver.captureAfterPress('Save Spot', 'car-replacing');
    await driver.pressControl('Cancel');
    await setLocationState(driver, { access: 'denied' });
    await driver.captureScreen('car-location-off');
    await driver.captureAfterPress('Save Spot', 'car-replace-denied');
    await driver.pressControl(/^Add a note or photo/);
    await driver.fillField(
      'Note (optional)',
      'Past the second cattle stop, on the grass by the long drop. '.repeat(4),
    );
    await driver.captureAfterPress('Save', 'car-details-error');
    await driver.fillField(
      'Note (optional)',
      'Past the second cattle stop, on the grass by the long drop. '.repeat(3),
    );
    await driver.pressControl('Save');
    await setLocationState(driver, { access: 'precise', position: { ...TRACK_POSITION, lat: -39.38 } });
    await driver.captureScreen('car-long-note');
    await setLocationState(driver, { position: { ...CAR_POSITION, accuracyM: 120 } });
    await driver.pressControl('Save Spot');
    await driver.captureAfterText('New spot saved', 'car-poor-accuracy');
    await driver.page.getByText('New spot saved').waitFor({ state: 'detached' });
    await driver.captureAfterPress('Clear', 'car-cleared');
  },

  async failures(driver) {
    await driver.openApp('/car');
    await setLocationState(driver, { access: 'denied' });
    await driver.captureAfterPress('Save Spot', 'car-denied');
    await setLocationState(driver, { access: 'servicesOff' });
    await driver.captureScreen('car-services-off');
    await setLocationState(driver, { access: 'approximate' });
    await driver.captureScreen('car-approximate');
    await setLocationState(driver, { access: 'precise', position: null });
    await driver.captureAfterPress('Save Spot', 'car-locating');
    await setLocationState(driver, { hasSensorFailure: true });
    await driver.captureScreen('car-no-fix');
  },

  async camera(driver) {
    await driver.openApp('/car');
    await driver.captureAfterPress('Camera', 'camera');
    await driver.captureAfterPress('Take photo', 'camera-review');
    await driver.pressControl('Use photo');
    await driver.pressControl('Remove photo 1');

    const [fileChooser] = await Promise.all([
      driver.page.waitForEvent('filechooser'),
      driver.pressControl('Gallery'),
    ]);
    await fileChooser.setFiles({
      name: 'large.jpg',
      mimeType: 'image/jpeg',
      buffer: Buffer.alloc(11_000_000),
    });
    await driver.scrollToText('larger than 10 MB');
    await driver.captureScreen('photo-too-large');

    await driver.page.route(/cathedral-cove/, (route) => route.abort());
    await driver.openApp('/car');
    await driver.pressControl('Camera');
    await driver.findControl('Take photo').click({ trial: true });
    await driver.page.route(/taranaki-maunga/, (route) => route.abort());
    await driver.pressControl('Take photo');
    await driver.captureAfterText('Couldn’t take the photo', 'camera-capture-failed');
    await driver.captureAfterPress('Use front camera', 'camera-failure');
    await driver.pressControl('Close');
    await driver.page.evaluate(() => {
      window.preview.services.device.photos.requestCameraPermission = async () => false;
    });
    await driver.captureAfterPress('Camera', 'camera-denied');
  },
};
