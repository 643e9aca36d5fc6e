import { setLocationState } from '../deviceActions';
import type { ScenariosByName } from '../Scenario';

export const SCENARIOS: ScenariosByName = {
  async home(driver) {
    await driver.openApp();
    await driver.captureAfterText(/^Best in/, 'home');
    await driver.scrollToText(/^Best in/, 70);
    await driver.captureScreen('home-collections');
    await driver.setOffline(true);
    await driver.scrollToText('Browse by region');
    await driver.captureScreen('home-regions-offline');
  },

  async search(driver) {
    await driver.openApp();
    await driver.captureAfterPress('Search places and things to do', 'search');
    await driver.fillField('Search New Zealand', 'egmont');
    await driver.captureScreen('search-alternate-name');
    await driver.fillField('Search New Zealand', 'quenstown');
    await driver.captureScreen('search-no-match');
    await driver.fillField('Search New Zealand', 'kayak');
    await driver.pressControl('Things to do', 'tab');
    await driver.captureScreen('search-things-to-do');
    await driver.captureAfterPress('Type: All types', 'search-filter');
  },

  async nearby(driver) {
    await driver.openApp();
    await setLocationState(driver, { access: 'precise' });
    await driver.openApp();
    await driver.scrollToText('Near you');
    await driver.captureScreen('home-near-you');
    await driver.captureAfterPress('See all places near you', 'search-nearest');
    await driver.pressControl('Category: All categories');
    await driver.pressControl('National Parks', 'radio');
    await driver.fillField('Search New Zealand', 'egmont');
    await driver.captureScreen('search-all-filters');
    await driver.fillField('Search New Zealand', 'glow-worm');
    await driver.captureScreen('search-only-things-to-do');
    await driver.fillField('Search New Zealand', 'a very long way from anywhere '.repeat(9));
    await driver.captureScreen('search-too-long');
  },

  async crash(driver) {
    await driver.openApp();
    await driver.page.evaluate(() => {
      // React and the crash reporter log the render error, which would fail the scenario.
      console.error = () => undefined;
      window.preview.services.catalog.store.setState(({ catalog }) => ({
        catalog: {
          ...catalog,
          get categories(): never {
            throw new Error('Simulated render error');
          },
        },
      }));
    });
    await driver.captureAfterText('wandered off the track', 'crash-fallback');
  },
};
