import { createSourcePhoto } from '../../../test/support/device/createFakePhotoProvider';
import { createPhotoServices } from '../../../test/support/device/createPhotoServices';
import { importPhotos } from './importPhotos';

test('stores a photo of exactly 10 MB under a relative path and deletes its source', async () => {
  const services = createPhotoServices();
  const photo = createSourcePhoto({ byteCount: 10_485_760 });

  const { paths } = await importPhotos(services, [photo], 'users/aroha/posts');

  expect(paths).toEqual([expect.stringMatching(/^users\/aroha\/posts\/[\da-f-]{36}\.jpg$/)]);
  expect([...services.device.fileStore.bytesByPath.keys()]).toEqual(paths);
  expect(services.device.photos.deleteSourcePhoto).toHaveBeenCalledWith(photo.uri);
});

test('names each photo that fails and stores the others', async () => {
  const photos = [
    createSourcePhoto({ byteCount: 10_485_761 }),
    createSourcePhoto(),
    createSourcePhoto({ isCorrupt: true }),
  ];

  const { paths, errorMessages } = await importPhotos(createPhotoServices(), photos, 'device/carSpot');

  expect(paths).toHaveLength(1);
  expect(errorMessages).toEqual([
    'Photo 1: That photo is larger than 10 MB. Choose a smaller one.',
    'Photo 3: That photo couldn’t be opened. Choose another one.',
  ]);
});

test('explains a full disk', async () => {
  const services = createPhotoServices();
  services.device.fileStore.capacityBytes = 0;

  expect(await importPhotos(services, [createSourcePhoto()], 'device/carSpot')).toEqual({
    paths: [],
    errorMessages: ['Couldn’t save to this phone. Free up some storage and try again.'],
  });
});
