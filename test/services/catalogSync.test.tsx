import { FieldValue } from 'firebase-admin/firestore';
import { doc, getDocFromServer } from 'firebase/firestore';
import { BUNDLED_CONTENT } from '../../content';
import { getEmulatorAdmin } from '../../dev/seed/emulatorAdmin';
import { getPlace } from '../../dev/seed/getPlace';
import { createIsolatedProjectId } from '../support/admin';
import { createTestPhone } from '../support/createTestPhone';
import { waitUntil } from '../support/waitUntil';

const PIHA = getPlace('piha');
const EDIT_TIME = '2027-02-01T00:00:00.000Z';

function getUpdatedAtById(entries) {
  return Object.fromEntries(entries.map(({ id, updatedAt }) => [id, updatedAt]));
}

/** Creates a project whose manifest equals the bundled guide's, except for `editedPlaces`. */
async function createProject(editedPlaces = []) {
  const projectId = createIsolatedProjectId();
  const { firestore } = getEmulatorAdmin(projectId);
  const batch = firestore.batch();
  for (const { articles, ...place } of editedPlaces) {
    batch.set(firestore.doc(`places/${place.id}`), place);
    articles.forEach((article, sortOrder) =>
      batch.set(firestore.doc(`places/${place.id}/articles/${article.id}`), {
        ...article,
        sortOrder,
        status: place.status,
      }),
    );
  }
  const manifest = firestore.doc('catalog/manifest');
  batch.set(manifest, {
    places: getUpdatedAtById([...BUNDLED_CONTENT.places, ...editedPlaces]),
    categories: getUpdatedAtById(BUNDLED_CONTENT.categories),
  });
  await batch.commit();
  return { projectId, manifest };
}

function createEditedPlace(place) {
  return { ...place, summary: 'Edited', updatedAt: EDIT_TIME };
}

function getCatalog(phone) {
  return phone.services.catalog.store.getState().catalog;
}

async function readOverlay(phone) {
  return JSON.parse(await phone.device.fileStore.readText('catalog/overlay.json')).value;
}

test('fetches an edited place with its articles in order', async () => {
  const phone = await createTestPhone(await createProject([createEditedPlace(PIHA)]));

  await waitUntil(() => expect(getCatalog(phone).placesById.get(PIHA.id)).toEqual(createEditedPlace(PIHA)));
});

test('fetches more edited places than one query can hold', async () => {
  const phone = await createTestPhone(
    await createProject(BUNDLED_CONTENT.places.slice(0, 35).map(createEditedPlace)),
  );

  await waitUntil(() =>
    expect(getCatalog(phone).places.filter((place) => place.summary === 'Edited')).toHaveLength(35),
  );
});

test('stores only the places that differ from the bundle', async () => {
  const phone = await createTestPhone(await createProject([createEditedPlace(PIHA)]));

  await waitUntil(async () =>
    expect((await readOverlay(phone)).changedPlaces).toEqual([createEditedPlace(PIHA)]),
  );
});

test('restores an edited place at an offline launch', async () => {
  const phone = await createTestPhone(await createProject([createEditedPlace(PIHA)]));
  await waitUntil(() => readOverlay(phone));

  phone.setNetworkMode('offline');
  await phone.restartServices();

  await waitUntil(() => expect(getCatalog(phone).placesById.get(PIHA.id).summary).toBe('Edited'));
});

test('removes a place that the manifest does not list', async () => {
  const { projectId, manifest } = await createProject();
  await manifest.update({ [`places.${PIHA.id}`]: FieldValue.delete() });

  const phone = await createTestPhone({ projectId });

  await waitUntil(() => expect(getCatalog(phone).places).toHaveLength(155));
});

test('keeps the bundled guide when the project has no manifest', async () => {
  const phone = await createTestPhone({ projectId: createIsolatedProjectId() });

  // Once these two reads resolve, the service has handled the snapshot of the missing manifest.
  await getDocFromServer(doc(phone.services.firebase.firestore, 'catalog/manifest'));
  await getDocFromServer(doc(phone.services.firebase.firestore, 'categories/none'));

  expect(getCatalog(phone).places).toHaveLength(156);
});

test('starts with the bundled guide when the stored overlay is corrupt', async () => {
  const phone = await createTestPhone({ networkMode: 'offline' });
  await phone.device.fileStore.writeText('catalog/overlay.json', '{"version":1,');

  await phone.restartServices();

  await waitUntil(() => expect(phone.services.catalog.store.getState().isLoaded).toBe(true));
  expect(getCatalog(phone).places).toHaveLength(156);
});
