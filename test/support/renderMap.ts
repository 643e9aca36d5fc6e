import { screen } from '@testing-library/react-native';
import { layoutMaps } from './mapActions';
import { renderApp, type RenderAppOptions } from './renderApp';
import { openTab } from './userActions';

export const NEAR_PIHA = { lat: -36.95332, lng: 174.48283, accuracyM: 8 };
export const GRANTED_LOCATION = { access: 'precise', position: NEAR_PIHA };

export async function openMap() {
  await openTab('Map');
  await layoutMaps();
  await screen.findByText(/^(Offline|Detailed) map$/);
}

export async function renderMap(options?: RenderAppOptions) {
  const phone = await renderApp({ networkMode: 'offline', ...options });
  await openMap();
  return phone;
}
