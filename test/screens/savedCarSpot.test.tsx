import { screen, waitFor } from '@testing-library/react-native';
import { CAR_SPOT_QUERY } from '../../src/services/carSpot/carSpotSchemas';
import type { TestPhone } from '../support/createTestPhone';
import {
  CAR_COORDINATES,
  NOTE,
  openFindMyCar,
  returnFromSettings,
  saveSpot,
  TRACK_POSITION,
} from '../support/device/carSpotActions';
import { restartApp } from '../support/renderApp';
import { addGalleryPhoto, fillField, pressControl } from '../support/userActions';

async function saveSpotWithDetails() {
  await fillField('Note (optional)', NOTE);
  await addGalleryPhoto();
  await saveSpot();
}

function getPhotoPaths({ device }: TestPhone) {
  return [...device.fileStore.bytesByPath.keys()];
}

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

  test('asks again after a one-time permission has expired', async () => {
    const phone = await openFindMyCar();
    await saveSpot();
    returnFromSettings(phone, { access: 'undetermined', position: TRACK_POSITION });

    await pressControl('Turn on location');

    expect(await screen.findByText('420 m')).toBeOnTheScreen();
    expect(phone.device.system.openSettings).not.toHaveBeenCalled();
  });
});
