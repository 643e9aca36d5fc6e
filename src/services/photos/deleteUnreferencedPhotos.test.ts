import { createSourcePhoto } from '../../../test/support/device/createFakePhotoProvider';
import { createPhotoServices } from '../../../test/support/device/createPhotoServices';
import { deleteUnreferencedPhotos } from './deleteUnreferencedPhotos';
import { importPhotos } from './importPhotos';

test.each(['device/carSpot', 'user/aroha/queue/posts/1', 'quarantine/user/aroha/queue/posts/1'])(
  'keeps only the photo that the value under %s refers to',
  async (key) => {
    const services = createPhotoServices();
    const { paths } = await importPhotos(
      services,
      [createSourcePhoto(), createSourcePhoto()],
      'users/aroha/posts',
    );
    await services.storage.setItem(key, JSON.stringify({ photos: [{ path: paths[1] }] }));

    await deleteUnreferencedPhotos(services);

    expect([...services.device.fileStore.bytesByPath.keys()]).toEqual([paths[1]]);
  },
);

test('deletes an incomplete photo and no file of another kind', async () => {
  const services = createPhotoServices();
  const paths = ['device/carSpot/a.jpg.tmp', 'photoCache/b.jpg', 'users/aroha/export.json'];
  await Promise.all(paths.map((path) => services.device.fileStore.writeText(path, 'content')));

  await deleteUnreferencedPhotos(services);

  expect([...services.device.fileStore.bytesByPath.keys()]).toEqual([
    'photoCache/b.jpg',
    'users/aroha/export.json',
  ]);
});
