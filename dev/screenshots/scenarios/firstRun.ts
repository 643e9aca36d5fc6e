import type { ScenariosByName } from '../Scenario';

const PARK_NAME = 'Fiordland National Park';

export const SCENARIOS: ScenariosByName = {
  /** Uses only the app's screens and the test login picker. */
  async checkOffPark(driver) {
    const { firestore } = driver.admin;
    await firestore.recursiveDelete(firestore.collection('users/test-ben/listItems'));
    await driver.openApp();
    await driver.pressControl('Search places and things to do');
    await driver.fillField('Search New Zealand', 'Fiordland');
    await driver.captureAfterText(/^\d places$/, 'first-run-search');
    await driver.pressControl(`${PARK_NAME}, Southland`, 'link');
    await driver.pressControl('Add to List');
    await driver.captureAfterText('Continue with Google', 'first-run-sign-in');
    await driver.pressControl('Continue with Google');
    await driver.pressControl('Ben (traveller)');
    await driver.findControl('On My List').waitFor();
    await driver.captureScreen('first-run-added');
    await driver.pressControl('Back');
    await driver.pressControl('Back');
    await driver.pressControl('My List', 'tab');
    await driver.waitForText('0 of 1 done');
    await driver.pressControl(PARK_NAME, 'checkbox');
    await driver.captureAfterText('Park 1 of 13', 'first-run-stamp');
    await driver.dismissSheet();
    await driver.findControl('Parks Visited: 1 of 13').waitFor();
    await driver.captureScreen('first-run-checked-off');
  },
};
