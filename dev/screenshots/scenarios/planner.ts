import { createCatalog, DEFAULT_ROUTE_PLAN_SETTINGS, type RoutePlanSettings } from '@fantail/domain';
import { BUNDLED_CONTENT } from '../../../content';
import { getRoutePlanSettingsQuery } from '../../../src/services/routePlan/routePlanSettingsQuery';
import { createShortestActivityItem } from '../../seed/createShortestActivityItem';
import { getPlace } from '../../seed/getPlace';
import { seedListItems, type SeedItem } from '../../seed/seedListItems';
import { seedTrip } from '../../seed/seedTrip';
import type { PreviewDriver } from '../createPreviewDriver';
import { setLocationState } from '../deviceActions';
import type { ScenariosByName } from '../Scenario';

const VISITED_ITEMS = [
  { slug: 'tongariro-national-park', doneAt: '2027-01-02T00:00:00.000Z' },
  { slug: 'te-papa-kura-o-taranaki', doneAt: '2027-01-04T00:00:00.000Z' },
  { slug: 'abel-tasman-national-park', doneAt: '2027-01-08T00:00:00.000Z' },
  { slug: 'cathedral-cove', doneAt: '2026-12-30T00:00:00.000Z' },
];

async function openList(driver: PreviewDriver, seedItems: SeedItem[]): Promise<string> {
  await driver.openApp('/list');
  const { uid } = await driver.signIn();
  await seedListItems(driver.admin, uid, seedItems);
  await driver.waitForText('Parks Visited');
  return uid;
}

function saveSettings(driver: PreviewDriver, uid: string, fields: Partial<RoutePlanSettings>): Promise<void> {
  return driver.page.evaluate(
    ({ key, settings }) =>
      window.preview.services.queryStore.saveValue({ key, schema: { validateSync: Object } }, settings),
    { key: getRoutePlanSettingsQuery(uid).key, settings: { ...DEFAULT_ROUTE_PLAN_SETTINGS, ...fields } },
  );
}

export const SCENARIOS: ScenariosByName = {
  async routePlan(driver) {
    await openList(driver, ['milford-sound', 'lake-tekapo', 'arrowtown', 'aoraki-mount-cook', 'blue-pools']);
    await driver.pressControl('Plan route');
    await driver.captureAfterPress(/^Start: /, 'route-start');
    await setLocationState(driver, { promptResult: 'denied' });
    await driver.captureAfterPress('My current position', 'route-start-location-denied');
    await driver.pressControl('Settings');
    await driver.pressControl('Christchurch, airport city');
    await driver.captureAfterPress(/^Finish: /, 'route-finish');
    await driver.captureAfterPress('One way', 'route-plan');
    await driver.scrollToText('Day 2', 20);
    await driver.captureScreen('route-plan-days');
    await driver.captureAfterPress(/^Stop 3/, 'route-stop');
  },

  async routeOptions(driver) {
    await openList(driver, ['taupo', 'cape-reinga', 'cathedral-cove', 'rotorua', 'waitomo-caves']);
    await driver.pressControl('Plan route');
    await driver.captureAfterPress('Open the full map', 'route-map');
    await driver.pressControl('Back');
    await driver.captureAfterPress('Plan options', 'route-options');
    await driver.captureAfterPress('Driving', 'route-driving-hours');
    await driver.pressControl('Up to 3 hours', 'radio');
    await driver.captureAfterPress('Vehicle: Car', 'route-vehicle');
    await driver.pressControl('Campervan', 'radio');
    await driver.captureAfterPress('Use this order in My List', 'route-order-applied');
  },

  async routeWarnings(driver) {
    const uid = await openList(driver, ['blenheim', 'raglan', 'piha']);
    const start = { name: 'Wellington', lat: -41.286, lng: 174.777 };
    const end = { name: 'Picton', lat: -41.291, lng: 174.007 };
    const excludedPlaceIds = [getPlace('piha').id];
    await saveSettings(driver, uid, {
      start,
      end,
      endKind: 'location',
      startDate: '2026-06-21',
      excludedPlaceIds,
    });
    await driver.page.evaluate(
      (place) =>
        window.preview.services.catalog.store.setState(({ catalog }) => ({
          catalog: { ...catalog, placesById: new Map(catalog.placesById).set(place.id, place) },
        })),
      { ...getPlace('raglan'), name: 'Pitt Island', lat: -44.28, lng: -176.22 },
    );
    await driver.captureAfterPress('Plan route', 'route-notices');
    await driver.scrollToText('Day 1', 20);
    await driver.captureScreen('route-ferry-and-sunset');
    await driver.scrollToText('Not in this plan');
    await driver.captureScreen('route-omitted-stops');
    await saveSettings(driver, uid, { excludedPlaceIds: [...excludedPlaceIds, getPlace('blenheim').id] });
    await driver.captureScreen('route-empty');
    await saveSettings(driver, uid, { start: { name: 'Sydney', lat: -33.87, lng: 151.21 } });
    await driver.captureScreen('route-failed');
  },

  async wholeCatalog(driver) {
    await openList(
      driver,
      BUNDLED_CONTENT.places.map((place) => place.slug),
    );
    await driver.setOffline(true);
    const session = await driver.page.context().newCDPSession(driver.page);
    await driver.captureAfterText('Plan route', 'my-list-whole-catalog');
    await session.send('Emulation.setCPUThrottlingRate', { rate: 20 });
    await driver.captureAfterPress('Plan route', 'route-planning');
    await session.send('Emulation.setCPUThrottlingRate', { rate: 1 });
    await driver.captureAfterText('Day 1', 'route-whole-catalog');
    await driver.captureAfterPress('Open the full map', 'route-whole-catalog-map');
  },

  async routeByBoat(driver) {
    await openList(driver, ['doubtful-sound', createShortestActivityItem('oban')]);
    await driver.pressControl('Plan route');
    await driver.scrollToText('Day 1', 20);
    await driver.captureScreen('route-boat');
    await driver.scrollToText('Day 2', 20);
    await driver.captureScreen('route-boat-activities');
  },

  async routeDirections(driver) {
    await openList(
      driver,
      ['mount-eden', 'karekare', 'piha', 'bethells-beach'].map(createShortestActivityItem),
    );
    await driver.pressControl('Plan route');
    await driver.captureAfterPress('Directions for day 1', 'route-directions');
  },

  async dataExport(driver) {
    await openList(driver, VISITED_ITEMS);
    await driver.setOffline(true);
    await driver.pressControl('Profile', 'tab');
    await driver.captureAfterPress('Export my data', 'export-offline');
  },

  async passport(driver) {
    const uid = await openList(driver, [
      'aoraki-mount-cook-national-park',
      'milford-sound',
      ...VISITED_ITEMS,
    ]);
    await seedTrip(driver.admin, uid);
    await driver.captureAfterPress('Passport', 'passport');
    await driver.scrollToText('By category', 330);
    await driver.captureScreen('passport-categories');
    await driver.pressControl('Back');
    await driver.pressControl(/^Aoraki/, 'checkbox');
    await driver.captureAfterText('Park 4 of 13', 'stamp-sheet');
    await driver.captureAfterPress('Change date', 'stamp-date');
    await driver.pressControl('Use this date');
    await driver.pressControl('Close');
    await driver.pressControl('Passport');
    await driver.captureAfterPress('Share passport', 'passport-share');
  },

  async passportStates(driver) {
    await driver.openApp('/profile');
    const { uid } = await driver.signIn();
    await driver.pressControl('Passport');
    await driver.captureAfterText('Find your first place', 'passport-empty');
    const { nationalParks } = createCatalog(BUNDLED_CONTENT);
    await seedListItems(
      driver.admin,
      uid,
      nationalParks.map(({ slug }) => ({ slug, doneAt: '2026-11-28T00:00:00.000Z' })),
    );
    await driver.waitForText('13 of 13');
    await driver.scrollToText('Park stamps', 12);
    await driver.captureScreen('passport-complete');
    await driver.captureAfterPress('Share passport', 'passport-complete-share');
  },
};
