import { screen } from '@testing-library/react-native';
import type { FakeLocationState } from '../../../dev/fakes/createFakeLocationProvider';
import type { TestPhone } from '../createTestPhone';
import { renderApp } from '../renderApp';
import { pressControl } from '../userActions';

export const CAR_COORDINATES = '-39.27012, 174.09563';
export const TRACK_POSITION = { lat: -39.27301, lng: 174.09249, accuracyM: 6 };
export const NOTE = 'Far end, beside the shelter';

export async function openFindMyCar(locationState: Partial<FakeLocationState> = {}) {
  const phone = await renderApp({ networkMode: 'offline', location: locationState });
  await pressControl('Find My Car');
  return phone;
}

export async function saveSpot() {
  await pressControl('Save Spot');
  await screen.findByText(CAR_COORDINATES);
}

export function returnFromSettings({ device }: TestPhone, locationState: Partial<FakeLocationState>) {
  device.location.setState(locationState);
  device.network.emitForeground();
}
