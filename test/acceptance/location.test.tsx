import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { GRANTED_LOCATION, NEAR_PIHA, renderMap } from '../support/renderMap';
import { enterSearchQuery, openTab, pressControl } from '../support/userActions';

test('opening Home and Map asks for no permission and shows no user dot', async () => {
  const phone = await renderMap();

  expect(phone.device.location.getState().access).toBe('undetermined');
  expect(screen.queryByLabelText('Your location')).not.toBeOnTheScreen();
  expect(screen.queryByText('Near you', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('the locate button asks for permission and zooms to the user dot', async () => {
  await renderMap({ location: { position: NEAR_PIHA } });

  await pressControl('Show my location');

  expect(await screen.findByText('Helensville', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByLabelText('Your location')).toBeOnTheScreen();
});

test('a denied permission offers Settings and shows no user dot', async () => {
  const phone = await renderMap({ location: { promptResult: 'denied' } });

  await pressControl('Show my location');
  await pressControl('Settings');

  expect(phone.device.system.openSettings).toHaveBeenCalled();
  expect(screen.queryByLabelText('Your location')).not.toBeOnTheScreen();
});

test('locating outside New Zealand says so', async () => {
  await renderMap({ location: { position: { lat: 51.5, lng: -0.12, accuracyM: 8 } } });

  await pressControl('Show my location');

  expect(await screen.findByText(/not in New Zealand/)).toBeOnTheScreen();
});

test('the GPS stops when another tab opens', async () => {
  const { location } = (await renderMap({ location: GRANTED_LOCATION })).device;
  await waitFor(() => expect(location.getActiveWatchCount()).toBe(1));

  await openTab('Home');

  await waitFor(() => expect(location.getActiveWatchCount()).toBe(0));
});

test('the GPS restarts on return to the foreground, which discards its last position', async () => {
  const { location, network } = (await renderMap({ location: GRANTED_LOCATION })).device;
  await waitFor(() => expect(location.getActiveWatchCount()).toBe(1));
  const watchPosition = jest.spyOn(location, 'watchPosition');

  network.emitForeground();

  await waitFor(() =>
    expect(watchPosition).toHaveBeenCalledWith('highest', expect.any(Function), expect.any(Function)),
  );
});

test('a saved spot has a car pin that opens Find My Car', async () => {
  await renderMap({ location: GRANTED_LOCATION });
  await pressControl('Find My Car');
  await pressControl('Save Spot');
  await screen.findByRole('button', { name: /^Navigate/ });
  await pressControl('Back');

  await pressControl('Your car');

  expect(await screen.findByRole('button', { name: /^Navigate/ })).toBeOnTheScreen();
});

test('Home shows "Near you" with straight-line distances', async () => {
  await renderApp({ networkMode: 'offline', location: GRANTED_LOCATION });

  expect(await screen.findByText('Near you')).toBeOnTheScreen();
  expect(screen.getAllByText(/straight line/)[0]).toHaveTextContent('1.0 km straight line');
});

test('search sorts by straight-line distance', async () => {
  await renderApp({ networkMode: 'offline', location: GRANTED_LOCATION });
  await enterSearchQuery('beach');

  await pressControl('Nearest');

  await screen.findByText('1.0 km straight line');
  expect(screen.getAllByText(/straight line/)[0]).toHaveTextContent('1.0 km straight line');
});
