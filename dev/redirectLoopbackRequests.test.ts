import { redirectLoopbackRequests } from './redirectLoopbackRequests';

function createDevice() {
  const fetchUrl = jest.fn();
  const uploadFile = jest.fn();
  const device = redirectLoopbackRequests({ fetchUrl, fileStore: { uploadFile } }, '10.0.2.2');
  return { device, fetchUrl, uploadFile };
}

test.each([
  ['http://127.0.0.1:19090/photo.jpg', 'http://10.0.2.2:19090/photo.jpg'],
  ['https://media.example.com/photo.jpg', 'https://media.example.com/photo.jpg'],
])('downloads %s from %s', async (url, expectedUrl) => {
  const { device, fetchUrl } = createDevice();

  await device.fetchUrl(url, {});

  expect(fetchUrl).toHaveBeenCalledWith(expectedUrl, {});
});

test('uploads to the host', async () => {
  const { device, uploadFile } = createDevice();

  await device.fileStore.uploadFile('photo.jpg', { url: 'http://127.0.0.1:19090/photo.jpg', headers: {} });

  expect(uploadFile).toHaveBeenCalledWith('photo.jpg', {
    url: 'http://10.0.2.2:19090/photo.jpg',
    headers: {},
  });
});
