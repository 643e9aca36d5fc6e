import { screen, waitFor } from '@testing-library/react-native';
import { captureRef } from 'react-native-view-shot';
import { seedTrip } from '../../dev/seed/seedTrip';
import { admin } from '../support/admin';
import { renderSeededList } from '../support/renderSeededList';
import { fillField, pressControl } from '../support/userActions';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VISITED_PARK = { slug: 'abel-tasman-national-park', doneAt: '2026-01-07T12:00:00.000Z' };

async function checkOffPark() {
  await pressControl('Paparoa National Park', 'checkbox');
  await screen.findByText(/^Stamped in your passport/);
}

describe('Passport', () => {
  test('shows stamps, regions and totals from the list', async () => {
    await renderSeededList([VISITED_PARK, 'paparoa-national-park']);

    await pressControl('Passport');

    expect(await screen.findByLabelText('Abel Tasman National Park, stamped 8 Jan 2026')).toBeOnTheScreen();
    expect(screen.getByLabelText('Paparoa National Park, not visited yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Regions visited: Tasman')).toBeOnTheScreen();
    expect(screen.getByLabelText('National Parks: 1 of 13')).toBeOnTheScreen();
  });

  test.each(['/tmp/image.png', 'file:///tmp/image.png'])(
    'shares the image captured at %s',
    async (pathOrUri) => {
      const { phone } = await renderSeededList([VISITED_PARK]);
      jest.mocked(captureRef).mockResolvedValue(pathOrUri);
      await pressControl('Passport');

      await pressControl('Share passport');
      await pressControl('Share image');

      await waitFor(() =>
        expect(phone.device.system.shareFile).toHaveBeenCalledWith({
          uri: 'file:///tmp/image.png',
          mimeType: 'image/png',
        }),
      );
    },
  );
});

describe('stamp sheet', () => {
  test('shows the stamp with a haptic while offline', async () => {
    const { phone } = await renderSeededList([VISITED_PARK, 'paparoa-national-park']);
    phone.setNetworkMode('offline');

    await checkOffPark();

    expect(screen.getByText('Park 2 of 13')).toBeOnTheScreen();
    await waitFor(() => expect(phone.device.system.playHaptic.mock.calls).toEqual([['success']]));
  });

  test('names the trip that the check-off was shared on', async () => {
    const { phone, user } = await renderSeededList(['paparoa-national-park']);
    await seedTrip(admin, user.uid, { title: 'West Coast week' });
    await waitFor(async () => expect(await phone.services.trips.loadTrips(user.uid)).toHaveLength(1));

    await checkOffPark();

    expect(screen.getByText('Stamped in your passport and shared on West Coast week.')).toBeOnTheScreen();
  });

  test('changes the date on the stamp', async () => {
    await renderSeededList(['paparoa-national-park']);
    await checkOffPark();

    await pressControl('Change date');
    await fillField('Date', '2019-03-05');

    expect(await screen.findByLabelText('Stamp dated 5 Mar 2019')).toBeOnTheScreen();
  });

  test('returns the park to To Do on Undo', async () => {
    await renderSeededList(['paparoa-national-park']);
    await checkOffPark();

    await pressControl('Undo');

    expect(await screen.findByText('0 of 1 done')).toBeOnTheScreen();
  });

  test('opens Contribute, which says that the photo will be public', async () => {
    await renderSeededList(['paparoa-national-park']);
    await checkOffPark();

    await pressControl('Add a photo');

    expect(await screen.findByText(/\bpublic\b/i)).toBeOnTheScreen();
  });
});
