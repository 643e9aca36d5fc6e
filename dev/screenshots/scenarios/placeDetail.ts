import type { Route } from 'playwright-core';
import { getPlace } from '../../seed/getPlace';
import { seedPost } from '../../seed/seedPost';
import { serveCatalogPhotos } from '../deviceActions';
import type { ScenariosByName } from '../Scenario';

const PLACE = getPlace('milford-sound');
const EXTERNAL_URL_PATTERN = /^https:/;

export const SCENARIOS: ScenariosByName = {
  async page(driver) {
    await driver.openApp(`/places/${PLACE.id}`);
    await driver.captureAfterText('Today', 'place');
    await driver.pressControl(/Read\smore$/);
    await driver.scrollToText(/Show\sless/, 440);
    await driver.captureScreen('place-description');
    await driver.scrollToText('Make the most of it');
    await driver.captureScreen('place-things-to-do');
    await driver.pressControl('Tips', 'tab');
    await driver.captureScreen('place-tips');
    await driver.scrollToText('Good to know');
    await driver.captureScreen('place-facts');
    await driver.scrollToText(/^Articles$/);
    await driver.captureScreen('place-articles');
    await driver.pressControl('Things to Do', 'tab');
    await driver.page.getByRole('button', { name: 'Milford Sound Lookout Track' }).first().click();
    await driver.captureScreen('place-activity');
  },

  async community(driver) {
    const { id: placeId } = getPlace('franz-josef-glacier');
    const author = { uid: 'screenshot-author', displayName: 'Sample Traveller' };
    await seedPost(driver.admin, author, {
      id: '00000000-0000-4000-8000-00000000f001',
      placeId,
      kind: 'thing_to_do',
      text: 'Take a torch into the bush behind the village after dark, then switch it off and wait for the glow-worms.',
    });
    await seedPost(driver.admin, author, { id: '00000000-0000-4000-8000-00000000f002', placeId });
    await driver.openApp(`/places/${placeId}`);
    await driver.signIn();
    await driver.pressControl('Check Off');
    await driver.pressControl('Not now');
    await driver.findControl('Not now').waitFor({ state: 'detached' });
    await driver.captureAfterText('Today', 'place-checked-off');
    await driver.pressControl(/^Add Take a torch/);
    await driver.scrollToText('Make the most of it');
    await driver.captureScreen('place-community-things-to-do');
    await driver.pressControl('Tips', 'tab');
    await driver.scrollToText('Arrive early', 400);
    await driver.captureScreen('place-community-tips');
    await driver.pressControl('Things to Do', 'tab');
    await driver.captureAfterPress(/^Take a torch/, 'place-community-activity');
  },

  async photos(driver) {
    await driver.openApp(`/places/${PLACE.id}`);
    await serveCatalogPhotos(driver);
    await driver.captureAfterText(/CC BY-SA/, 'place-photo');
    await driver.captureAfterPress(/^View photo 1 of/, 'photo-viewer');
    await driver.page.mouse.dblclick(160, 300, { delay: 40 });
    await driver.captureScreen('photo-viewer-zoomed');
    const stalledRoutes: Route[] = [];
    await driver.page.route(/\/catalog-photo\?/, (route) => stalledRoutes.push(route));
    await driver.pressControl('Next photo');
    await driver.captureAfterPress('Next photo', 'photo-viewer-loading');
    await Promise.all(stalledRoutes.map((route) => route.fulfill({ status: 404 })));
    await driver.captureAfterText('Couldn’t load this photo', 'photo-viewer-failed');
  },

  async article(driver) {
    await driver.page.route(EXTERNAL_URL_PATTERN, (route) => route.abort());
    await driver.openApp(`/places/${PLACE.id}`);
    await driver.page.getByText('Wikipedia').click();
    await driver.captureAfterText('Couldn’t load this page', 'article-failed');
    await driver.page.route(EXTERNAL_URL_PATTERN, () => undefined);
    await driver.captureAfterPress('Try again', 'article-loading');
    await driver.setOffline(true);
    await driver.captureScreen('article-offline');
    await driver.page.route(EXTERNAL_URL_PATTERN, (route) =>
      route.fulfill({ contentType: 'text/html', body: '<h1>Sample page</h1><p>The article loads here.</p>' }),
    );
    await driver.setOffline(false);
    await driver.captureScreen('article');
  },

  async insecureLink(driver) {
    await driver.openApp();
    // The place schema refuses an http URL, so only the catalog in memory is changed.
    await driver.page.evaluate((placeId) => {
      const place = window.preview.services.catalog.store.getState().catalog.placesById.get(placeId);
      for (const article of place?.articles ?? []) article.url = 'http://articles.example/';
    }, PLACE.id);
    await driver.page.getByRole('link', { name: PLACE.name }).first().click();
    await driver.page.getByText('Wikipedia').click();
    await driver.captureAfterText('This link isn’t secure', 'article-insecure');
  },

  async unavailable(driver) {
    await driver.openApp('/places/unknown');
    await driver.captureScreen('place-unavailable');
  },
};
