import type { ScenariosByName } from '../Scenario';

export const SCENARIOS: ScenariosByName = {
  async home(driver) {
    await driver.openApp();
    await driver.captureScreen('home');
    await driver.scrollToText(/^Best in/, 70);
    await driver.captureScreen('home-collections');
    await driver.setOffline(true);
    await driver.scrollToText('Browse by region');
    await driver.captureScreen('home-regions-offline');
  },

  async search(driver) {
    await driver.openApp();
    await driver.pressControl('Search places and things to do');
    await driver.captureScreen('search');
    await driver.fillField('Search New Zealand', 'egmont');
    await driver.captureScreen('search-alternate-name');
    await driver.fillField('Search New Zealand', 'quenstown');
    await driver.captureScreen('search-no-match');
    await driver.fillField('Search New Zealand', 'kayak');
    await driver.pressControl('Things to do', 'tab');
    await driver.captureScreen('search-things-to-do');
    await driver.pressControl('Type: All types');
    await driver.captureScreen('search-filter');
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
    await driver.waitForText('wandered off the track');
    await driver.captureScreen('crash-fallback');
  },
};
