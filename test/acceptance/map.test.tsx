import { screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { BUNDLED_CONTENT } from '../../content';
import { getPlace } from '../../dev/seed/getPlace';
import { seedListItems } from '../../dev/seed/seedListItems';
import { ZoomButtons } from '../../src/components/map/ZoomButtons';
import { admin, createTestUser } from '../support/admin';
import { tapOutlineMap } from '../support/mapActions';
import { renderApp, restartApp } from '../support/renderApp';
import { GRANTED_LOCATION, NEAR_PIHA, openMap, renderMap } from '../support/renderMap';
import { replaceCatalog } from '../support/replaceCatalog';
import { openPlace, openTab, pressControl } from '../support/userActions';

const ONLINE_WITH_KEY = { networkMode: 'online', config: { hasGoogleMapsKey: true } };

async function renderListMap(seedItems) {
  const user = await createTestUser();
  await seedListItems(admin, user.uid, seedItems);
  const phone = await renderMap({ user, networkMode: 'online' });
  await pressControl('My List');
  await screen.findByText(`${seedItems.length} places`);
  phone.setNetworkMode('offline');
  await screen.findByTestId('outline-map');
}

async function selectPark(name: string) {
  await pressControl('National Parks');
  await pressControl('13 places');
  await pressControl(name, 'radio');
}

async function findPinSymbol(name: string) {
  return within(await screen.findByRole('button', { name })).getByTestId('pin-symbol');
}

describe('pins', () => {
  test('a pin opens a preview card that leads to Place Detail', async () => {
    await renderMap();

    await pressControl('Kaikōura');
    await pressControl('View Kaikōura', 'link');

    expect(await screen.findByRole('button', { name: 'Show Kaikōura on the map' })).toBeOnTheScreen();
  });

  test('a tap on the map closes the preview card', async () => {
    await renderMap();
    await pressControl('Kaikōura');
    await screen.findByText('View place');

    await tapOutlineMap({ x: 20, y: 300 });

    await waitFor(() => expect(screen.queryByText('View place')).not.toBeOnTheScreen());
  });

  test('a cluster zooms in until its pins separate', async () => {
    const phone = await renderMap();
    replaceCatalog(phone, { places: [getPlace('piha'), getPlace('auckland')] });
    await screen.findByText('2 places');

    await pressControl(/^2 places near/);

    expect(await screen.findByRole('button', { name: 'Piha' })).toBeOnTheScreen();
  });

  test('a cluster of places at one position lists them', async () => {
    const phone = await renderMap();
    replaceCatalog(phone, {
      places: [getPlace('piha'), { ...getPlace('piha'), id: 'lion-rock', name: 'Lion Rock' }],
    });
    await screen.findByText('2 places');

    await pressControl(/^2 places near/);
    await pressControl('Lion Rock', 'radio');

    expect(await screen.findByRole('link', { name: 'View Lion Rock' })).toBeOnTheScreen();
  });

  test('a pin takes the new colour of its category', async () => {
    const phone = await renderMap();

    replaceCatalog(phone, {
      places: [getPlace('piha')],
      categories: BUNDLED_CONTENT.categories.map((category) => ({ ...category, color: '#123456' })),
    });

    expect(await findPinSymbol('Piha')).toHaveStyle({ backgroundColor: '#123456' });
  });

  test('only a checked-off place is dimmed', async () => {
    await renderListMap(['piha', { slug: 'kaikoura', doneAt: '2027-01-04T00:00:00.000Z' }]);

    expect(await findPinSymbol('Kaikōura')).toHaveStyle({ opacity: 0.45 });
    expect(await findPinSymbol('Piha')).not.toHaveStyle({ opacity: 0.45 });
  });
});

describe('filters', () => {
  test('a category chip limits the pin list to that category', async () => {
    await renderMap();

    await pressControl('National Parks');
    await pressControl('13 places');

    expect(await screen.findAllByRole('radio')).toHaveLength(13);
  });

  test('an empty My List offers to show all places', async () => {
    await renderMap();
    await pressControl('My List');
    await screen.findByText('Nothing on your list yet');

    await pressControl('Show all places');

    expect(await screen.findByRole('button', { name: 'Kaikōura' })).toBeOnTheScreen();
  });

  test('the map moves when no matching place is in view', async () => {
    const phone = await renderMap({ location: GRANTED_LOCATION });
    replaceCatalog(phone, { places: [getPlace('piha'), getPlace('kaikoura')] });
    await pressControl('Show my location');
    await screen.findByText('Helensville', { includeHiddenElements: true });

    await pressControl('Cities');

    expect(await screen.findByRole('button', { name: 'Kaikōura' })).toBeOnTheScreen();
  });
});

test('the zoom buttons zoom about the user after "Show my location"', async () => {
  await renderMap({ location: GRANTED_LOCATION });

  await pressControl('Show my location');

  await screen.findByText('Helensville', { includeHiddenElements: true });
  expect(screen.UNSAFE_getByType(ZoomButtons).props.camera).toMatchObject({
    lat: expect.closeTo(NEAR_PIHA.lat),
    lng: expect.closeTo(NEAR_PIHA.lng),
  });
});

describe('map source', () => {
  test('without a key, iOS uses Apple tiles and Android the outline', async () => {
    await renderMap({ networkMode: 'online' });

    expect(
      screen.getByTestId(Platform.select({ ios: 'apple-tile-map', android: 'outline-map' })),
    ).toBeOnTheScreen();
  });

  test('the outline replaces Google tiles when the connection drops, and keeps the selection', async () => {
    const phone = await renderMap(ONLINE_WITH_KEY);
    await screen.findByTestId('google-tile-map');
    await pressControl('Piha');

    phone.setNetworkMode('offline');

    const outlineMap = within(await screen.findByTestId('outline-map'));
    expect(outlineMap.getByRole('button', { name: 'Piha', selected: true })).toBeOnTheScreen();
  });

  test('choosing the offline map persists across a restart', async () => {
    const phone = await renderMap(ONLINE_WITH_KEY);
    await pressControl('Detailed map');
    await pressControl('Use the offline map');
    await screen.findByTestId('outline-map');

    await restartApp(phone);
    await openMap();

    expect(screen.getByTestId('outline-map')).toBeOnTheScreen();
  });

  test('a return to the Map tab creates a new tile map, on Android only', async () => {
    await renderMap(ONLINE_WITH_KEY);
    const firstMap = await screen.findByTestId('google-tile-map');
    await openTab('Profile');
    await waitFor(() => expect(screen.queryAllByTestId('google-tile-map').length).toBe(0));

    await openTab('Map');

    const isNewMap = (await screen.findByTestId('google-tile-map')) !== firstMap;
    expect(isNewMap).toBe(Platform.OS === 'android');
  });
});

describe('Place Detail', () => {
  test('the mini-map opens the Map tab at the place, whatever filter was set', async () => {
    await renderMap();
    await pressControl('Mountains');
    await openTab('Home');
    await openPlace('piha');

    await pressControl('Show Piha on the map');

    expect(await screen.findByRole('link', { name: 'View Piha' })).toBeOnTheScreen();
  });

  test('directions name the access point and open the map app there', async () => {
    const { openUrl } = (await renderMap()).device.system;
    await selectPark('Mount Aspiring National Park');
    await pressControl('Directions to Mount Aspiring National Park');
    await screen.findByText('Directions to Makarora');

    await pressControl('Open Maps');

    await waitFor(() =>
      expect(openUrl.mock.calls).toEqual([[expect.stringContaining('=-44.23257,169.23257&')]]),
    );
  });

  test('directions open at once when the access point has one of the names of the place', async () => {
    const { openUrl } = (await renderApp({ networkMode: 'offline' })).device.system;
    await openPlace('milford-sound');

    await pressControl('Directions');

    await waitFor(() =>
      expect(openUrl.mock.calls).toEqual([[expect.stringContaining('=-44.67285,167.92505&')]]),
    );
  });

  test('the coordinates can be copied when no map app opens', async () => {
    const { system } = (await renderApp({ networkMode: 'offline' })).device;
    system.openUrl.mockRejectedValue(new Error('No URL handler'));
    await openPlace('piha');
    await pressControl('Directions');
    await screen.findByText('No map app opened');

    await pressControl('Copy coordinates');

    await waitFor(() => expect(system.copyText).toHaveBeenCalledWith('-36.95332, 174.47158'));
  });
});
