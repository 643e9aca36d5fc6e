import { screen, waitFor } from '@testing-library/react-native';
import { getPlace } from '../../dev/seed/getPlace';
import { createShortestActivityItem } from '../../dev/seed/createShortestActivityItem';
import { getRoutePlanSettingsQuery } from '../../src/services/routePlan/routePlanSettingsQuery';
import { restartApp } from '../support/renderApp';
import { renderSeededList } from '../support/renderSeededList';
import { replaceCatalog } from '../support/replaceCatalog';
import { createPlanOptions } from '../support/routePlans';
import { fillField, openTab, pressControl } from '../support/userActions';

async function renderOfflinePlan(seedItems) {
  const { phone, user } = await renderSeededList(seedItems);
  phone.setNetworkMode('offline');
  await pressControl('Plan route');
  await screen.findByText('Day 1');
  const loadListTitles = async () =>
    (await phone.services.list.loadItems(user.uid)).map((item) => item.title);
  return { phone, loadListTitles };
}

function getStopLabels() {
  return screen.getAllByLabelText(/^Stop \d+:/).map((row) => row.props.accessibilityLabel);
}

function getDailyDrivingMinutes() {
  return screen.getAllByText(/^\w{3} \d+ \w{3} · .* driving$/).map(({ props: { children: summary } }) => {
    const [hours, minutes] = [/(\d+)\shr/, /(\d+)\smin/].map((pattern) =>
      Number(pattern.exec(summary)?.[1] ?? 0),
    );
    return hours * 60 + minutes;
  });
}

test('plans Auckland to Queenstown offline with one ferry, every stop once and no day over the limit', async () => {
  await renderOfflinePlan(['lake-tekapo', 'huka-falls', 'picton', 'lake-pukaki']);

  await pressControl(/^Start: /);
  await pressControl('Auckland, airport city');
  await pressControl('Finish: Round trip');
  await pressControl('Queenstown, airport city');
  await screen.findByText('Finish: Queenstown');

  expect(screen.getAllByText('Cook Strait ferry')).toHaveLength(1);
  expect(getStopLabels()).toEqual([
    'Stop 1: Huka Falls',
    'Stop 2: Picton',
    'Stop 3: Lake Tekapo',
    'Stop 4: Lake Pukaki',
  ]);
  expect(Math.min(...getDailyDrivingMinutes())).toBeGreaterThan(0);
  expect(Math.max(...getDailyDrivingMinutes())).toBeLessThanOrEqual(300);
  expect(screen.getByText(/ignore closures and traffic/)).toBeOnTheScreen();
});

test('restores the plan after a restart', async () => {
  const { phone } = await renderOfflinePlan(['akaroa']);
  await pressControl('Vehicle: Car');
  await pressControl('Campervan', 'radio');
  await pressControl('Driving: 5 hr a day');
  await pressControl('Up to 3 hours', 'radio');
  await pressControl(/^First day: /);
  await fillField('Date', '2099-03-02');
  await screen.findByText(/^Mon 2 Mar · /);

  await restartApp(phone);
  await openTab('My List');
  await pressControl('Plan route');

  expect(await screen.findByText(/^Mon 2 Mar · /)).toBeOnTheScreen();
  expect(screen.getByLabelText('Vehicle: Campervan')).toBeOnTheScreen();
  expect(screen.getByLabelText('Driving: 3 hr a day')).toBeOnTheScreen();
});

test('warns about an arrival after sunset', async () => {
  await renderOfflinePlan(['hanmer-springs']);

  await pressControl(/^First day: /);
  await fillField('Date', '2099-06-21');

  expect(await screen.findByText(/^After sunset \([45]:\d\d pm\)$/)).toBeOnTheScreen();
});

describe('a stop that is left out', () => {
  beforeEach(async () => {
    await renderOfflinePlan(['piha']);
    await pressControl('Stop 1: Piha');
    await pressControl('Leave out of this plan');
  });

  test('is removed from the plan', async () => {
    expect(await screen.findByText('No stops to plan yet')).toBeOnTheScreen();
  });

  test('can be added back', async () => {
    await screen.findByText('No stops to plan yet');

    await pressControl('Add back Piha');

    expect(await screen.findByLabelText('Stop 1: Piha')).toBeOnTheScreen();
  });
});

describe('the order of My List', () => {
  async function renderOneWayPlan() {
    const { loadListTitles } = await renderOfflinePlan(['taupo', 'piha', 'hamilton']);
    await pressControl('Finish: Round trip');
    await pressControl('One way');
    await screen.findByLabelText('Stop 3: Taupō');
    return loadListTitles;
  }

  test('is not changed by planning', async () => {
    const loadListTitles = await renderOneWayPlan();

    expect(await loadListTitles()).toEqual(['Taupō', 'Piha', 'Hamilton']);
  });

  test('follows the plan on request', async () => {
    const loadListTitles = await renderOneWayPlan();

    await pressControl('Use this order in My List');

    await waitFor(async () => expect(await loadListTitles()).toEqual(['Piha', 'Hamilton', 'Taupō']));
  });

  test('is restored on Undo', async () => {
    const loadListTitles = await renderOneWayPlan();
    await pressControl('Use this order in My List');

    await pressControl('Undo');

    await waitFor(async () => expect(await loadListTitles()).toEqual(['Taupō', 'Piha', 'Hamilton']));
  });
});

test('starts from the current position', async () => {
  const { phone } = await renderOfflinePlan(['piha']);
  phone.device.location.setState({ position: { lat: -37.8, lng: 174.87, accuracyM: 5 } });

  await pressControl(/^Start: /);
  await pressControl('My current position');

  expect(await screen.findByLabelText('Start: From Raglan area')).toBeOnTheScreen();
});

test('refuses a current position outside New Zealand', async () => {
  const { phone } = await renderOfflinePlan(['piha']);
  phone.device.location.setState({ position: { lat: 51.5, lng: -0.12, accuracyM: 5 } });

  await pressControl(/^Start: /);
  await pressControl('My current position');

  expect(await screen.findByText(/^Your position isn’t near New Zealand’s road network/)).toBeOnTheScreen();
});

test('lists an unreachable place and an unpublished one outside the plan', async () => {
  const { phone } = await renderOfflinePlan(['piha', 'raglan', 'thames']);
  const places = [
    getPlace('piha'),
    { ...getPlace('raglan'), name: 'Pitt Island', lat: -44.28, lng: -176.22 },
  ];

  replaceCatalog(phone, { places });

  expect(await screen.findByText('No road or ferry in our map')).toBeOnTheScreen();
  expect(screen.getByText('No longer in the guide')).toBeOnTheScreen();
  expect(getStopLabels()).toEqual(['Stop 1: Piha']);
});

test('opens the map app with the stops of a day', async () => {
  const { phone } = await renderOfflinePlan(['karekare']);

  await pressControl('Directions for day 1');

  expect(phone.device.system.openUrl).toHaveBeenCalledWith(
    expect.stringMatching(/destination=-36\.852,174\.762.*waypoints?=-36\.98632,174\.47954$/),
  );
});

test('splits directions that have more waypoints than a map app accepts', async () => {
  const { phone } = await renderOfflinePlan(
    ['mount-eden', 'karekare', 'piha', 'bethells-beach'].map(createShortestActivityItem),
  );

  await pressControl('Directions for day 1');
  await pressControl('Part 2: to Auckland');

  const [url] = phone.device.system.openUrl.mock.lastCall;
  expect(url).toContain('-36.852,174.762');
  expect(url).not.toContain('waypoint');
});

test('offers a new plan when the stored start is off the road network', async () => {
  const { phone, user } = await renderSeededList(['piha']);
  const settings = createPlanOptions({ start: { name: 'Sydney', lat: -33.87, lng: 151.21 } });
  await phone.services.queryStore.saveValue(getRoutePlanSettingsQuery(user.uid), settings);

  await pressControl('Plan route');
  await pressControl('Start a new plan');

  expect(await screen.findByLabelText('Start: From Auckland')).toBeOnTheScreen();
});

test('shares the plan as GPX', async () => {
  const { phone } = await renderOfflinePlan([{ slug: 'wanaka', note: 'Wānaka & Hāwea' }]);

  await pressControl('Plan options');
  await pressControl('Share as GPX');

  expect(phone.device.system.shareTextFile).toHaveBeenCalledWith({
    fileName: 'fantail-route-plan.gpx',
    mimeType: 'application/gpx+xml',
    text: expect.stringContaining('<name>1. Wānaka</name><desc>Wānaka &amp; Hāwea</desc>'),
  });
});
