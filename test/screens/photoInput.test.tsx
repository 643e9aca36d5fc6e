import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSourcePhoto } from '../support/device/createFakePhotoProvider';
import { renderApp, restartApp } from '../support/renderApp';
import { fillField, pressControl } from '../support/userActions';
import { CAMERA_PHOTO_URI } from '../support/views/FakeCameraViewfinder';

async function openPhotoForm() {
  const phone = await renderApp({ networkMode: 'offline' });
  await pressControl('Find My Car');
  return phone;
}

test('adds a reviewed camera photo to the form', async () => {
  const { device } = await openPhotoForm();

  await pressControl('Camera');
  await pressControl('Take photo');
  await pressControl('Use photo');

  expect(await screen.findByLabelText('Remove photo 1')).toBeOnTheScreen();
  expect(device.photos.encodeJpeg.mock.calls).toEqual([[CAMERA_PHOTO_URI, 2048]]);
});

test('deletes the photo on Retake', async () => {
  const { device } = await openPhotoForm();
  await pressControl('Camera');
  await pressControl('Take photo');

  await pressControl('Retake');

  await waitFor(() => expect(device.photos.deleteSourcePhoto).toHaveBeenCalledWith(CAMERA_PHOTO_URI));
});

test('keeps the camera settings on Retake', async () => {
  await openPhotoForm();
  await pressControl('Camera');
  await pressControl('Flash: Auto');
  await pressControl('Use front camera');
  await pressControl('Take photo');

  await pressControl('Retake');

  expect(await screen.findByLabelText('Viewfinder: front camera, flash on')).toBeOnTheScreen();
});

test('starts the camera when permission is granted in Settings', async () => {
  const { device } = await openPhotoForm();
  device.photos.requestCameraPermission.mockResolvedValue(false);
  await pressControl('Camera');
  await pressControl('Open Settings');

  device.network.emitForeground();

  expect(await screen.findByLabelText('Take photo')).toBeOnTheScreen();
  expect(device.photos.requestCameraPermission).toHaveBeenCalledTimes(1);
});

test('offers a retry when the camera fails to start', async () => {
  await openPhotoForm();
  await pressControl('Camera');

  fireEvent(await screen.findByLabelText(/^Viewfinder/), 'failure');
  await pressControl('Try again');

  expect(await screen.findByLabelText(/^Viewfinder/)).toBeOnTheScreen();
});

test('names the size limit for an oversized gallery photo', async () => {
  const { device } = await openPhotoForm();
  device.photos.pickPhotos.mockResolvedValue([createSourcePhoto({ byteCount: 11_000_000 })]);

  await pressControl('Gallery');

  expect(await screen.findByText('That photo is larger than 10 MB. Choose a smaller one.')).toBeOnTheScreen();
});

test('stores only the photos that fit when the gallery ignores the limit', async () => {
  const { device } = await openPhotoForm();
  device.photos.pickPhotos.mockResolvedValue([createSourcePhoto(), createSourcePhoto()]);

  await pressControl('Gallery');

  expect(await screen.findByText('There was room for only 1 more photo.')).toBeOnTheScreen();
  expect(device.fileStore.bytesByPath.size).toBe(1);
});

test('reopens the form with its note and the selected photo after Android destroys the activity', async () => {
  const phone = await openPhotoForm();
  const { photos } = phone.device;
  photos.pickPhotos.mockReturnValue(new Promise(() => undefined));
  photos.getPendingPhotos.mockResolvedValueOnce([createSourcePhoto()]);
  await fillField('Note (optional)', 'Level 3');
  await pressControl('Gallery');
  await waitFor(() => expect(photos.pickPhotos).toHaveBeenCalled());

  await restartApp(phone);

  expect(await screen.findByLabelText('Remove photo 1')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Level 3')).toBeOnTheScreen();
  expect(photos.encodeJpeg).toHaveBeenCalledTimes(1);
});
