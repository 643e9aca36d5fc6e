import { getNativeModule } from '../../../test/support/device/getNativeModule';
import { File, Paths } from 'expo-file-system';
import { expoPhotoProvider } from './expoPhotoProvider';

const cameraModule = getNativeModule('ExpoCamera');
const manipulatorModule = getNativeModule('ExpoImageManipulator');
const pickerModule = getNativeModule('ExponentImagePicker');

function createFile(file: File) {
  file.write(Uint8Array.of(0xff, 0xd8));
  return file;
}

/** `size` is that of the decoded image, to which the native module has applied the EXIF orientation. */
function mockManipulator(size: { width: number; height: number }) {
  const outputFile = createFile(new File(Paths.cache, 'output.jpg'));
  const image = { ...size, release: jest.fn(), saveAsync: jest.fn(async () => ({ uri: outputFile.uri })) };
  const context = { release: jest.fn(), resize: jest.fn(), renderAsync: jest.fn(async () => image) };
  manipulatorModule.manipulate = jest.fn(() => context);
  return { context, image, outputFile };
}

test.each([
  [{ width: 4032, height: 3024 }, [[{ width: 2048 }]]],
  [{ width: 3024, height: 4032 }, [[{ height: 2048 }]]],
  [{ width: 2049, height: 2049 }, [[{ width: 2048 }]]],
  [{ width: 2048, height: 1536 }, []],
  [{ width: 640, height: 480 }, []],
])('re-encodes an image of %j, resized only when it exceeds 2048 px', async (size, expectedResizeCalls) => {
  const { context, image } = mockManipulator(size);

  const bytes = await expoPhotoProvider.encodeJpeg('file:///mock/cache/source.heic', 2048);

  expect([...bytes]).toEqual([0xff, 0xd8]);
  expect(context.resize.mock.calls).toEqual(expectedResizeCalls);
  expect(image.saveAsync.mock.calls).toEqual([[{ format: 'jpeg', compress: 0.8 }]]);
});

test('deletes the temporary output file', async () => {
  const { outputFile } = mockManipulator({ width: 640, height: 480 });

  await expoPhotoProvider.encodeJpeg('file:///mock/cache/source.heic', 2048);

  expect(outputFile.exists).toBe(false);
});

test('releases the native bitmap when encoding fails', async () => {
  const { context, image } = mockManipulator({ width: 640, height: 480 });
  image.saveAsync.mockRejectedValue(new Error('Writing image data to the file has failed'));

  await expect(expoPhotoProvider.encodeJpeg('file:///mock/cache/source.heic', 2048)).rejects.toThrow(
    'has failed',
  );

  expect(image.release).toHaveBeenCalledTimes(1);
  expect(context.release).toHaveBeenCalledTimes(1);
});

test('measures a photo whose size the picker omits', async () => {
  const { uri } = createFile(new File(Paths.cache, 'picked.jpg'));
  pickerModule.launchImageLibraryAsync = jest.fn(async () => ({
    canceled: false,
    assets: [{ uri, fileSize: 900 }, { uri }],
  }));

  expect(await expoPhotoProvider.pickPhotos(3)).toEqual([
    { uri, byteCount: 900 },
    { uri, byteCount: 2 },
  ]);
});

test('passes the selection limit to the picker', async () => {
  pickerModule.launchImageLibraryAsync = jest.fn(async () => ({ canceled: true, assets: null }));

  await expoPhotoProvider.pickPhotos(3);

  expect(pickerModule.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: ['images'], allowsMultipleSelection: true, selectionLimit: 3 }),
  );
});

test('resolves with no photos on cancel', async () => {
  pickerModule.launchImageLibraryAsync = jest.fn(async () => ({ canceled: true, assets: null }));

  expect(await expoPhotoProvider.pickPhotos(1)).toEqual([]);
});

test('does not open the picker for a limit of zero', async () => {
  pickerModule.launchImageLibraryAsync = jest.fn();

  expect(await expoPhotoProvider.pickPhotos(0)).toEqual([]);
  expect(pickerModule.launchImageLibraryAsync).not.toHaveBeenCalled();
});

test.each([
  [
    { canceled: false, assets: [{ uri: 'file:///a.jpg', fileSize: 900 }] },
    [{ uri: 'file:///a.jpg', byteCount: 900 }],
  ],
  [{ code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed to read a file' }, []],
  [null, []],
])('converts the pending picker result %j', async (result, expectedPhotos) => {
  pickerModule.getPendingResultAsync = jest.fn(async () => result);

  expect(await expoPhotoProvider.getPendingPhotos()).toEqual(expectedPhotos);
});

test('deletes a source photo only from the cache directory', async () => {
  const files = [
    createFile(new File(Paths.cache, 'copy.jpg')),
    createFile(new File(Paths.document, 'original.jpg')),
  ];

  await Promise.all(files.map(({ uri }) => expoPhotoProvider.deleteSourcePhoto(uri)));

  expect(files.map(({ exists }) => exists)).toEqual([false, true]);
});

test('reads and requests the camera permission separately', async () => {
  cameraModule.getCameraPermissionsAsync = jest.fn(async () => ({ granted: false }));
  cameraModule.requestCameraPermissionsAsync = jest.fn(async () => ({ granted: true }));

  expect(await expoPhotoProvider.hasCameraPermission()).toBe(false);
  expect(await expoPhotoProvider.requestCameraPermission()).toBe(true);
});
