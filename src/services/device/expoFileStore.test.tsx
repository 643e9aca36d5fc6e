import { getNativeModule } from '../../../test/support/device/getNativeModule';
import { Directory, File } from 'expo-file-system';
import { NetworkError, StorageError } from '../errors';
import { expoFileStore } from './expoFileStore';

const nativeModule = getNativeModule('FileSystem');
const uploadTask = nativeModule.FileSystemUploadTask.prototype;
const PHOTO_PATH = 'users/aroha/posts/photo.jpg';
const UPLOAD_TARGET = { url: 'https://media.example/photo.jpg', headers: { 'Content-Type': 'image/jpeg' } };

beforeEach(() => expoFileStore.writeBytes(PHOTO_PATH, Uint8Array.of(1, 2, 3)));
afterEach(async () => {
  jest.restoreAllMocks();
  jest.useRealTimers();
  await expoFileStore.deleteDirectory('users');
});

test('replaces a file and leaves no temporary file', async () => {
  await expoFileStore.writeText(PHOTO_PATH, 'Wānaka');

  expect(await expoFileStore.readText(PHOTO_PATH)).toBe('Wānaka');
  expect(await expoFileStore.listFiles('users')).toEqual([{ path: PHOTO_PATH, byteCount: 7 }]);
});

test('keeps the previous content when a write fails', async () => {
  jest.spyOn(nativeModule.FileSystemFile.prototype, 'write').mockImplementation(() => {
    throw new Error('ENOSPC (No space left on device)');
  });

  await expect(expoFileStore.writeText(PHOTO_PATH, 'Wānaka')).rejects.toThrow(StorageError);

  expect(await expoFileStore.listFiles('users')).toEqual([{ path: PHOTO_PATH, byteCount: 3 }]);
});

test('accepts paths that do not exist', async () => {
  await expoFileStore.deleteFile('missing/photo.jpg');
  await expoFileStore.deleteDirectory('missing');

  expect(await expoFileStore.readText('missing/photo.jpg')).toBeNull();
  expect(await expoFileStore.getByteCount('missing/photo.jpg')).toBeNull();
  expect(await expoFileStore.listFiles('missing')).toEqual([]);
});

test('deletes a directory with its subdirectories', async () => {
  await expoFileStore.deleteDirectory('users/aroha');

  expect(await expoFileStore.getByteCount(PHOTO_PATH)).toBeNull();
});

test('opens a file after the absolute path of the document directory changes', async () => {
  const movedUri = `file:///mock/updated/${PHOTO_PATH}`;
  new Directory('file:///mock/updated/users/aroha/posts').create({ intermediates: true });
  await new File(expoFileStore.getUri(PHOTO_PATH)).move(new File(movedUri));

  jest.replaceProperty(nativeModule, 'documentDirectory', 'file:///mock/updated/');

  expect(expoFileStore.getUri(PHOTO_PATH)).toBe(movedUri);
  expect(await expoFileStore.getByteCount(PHOTO_PATH)).toBe(3);
});

test('uploads the file as the binary body of a PUT request', async () => {
  const startUpload = jest.spyOn(uploadTask, 'start');

  await expoFileStore.uploadFile(PHOTO_PATH, UPLOAD_TARGET);

  expect(startUpload).toHaveBeenCalledWith(
    UPLOAD_TARGET.url,
    expect.objectContaining({ uri: `file:///mock/document/${PHOTO_PATH}` }),
    { httpMethod: 'PUT', uploadType: 0, headers: UPLOAD_TARGET.headers, sessionType: 'foreground' },
  );
});

test('rejects an upload that the native module resolves with status 403', async () => {
  jest.spyOn(uploadTask, 'start').mockResolvedValue({ status: 403, body: '', headers: {} });

  await expect(expoFileStore.uploadFile(PHOTO_PATH, UPLOAD_TARGET)).rejects.toMatchObject({ status: 403 });
});

test('cancels a stalled upload after two minutes', async () => {
  jest.useFakeTimers();
  jest.spyOn(uploadTask, 'start').mockReturnValue(
    new Promise((_resolve, reject) => {
      jest.spyOn(uploadTask, 'cancel').mockImplementation(() => reject(new Error('Upload cancelled')));
    }),
  );

  const upload = expoFileStore.uploadFile(PHOTO_PATH, UPLOAD_TARGET);
  jest.advanceTimersByTime(120_000);

  await expect(upload).rejects.toThrow(NetworkError);
});
