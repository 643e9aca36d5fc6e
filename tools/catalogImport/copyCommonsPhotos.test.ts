import { randomUUID } from 'node:crypto';
import { convertPlaceToForm } from '@fantail/domain';
import { getPlace } from '../../dev/seed/getPlace';
import { createCatalogProject, createContent, updatePlace } from '../../test/support/editorFixtures';
import { createImageInfoBody, startCommonsServer } from '../../test/support/startCommonsServer';
import { downloadBytes, PHOTO_BYTES } from '../../test/support/uploads';
import { createCommonsClient } from './commons/createCommonsClient';
import { copyCommonsPhotos } from './copyCommonsPhotos';
import { importCatalog } from './importCatalog';

const BUNDLED_CREDIT = { author: 'Bundled', licenseName: 'CC0', licenseUrl: null, sourceUrl: null };
const API_CREDIT = {
  author: 'Test Photographer',
  licenseName: 'CC BY-SA 4.0',
  licenseUrl: 'https://example.com/licence',
  sourceUrl: 'https://example.com/source',
};

/** Imports a place with one linked Commons file and `uncreditedCount` uncredited ones. */
async function createFixture(uncreditedCount = 1) {
  const linkedName = `K%C4%81piti_${randomUUID()}.jpg`;
  const place = {
    ...getPlace('piha'),
    photoUrls: [
      `https://upload.wikimedia.org/wikipedia/commons/thumb/a/ab/${linkedName}/960px-${linkedName}`,
    ],
    photoCredits: [BUNDLED_CREDIT],
    uncreditedCommonsFiles: Array.from({ length: uncreditedCount }, () => `${randomUUID()}.jpg`),
  };
  const project = await createCatalogProject(createContent(place));
  const server = await startCommonsServer();
  const waitForDelay = jest.fn();
  const reportProgress = jest.fn();
  const commonsClient = createCommonsClient({
    apiUrl: server.apiUrl,
    contactEmail: 'ops@fantail.example',
    waitForDelay,
  });
  return {
    place,
    project,
    server,
    waitForDelay,
    reportProgress,
    setUncreditedBody: (body) => server.bodiesByFileName.set(place.uncreditedCommonsFiles[0], body),
    copyPhotos: () =>
      copyCommonsPhotos(project.firestore, {
        commonsClient,
        mediaBucket: project.context.mediaBucket,
        reportProgress,
      }),
    readPlace: () => project.readDocument(`places/${place.id}`),
  };
}

test('copies linked and uncredited files to the bucket with the credit from the API', async () => {
  const { copyPhotos, readPlace } = await createFixture();

  expect(await copyPhotos()).toEqual({ copiedCount: 2, skippedCount: 0, failedCount: 0 });

  const place = await readPlace();
  const bucketUrl = expect.stringMatching(/^http:\/\/127\.0\.0\.1:\d+\/commons-/);
  expect(place).toMatchObject({
    photoUrls: [bucketUrl, bucketUrl],
    photoCredits: [API_CREDIT, API_CREDIT],
    uncreditedCommonsFiles: [],
  });
  expect(await downloadBytes(place.photoUrls[1])).toEqual(PHOTO_BYTES);
});

test('advances the place’s updatedAt in the manifest', async () => {
  const { copyPhotos, place, project, readPlace } = await createFixture();

  await copyPhotos();

  const { updatedAt } = await readPlace();
  expect(updatedAt).not.toBe(place.updatedAt);
  expect((await project.readDocument('catalog/manifest')).places[place.id]).toBe(updatedAt);
});

test('sends the contact address in the User-Agent header', async () => {
  const { copyPhotos, server } = await createFixture(0);

  await copyPhotos();

  expect(server.requests.map(({ headers }) => headers['user-agent'])).toEqual([
    'FantailCatalogImport/1.0 (ops@fantail.example)',
    'FantailCatalogImport/1.0 (ops@fantail.example)',
  ]);
});

test('requests a thumbnail of the decoded file name at a width that Commons serves', async () => {
  const { copyPhotos, server } = await createFixture(0);

  await copyPhotos();

  expect(server.requests[0].query).toMatchObject({
    iiurlwidth: '1280',
    titles: expect.stringContaining('File:Kāpiti '),
  });
});

test('sends one request at a time, with a delay for each', async () => {
  const { copyPhotos, server, waitForDelay } = await createFixture();

  await copyPhotos();

  expect(server.requests.map(({ path }) => path.split('/')[1])).toEqual(['api', 'images', 'api', 'images']);
  expect(waitForDelay.mock.calls).toEqual([[350], [1], [350], [1]]);
});

test('waits for Retry-After and then retries', async () => {
  const { copyPhotos, server, waitForDelay } = await createFixture();
  server.queuedResponses.push({ status: 429, headers: { 'Retry-After': '7' } });

  expect((await copyPhotos()).copiedCount).toBe(2);
  expect(waitForDelay).toHaveBeenCalledWith(7000);
});

test.each([
  ['missing on Commons', { batchcomplete: '', query: { pages: { '-1': { ns: 6, missing: '' } } } }],
  ['is not an accepted free licence', createImageInfoBody({ LicenseShortName: 'Fair use' }, '/unused.jpg')],
])('skips a file with the reason %j', async (expectedReason, body) => {
  const { copyPhotos, readPlace, reportProgress, setUncreditedBody } = await createFixture();
  setUncreditedBody(body);

  expect(await copyPhotos()).toEqual({ copiedCount: 1, skippedCount: 1, failedCount: 0 });
  expect((await readPlace()).photoUrls).toHaveLength(1);
  expect(reportProgress).toHaveBeenCalledWith(expect.stringContaining(expectedReason));
});

test('does not download from an unexpected origin', async () => {
  const { copyPhotos, setUncreditedBody } = await createFixture();
  const otherServer = await startCommonsServer();
  setUncreditedBody(
    createImageInfoBody({ LicenseShortName: 'CC0' }, `${otherServer.origin}/images/photo.jpg`),
  );

  expect((await copyPhotos()).failedCount).toBe(1);
  expect(otherServer.requests).toEqual([]);
});

test('does not change updatedAt when no file is copied', async () => {
  const { copyPhotos, place, readPlace, server } = await createFixture(0);
  server.queuedResponses.push({ status: 403 });

  await copyPhotos();

  expect((await readPlace()).updatedAt).toBe(place.updatedAt);
});

test('copies only the failed file on the next run', async () => {
  const { copyPhotos, server } = await createFixture();
  server.queuedResponses.push({ status: 403 });
  await copyPhotos();

  expect(await copyPhotos()).toEqual({ copiedCount: 1, skippedCount: 0, failedCount: 0 });
});

test('stops when every request fails', async () => {
  const { copyPhotos, server } = await createFixture(4);
  server.queuedResponses.push(...Array(5).fill({ status: 403 }));

  await expect(copyPhotos()).rejects.toThrow('Stopped after 5 consecutive failures');
});

test('keeps the text and credits that an editor saves during the copy', async () => {
  const { copyPhotos, place, project, readPlace, waitForDelay } = await createFixture();
  const photos = [{ ...convertPlaceToForm(place).photos[0], author: 'Corrected' }];
  waitForDelay.mockImplementationOnce(() =>
    updatePlace(project.context, place, { summary: 'Edited', photos }),
  );

  await copyPhotos();
  await importCatalog(project.firestore, createContent({ ...place, summary: 'Newer' }));

  expect(await readPlace()).toMatchObject({
    summary: 'Edited',
    photoCredits: [{ author: 'Corrected' }, API_CREDIT],
  });
});

test('keeps the copies when a later import changes the place’s text', async () => {
  const { copyPhotos, place, project, readPlace } = await createFixture();
  await copyPhotos();

  await importCatalog(project.firestore, createContent({ ...place, summary: 'Newer' }));

  expect(await readPlace()).toMatchObject({ summary: 'Newer', photoCredits: [API_CREDIT, API_CREDIT] });
});
