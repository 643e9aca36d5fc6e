import { screen } from '@testing-library/react-native';
import { createTestPhone } from './createTestPhone';
import { layoutMaps } from './mapActions';
import { renderPhone } from './renderApp';
import { openTab } from './userActions';

export const NEAR_PIHA = { lat: -36.95332, lng: 174.48283, accuracyM: 8 };
export const GRANTED_LOCATION = { access: 'precise', position: NEAR_PIHA };

export async function launchApp({ location = {}, ...phoneOptions } = {}) {
  const phone = await createTestPhone({ networkMode: 'offline', ...phoneOptions });
  phone.device.location.setState(location);
  await renderPhone(phone);
  return phone;
}

export async function openMap() {
  await openTab('Map');
  await layoutMaps();
  await screen.findByText(/^(Offline|Detailed) map$/);
}

export async function renderMap(options?) {
  const phone = await launchApp(options);
  await openMap();
  return phone;
}
