import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getPlace } from '../../dev/seed/getPlace';
import { getEmulatorAdmin } from '../../dev/seed/emulatorAdmin';
import { seedPost } from '../../dev/seed/seedPost';
import { createIsolatedProjectId } from '../support/admin';
import { createTestPhone, type TestPhoneOptions } from '../support/createTestPhone';
import { servePhotos } from '../support/device/servePhotos';
import { renderPhone } from '../support/renderApp';
import { openPlace, pressControl } from '../support/userActions';

const PLACE = getPlace('milford-sound');
const [FIRST_PHOTO_URL, SECOND_PHOTO_URL, THIRD_PHOTO_URL] = PLACE.photoUrls;
const ARTICLE_URL = 'https://en.wikipedia.org/wiki/Milford_Sound';

/** The default project is empty, so that posts from other tests add no photos. */
async function renderPlace(options?: TestPhoneOptions) {
  const phone = await createTestPhone({ projectId: createIsolatedProjectId(), ...options });
  servePhotos(phone);
  await renderPhone(phone);
  await openPlace(PLACE.slug);
  await screen.findByRole('tab', { name: 'Things to Do' });
  return phone;
}

async function firePhotoEvent(url: string | undefined, eventName: 'load' | 'error') {
  const photo = await waitFor(() => screen.UNSAFE_getByProps({ url, size: 'full' }));
  fireEvent(photo, eventName, { source: { width: 960, height: 640 } });
}

describe('carousel', () => {
  test('labels the illustration until the photo has loaded', async () => {
    await renderPlace();

    expect(screen.getByText('Illustration')).toBeOnTheScreen();
  });

  test('credits a loaded photo', async () => {
    await renderPlace();

    await firePhotoEvent(FIRST_PHOTO_URL, 'load');

    expect(await screen.findByText('W. Bulach · CC BY-SA 4.0')).toBeOnTheScreen();
    expect(screen.getByText('1 / 8')).toBeOnTheScreen();
    expect(screen.queryByText('Illustration')).not.toBeOnTheScreen();
  });

  test('omits a photo that fails', async () => {
    await renderPlace();

    await firePhotoEvent(FIRST_PHOTO_URL, 'error');
    await firePhotoEvent(SECOND_PHOTO_URL, 'load');

    expect(await screen.findByText('1 / 7')).toBeOnTheScreen();
  });

  test('requests failed photos again on reconnect', async () => {
    const phone = await renderPlace({ networkMode: 'offline' });
    await waitFor(() => expect(screen.UNSAFE_queryAllByProps({ size: 'full' }).length).toBe(0));

    phone.setNetworkMode('online');
    await firePhotoEvent(FIRST_PHOTO_URL, 'load');

    expect(await screen.findByText('1 / 8')).toBeOnTheScreen();
  });

  test('includes community photos', async () => {
    const projectId = createIsolatedProjectId();
    await seedPost(
      getEmulatorAdmin(projectId),
      { uid: 'author', displayName: 'Mere' },
      { placeId: PLACE.id, kind: 'photo', photoKeys: [`${PLACE.id}.jpg`] },
    );
    await renderPlace({ projectId });

    await firePhotoEvent(FIRST_PHOTO_URL, 'load');

    expect(await screen.findByText('1 / 9')).toBeOnTheScreen();
  });
});

describe('viewer', () => {
  async function renderViewer() {
    await renderPlace();
    await firePhotoEvent(FIRST_PHOTO_URL, 'load');
    await pressControl('View photo 1 of 8 full screen');
  }

  test('pages to a later photo and credits it', async () => {
    await renderViewer();

    await pressControl('Next photo');
    await screen.findByLabelText('Photo 2 of 8');
    await pressControl('Next photo');

    expect(await screen.findByText('Photo by Krzysztof Golik')).toBeOnTheScreen();
  });

  test('omits a later photo that fails', async () => {
    await renderViewer();
    await pressControl('Next photo');

    await firePhotoEvent(THIRD_PHOTO_URL, 'error');

    expect(await screen.findByLabelText('Photo 2 of 7')).toBeOnTheScreen();
  });

  test('loads the current photo again after a failure', async () => {
    await renderViewer();
    const slideProps = { url: FIRST_PHOTO_URL, isZoomable: true };
    fireEvent(await waitFor(() => screen.UNSAFE_getByProps(slideProps)), 'error');

    await pressControl('Try again');

    expect(screen.UNSAFE_queryAllByProps(slideProps)).toHaveLength(1);
    expect(screen.queryByText('Couldn’t load this photo')).not.toBeOnTheScreen();
  });

  test('decodes the photo at its full size, for zooming', async () => {
    await renderViewer();

    await waitFor(() =>
      expect(
        screen.UNSAFE_queryAllByProps({ recyclingKey: FIRST_PHOTO_URL, allowDownscaling: false }).length,
      ).toBeGreaterThan(0),
    );
  });

  test('links to the licence of the photo', async () => {
    await renderViewer();

    await pressControl('CC BY-SA 4.0', 'link');

    expect(await screen.findByText('https://creativecommons.org/licenses/by-sa/4.0/')).toBeOnTheScreen();
  });
});

describe('article', () => {
  async function renderArticle(options?: TestPhoneOptions) {
    const phone = await renderPlace(options);
    fireEvent.press(screen.getByText('Wikipedia'));
    return phone;
  }

  test('shows the progress of the page', async () => {
    await renderArticle();

    fireEvent(await screen.findByText(ARTICLE_URL), 'progress', 0.4);

    expect(
      await screen.findByRole('progressbar', { name: 'Loading page', value: { now: 40 } }),
    ).toBeOnTheScreen();
  });

  test('shows the host of a page that a link leads to', async () => {
    await renderArticle();

    fireEvent(await screen.findByText(ARTICLE_URL), 'load', 'https://www.example.org/fiords?page=2');

    expect(await screen.findByText('www.example.org')).toBeOnTheScreen();
  });

  test('loads the page again after a failure', async () => {
    await renderArticle();
    fireEvent(await screen.findByText(ARTICLE_URL), 'error');

    await pressControl('Try again');

    expect(await screen.findByText(ARTICLE_URL)).toBeOnTheScreen();
  });

  test('waits while offline and loads on reconnect', async () => {
    const phone = await renderArticle({ networkMode: 'offline' });
    await screen.findByText('You’re offline');

    phone.setNetworkMode('online');

    expect(await screen.findByText(ARTICLE_URL)).toBeOnTheScreen();
  });
});
