import { screen, waitFor } from '@testing-library/react-native';
import {
  CAR_COORDINATES,
  NOTE,
  openFindMyCar,
  returnFromSettings,
  saveSpot,
  TRACK_POSITION,
} from '../support/device/carSpotActions';
import { restartApp } from '../support/renderApp';
import { fillField, pressControl } from '../support/userActions';

test('shows the saved coordinates and note after an offline restart', async () => {
  const phone = await openFindMyCar({ access: 'precise' });
  await fillField('Note (optional)', NOTE);
  await saveSpot();

  await restartApp(phone);
  await pressControl('Find My Car');

  expect(await screen.findByText(CAR_COORDINATES)).toBeOnTheScreen();
  expect(screen.getByText(NOTE)).toBeOnTheScreen();
});

test('shows the permission message and a settings button when location is denied', async () => {
  const phone = await openFindMyCar({ access: 'denied' });

  await pressControl('Save Spot');
  await pressControl('Open Settings');

  expect(screen.getByText('Location needed to save your spot')).toBeOnTheScreen();
  expect(phone.device.system.openSettings).toHaveBeenCalledTimes(1);
});

test('asks for no permission when it opens', async () => {
  const phone = await openFindMyCar();

  await screen.findByText('Just parked?');

  expect(phone.device.location.getState().access).toBe('undetermined');
});

test('recovers with the typed note after permission is granted in Settings', async () => {
  const phone = await openFindMyCar({ promptResult: 'denied' });
  await fillField('Note (optional)', NOTE);
  await pressControl('Save Spot');
  await screen.findByText('Location needed to save your spot');

  returnFromSettings(phone, { access: 'precise' });

  await waitFor(() => expect(screen.queryByText('Location needed to save your spot')).not.toBeOnTheScreen());
  await saveSpot();
  expect(screen.getByText(NOTE)).toBeOnTheScreen();
});

test('opens the location settings when location services are off', async () => {
  const phone = await openFindMyCar({ access: 'servicesOff' });

  await pressControl('Save Spot');
  await pressControl('Open Settings');

  expect(screen.getByText('Location is turned off')).toBeOnTheScreen();
  expect(phone.device.location.openServicesSettings).toHaveBeenCalledTimes(1);
});

test('saves an approximate position with a warning', async () => {
  await openFindMyCar({
    access: 'approximate',
    position: { lat: -39.27012, lng: 174.09563, accuracyM: 2000 },
  });

  await saveSpot();

  expect(screen.getByText('Saved, but only to within 2.0 km')).toBeOnTheScreen();
  expect(screen.getByText('Precise location is off')).toBeOnTheScreen();
});

test('keeps the previous spot when no fix arrives', async () => {
  const phone = await openFindMyCar();
  await saveSpot();
  phone.device.location.setState({ hasSensorFailure: true });

  await pressControl('Save Spot');

  expect(await screen.findByText('Couldn’t find your position')).toBeOnTheScreen();
  expect(screen.getByText(CAR_COORDINATES)).toBeOnTheScreen();
});

test('stops the GPS and keeps the note on Cancel', async () => {
  const phone = await openFindMyCar();
  await fillField('Note (optional)', NOTE);
  jest.spyOn(phone.device.location, 'getLastPosition').mockResolvedValue(TRACK_POSITION);
  phone.device.location.setState({ position: null });
  await pressControl('Save Spot');

  await pressControl('Cancel');

  expect(await screen.findByDisplayValue(NOTE)).toBeOnTheScreen();
  expect(phone.device.location.getActiveWatchCount()).toBe(0);
});

test('shows a storage failure and keeps the note', async () => {
  const phone = await openFindMyCar();
  await fillField('Note (optional)', NOTE);
  phone.storage.capacity = 0;

  await pressControl('Save Spot');

  expect(await screen.findByText(/^Couldn’t save to this phone/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(NOTE)).toBeOnTheScreen();
});

test('rejects a note of 201 characters', async () => {
  await openFindMyCar();
  await fillField('Note (optional)', 'a'.repeat(201));

  await pressControl('Save Spot');

  expect(await screen.findByText('Keep the note to 200 characters')).toBeOnTheScreen();
});
