import { screen, waitFor } from '@testing-library/react-native';
import { getPlace } from '../../dev/seed/getPlace';
import { createTestPhone, type TestPhoneOptions } from '../support/createTestPhone';
import {
  createPhotoResponse,
  createWikimediaUrl,
  servePhotos,
  stallRequest,
} from '../support/device/servePhotos';
import { renderPhone } from '../support/renderApp';
import { replaceCatalog } from '../support/replaceCatalog';
import { openTab, pressControl } from '../support/userActions';

const PHOTO_URLS = ['Fiord', 'Falls', 'Peak'].map((name) => createWikimediaUrl(name));

/** The catalog has one place with three photos, and the server is unreachable so that it stays that way. */
async function openDownloads(options: TestPhoneOptions = { networkMode: 'unreachable' }) {
  const phone = await createTestPhone(options);
  const createResponse = servePhotos(phone);
  const places = [{ ...getPlace('milford-sound'), photoUrls: PHOTO_URLS }];
  replaceCatalog(phone, { places });
  await renderPhone(phone);
  await openTab('Profile');
  await pressControl(/downloads/i);
  return { phone, createResponse };
}

test('shows the estimated size before a download', async () => {
  await openDownloads();

  expect(await screen.findByText('3 photos · about 0.6 MB')).toBeOnTheScreen();
});

test('shows the stored size after a download', async () => {
  await openDownloads();

  await pressControl('Download Southland');

  expect(await screen.findByText('Downloaded')).toBeOnTheScreen();
  expect(screen.getByText('3 photos · 0.3 MB')).toBeOnTheScreen();
});

test('resumes a cancelled download', async () => {
  const { createResponse } = await openDownloads();
  await screen.findByText('Clear viewed photos');
  createResponse.mockResolvedValueOnce(createPhotoResponse()).mockImplementationOnce(stallRequest);
  await pressControl('Download Southland');
  await screen.findByRole('progressbar', { name: 'Southland photos', value: { now: 1, max: 3 } });
  await pressControl('Cancel Southland');

  await pressControl('Resume Southland');

  expect(await screen.findByText('3 photos ready offline')).toBeOnTheScreen();
});

test('deletes a download without deleting the viewed photos', async () => {
  const { bytesByPath } = (await openDownloads()).phone.device.fileStore;
  await screen.findByText('Clear viewed photos');
  const viewedPaths = [...bytesByPath.keys()];
  await pressControl('Download Southland');
  await screen.findByText('Downloaded');

  await pressControl('Delete Southland');
  await pressControl('Delete photos');

  expect(await screen.findByText('Heading out of range?')).toBeOnTheScreen();
  await waitFor(() => expect([...bytesByPath.keys()]).toEqual(viewedPaths));
});

test('clears the viewed photos', async () => {
  const { phone } = await openDownloads();
  await screen.findByText('Clear viewed photos');
  phone.setNetworkMode('offline');

  await pressControl('Clear viewed photos');
  await pressControl('Clear photos');

  await waitFor(() => expect(phone.device.fileStore.bytesByPath.size).toBe(0));
});

test('explains a full disk', async () => {
  const { phone } = await openDownloads();
  phone.device.fileStore.capacityBytes = 0;

  await pressControl('Download Southland');

  expect(
    await screen.findByText('This phone is out of space. Free some up, then try again.'),
  ).toBeOnTheScreen();
});

test('counts the photos that no longer exist', async () => {
  const { createResponse } = await openDownloads();
  await screen.findByText('Clear viewed photos');
  createResponse.mockResolvedValueOnce(new Response(null, { status: 404 }));

  await pressControl('Download Southland');

  expect(await screen.findByText('1 photo is no longer available online.')).toBeOnTheScreen();
  expect(screen.getByText('2 of 3 photos · 0.2 MB')).toBeOnTheScreen();
});

test('starts no download while offline', async () => {
  await openDownloads({ networkMode: 'offline' });

  await pressControl('Download Southland');

  expect(await screen.findByText('You need signal to download.')).toBeOnTheScreen();
});
