import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { layoutMaps } from '../support/mapActions';
import { renderApp } from '../support/renderApp';
import { openTab } from '../support/userActions';

test('creates a new tile map on return to the Map tab, on Android only', async () => {
  await renderApp({ config: { hasGoogleMapsKey: true } });
  await openTab('Map');
  await layoutMaps();
  const firstMap = await screen.findByTestId('google-tile-map');
  await openTab('Profile');
  await waitFor(() => expect(screen.queryAllByTestId('google-tile-map').length).toBe(0));

  await openTab('Map');

  expect((await screen.findByTestId('google-tile-map')) !== firstMap).toBe(Platform.OS === 'android');
});
