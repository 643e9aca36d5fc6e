import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createTestPhone, type TestPhone } from '../../../test/support/createTestPhone';
import { createWikimediaUrl, servePhotos } from '../../../test/support/device/servePhotos';
import { ServicesContext } from '../../contexts/ServicesContext';
import { RESERVED_DISK_BYTES } from '../../services/photoCache/createPhotoRepository';
import type { PhotoSize } from '../../services/photoCache/photoUrls';
import { RemotePhoto } from './RemotePhoto';

const FILE_SOURCE = { uri: expect.stringMatching(/^file:\/\/\/documents\/photoCache\/\w+\.jpg$/) };

beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

function renderPhoto({ services }: TestPhone, size: PhotoSize, names = ['Fiord']) {
  const onError = jest.fn();
  render(
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryStore.queryClient}>
        {names.map((name) => (
          <RemotePhoto key={name} url={createWikimediaUrl(name)} size={size} onError={onError} />
        ))}
      </QueryClientProvider>
    </ServicesContext>,
  );
  return onError;
}

function findImage() {
  return waitFor(() => screen.UNSAFE_getByType(Image));
}

test.each<[PhotoSize, PhotoSize]>([
  ['card', 'card'],
  ['full', 'card'],
  ['card', 'full'],
])('draws a photo viewed at size %s at size %s after an offline restart', async (viewedSize, offlineSize) => {
  const phone = await createTestPhone({ networkMode: 'unreachable' });
  servePhotos(phone);
  renderPhoto(phone, viewedSize);
  await findImage();
  screen.unmount();
  phone.setNetworkMode('offline');
  await phone.restartServices();

  const onError = renderPhoto(phone, offlineSize);

  expect((await findImage()).props.source).toEqual(FILE_SOURCE);
  expect(onError).not.toHaveBeenCalled();
});

test('draws nothing offline', async () => {
  const phone = await createTestPhone({ networkMode: 'offline' });

  const onError = renderPhoto(phone, 'card');

  await waitFor(() => expect(onError).toHaveBeenCalledTimes(1));
  expect(screen.toJSON()).toBeNull();
});

test('loads the photo on reconnect', async () => {
  const phone = await createTestPhone({ networkMode: 'offline' });
  servePhotos(phone);
  const onError = renderPhoto(phone, 'card');
  await waitFor(() => expect(onError).toHaveBeenCalled());

  phone.setNetworkMode('unreachable');

  expect((await findImage()).props.source).toEqual(FILE_SOURCE);
});

test('deletes and stops drawing a file that cannot be decoded', async () => {
  const phone = await createTestPhone({ networkMode: 'unreachable' });
  const createResponse = servePhotos(phone);
  const onError = renderPhoto(phone, 'card');
  const image = await findImage();

  act(() => image.props.onError());

  await waitFor(() => expect(phone.device.fileStore.bytesByPath.size).toBe(0));
  expect(screen.toJSON()).toBeNull();
  expect(onError).toHaveBeenCalledTimes(1);
  expect(createResponse).toHaveBeenCalledTimes(1);
});

test('draws from the network when the disk is full', async () => {
  const phone = await createTestPhone({ networkMode: 'unreachable' });
  servePhotos(phone);
  phone.device.fileStore.capacityBytes = 0;

  renderPhoto(phone, 'card');

  expect((await findImage()).props.source).toEqual({
    uri: createWikimediaUrl('Fiord', 500),
    headers: { 'User-Agent': expect.stringMatching(/^Fantail\//) },
  });
});

test('does not download a photo again when another on screen evicts it', async () => {
  const phone = await createTestPhone({ networkMode: 'unreachable' });
  const createResponse = servePhotos(phone);
  phone.device.fileStore.capacityBytes = RESERVED_DISK_BYTES + 100_000;

  renderPhoto(phone, 'card', ['Fiord', 'Falls']);

  await waitFor(() => expect(phone.services.queryStore.queryClient.isFetching()).toBe(0));
  expect(createResponse).toHaveBeenCalledTimes(2);
});
