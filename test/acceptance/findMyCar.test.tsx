import { screen, waitFor } from '@testing-library/react-native';
import { CAR_SPOT_QUERY } from '../../src/services/carSpot/carSpotSchemas';
import type { FakeLocationState } from '../../dev/fakes/createFakeLocationProvider';
import { createTestPhone, type TestPhone } from '../support/createTestPhone';
import { renderPhone, restartApp } from '../support/renderApp';
import { fillField, pressControl } from '../support/userActions';

const CAR_COORDINATES = '-39.27012, 174.09563';
const TRACK_POSITION = { lat: -39.27301, lng: 174.09249, accuracyM: 6 };
const NOTE = 'Far end, beside the shelter';

async function openFindMyCar(locationState: Partial<FakeLocationState> = {}) {
  const phone = await createTestPhone({ networkMode: 'offline' });
  phone.device.location.setState(locationState);
  await renderPhone(phone);
  await pressControl('Find My Car');
  return phone;
}

async function saveSpot() {
  await pressControl('Save Spot');
  await screen.findByText(CAR_COORDINATES);
}

async function saveSpotWithDetails() {
  await fillField('Note (optional)', NOTE);
  await pressControl('Gallery');
  await screen.findByLabelText('Remove photo 1');
  await saveSpot();
}

function returnFromSettings({ device }: TestPhone, locationState: Partial<FakeLocationState>) {
  device.location.setState(locationState);
  device.network.emitForeground();
}

function getPhotoPaths({ device }: TestPhone) {
  return [...device.fileStore.bytesByPath.keys()];
}

describe('acceptance checks', () => {
  test('9: shows the saved coordinates and note after an offline restart', async () => {
    const phone = await openFindMyCar({ access: 'precise' });
    await fillField('Note (optional)', NOTE);
    await saveSpot();

    await restartApp(phone);
    await pressControl('Find My Car');

    expect(await screen.findByText(CAR_COORDINATES)).toBeOnTheScreen();
    expect(screen.getByText(NOTE)).toBeOnTheScreen();
  });

  test('10: shows the permission message and a settings button when location is denied', async () => {
    const phone = await openFindMyCar({ access: 'denied' });

    await pressControl('Save Spot');
    await pressControl('Open Settings');

    expect(screen.getByText('Location needed to save your spot')).toBeOnTheScreen();
    expect(phone.device.system.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('saving', () => {
  test('asks for permission only after Save Spot is pressed', async () => {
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

    await waitFor(() =>
      expect(screen.queryByText('Location needed to save your spot')).not.toBeOnTheScreen(),
    );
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
});

describe('a saved spot', () => {
  test('opens walking directions', async () => {
    const phone = await openFindMyCar();
    await saveSpot();

    await pressControl('Navigate');

    expect(phone.device.system.openUrl).toHaveBeenCalledWith(
      expect.stringMatching(/-39\.27012(,|%2C)174\.09563.*(mode=walking|dirflg=w)/),
    );
  });

  test('copies its coordinates', async () => {
    const phone = await openFindMyCar();
    await saveSpot();

    await pressControl('Copy coordinates');

    await screen.findByText('Coordinates copied');
    expect(phone.device.system.copyText).toHaveBeenCalledWith(CAR_COORDINATES);
  });

  test('gives the live distance and a text direction without a compass', async () => {
    const phone = await openFindMyCar({ heading: null });
    await saveSpot();

    phone.device.location.setState({ position: TRACK_POSITION });

    expect(await screen.findByText('420 m')).toBeOnTheScreen();
    expect(screen.getByText('north-east, in a straight line')).toBeOnTheScreen();
    expect(await screen.findByText(/^No compass reading/)).toBeOnTheScreen();
  });

  test('follows the compass as the phone turns', async () => {
    const phone = await openFindMyCar();
    await saveSpot();

    phone.device.location.setState({
      position: TRACK_POSITION,
      heading: { degrees: 130, isCalibrated: true },
    });

    expect(await screen.findByHintText('At 9 o’clock')).toBeOnTheScreen();
  });

  test('stops the sensors while another screen covers it', async () => {
    const phone = await openFindMyCar();
    await saveSpot();
    await waitFor(() => expect(phone.device.location.getActiveWatchCount()).toBe(2));

    await pressControl(/^Add a note or photo/);

    await waitFor(() => expect(phone.device.location.getActiveWatchCount()).toBe(0));
  });

  test('keeps its position when a note is added later', async () => {
    const phone = await openFindMyCar();
    await saveSpot();
    phone.device.location.setState({ position: TRACK_POSITION });

    await pressControl(/^Add a note or photo/);
    await fillField('Note (optional)', `  ${NOTE} `);
    await pressControl('Save');

    await screen.findByText(NOTE);
    expect(await phone.services.queryStore.loadValue(CAR_SPOT_QUERY)).toMatchObject({
      lat: -39.27012,
      note: NOTE,
    });
  });

  test.each(['Save Spot', 'Clear'])(
    'returns with its note and photo when %s is undone',
    async (controlName) => {
      const phone = await openFindMyCar();
      await saveSpotWithDetails();
      phone.device.location.setState({ position: TRACK_POSITION });
      await pressControl(controlName);

      await pressControl('Undo');

      expect(await screen.findByText(CAR_COORDINATES)).toBeOnTheScreen();
      expect(screen.getByText(NOTE)).toBeOnTheScreen();
      expect(screen.getByLabelText('View photo')).toBeOnTheScreen();
      expect(getPhotoPaths(phone)).toHaveLength(1);
    },
  );

  test('leaves an empty form after Clear', async () => {
    await openFindMyCar();
    await saveSpotWithDetails();

    await pressControl('Clear');

    expect(await screen.findByLabelText('Note (optional)')).toHaveDisplayValue('');
  });

  test('has its photo deleted at the launch after Clear', async () => {
    const phone = await openFindMyCar();
    await saveSpotWithDetails();
    await pressControl('Clear');
    await screen.findByText('Spot cleared');

    await restartApp(phone);

    await waitFor(() => expect(getPhotoPaths(phone)).toEqual([]));
  });

  test('opens its photo after the absolute path of the document directory changes', async () => {
    const phone = await openFindMyCar();
    await saveSpotWithDetails();
    phone.device.fileStore.documentDirectoryUri = 'file:///updated/';

    await restartApp(phone);
    await pressControl('Find My Car');
    await pressControl('View photo');

    expect(await screen.findByLabelText('Photo of your spot')).toHaveProp('source', [
      { uri: `file:///updated/${getPhotoPaths(phone)[0]}` },
    ]);
  });
});
