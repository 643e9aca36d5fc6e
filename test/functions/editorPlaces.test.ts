import { randomUUID } from 'node:crypto';
import { convertPlaceToForm } from '@fantail/domain';
import { getPlace } from '../../dev/seed/getPlace';
import { deleteDraftPlace } from '../../functions/src/editor/deleteDraftPlace';
import { getLatestPlace, listDraftPlaces } from '../../functions/src/editor/catalogReads';
import { savePlace } from '../../functions/src/editor/savePlace';
import {
  createCatalogProject,
  createNewPlaceRequest,
  EDITOR_UID,
  updatePlace,
} from '../support/editorFixtures';
import { createTestUpload } from '../support/uploads';

const PIHA = getPlace('piha');
let project;

beforeEach(async () => {
  project = await createCatalogProject();
});

async function sendSave(request) {
  return (await savePlace(project.context, request, EDITOR_UID)).place;
}

async function uploadPhoto(author, uid = EDITOR_UID) {
  const key = await createTestUpload(project.context, uid);
  return {
    url: null,
    upload: { path: 'photo.jpg', key },
    author,
    licenseName: 'CC0',
    licenseUrl: '',
    sourceUrl: '',
  };
}

describe('publishing', () => {
  test('lists a draft with its articles for editors, and not in the manifest', async () => {
    const place = await sendSave(createNewPlaceRequest('draft', { summary: '', tips: [] }));

    expect(await listDraftPlaces(project.context)).toEqual({ places: [place] });
    expect((await project.readDocument('catalog/manifest')).places).not.toHaveProperty(place.id);
  });

  test('adds a published place to the manifest', async () => {
    const place = await sendSave(createNewPlaceRequest('published'));

    expect((await project.readDocument('catalog/manifest')).places).toEqual({
      [PIHA.id]: PIHA.updatedAt,
      [place.id]: place.updatedAt,
    });
  });

  test('writes nothing when the manifest cannot be written', async () => {
    await project.firestore.doc('catalog/manifest').delete();

    await expect(updatePlace(project.context, PIHA, { name: 'Renamed' })).rejects.toThrow('NOT_FOUND');

    expect((await project.readDocument(`places/${PIHA.id}`)).name).toBe('Piha');
  });

  test('names everything that is missing', async () => {
    const request = createNewPlaceRequest('published', { summary: '', activities: [] });

    await expect(sendSave(request)).rejects.toThrow(
      'Not ready to publish. Add a summary. Add at least one thing to do.',
    );
  });

  test('unpublishes a place together with its articles and its manifest entry', async () => {
    const place = await sendSave(createNewPlaceRequest('published'));

    await updatePlace(project.context, place, {}, 'draft');

    expect((await project.readDocument('catalog/manifest')).places).not.toHaveProperty(place.id);
    expect(await project.readCollection(`places/${place.id}/articles`)).toMatchObject([{ status: 'draft' }]);
  });

  test('deletes a removed article and advances updatedAt, even when the clock is behind', async () => {
    const place = await updatePlace({ ...project.context, getNow: () => new Date(0) }, PIHA, {
      articles: [],
    });

    expect(await project.readCollection(`places/${PIHA.id}/articles`)).toEqual([]);
    expect(Date.parse(place.updatedAt)).toBeGreaterThan(Date.parse(PIHA.updatedAt));
  });

  test('changes only the edited field', async () => {
    const { updatedAt } = await updatePlace(project.context, PIHA, { name: 'Piha Beach' });

    expect(await getLatestPlace(project.context, { placeId: PIHA.id })).toEqual({
      place: { ...PIHA, name: 'Piha Beach', updatedAt },
    });
  });

  test.each([
    ['That category no longer exists', { categoryId: randomUUID() }],
    ['That national park isn’t in the guide', { parentParkId: PIHA.id }],
    [
      'A photo doesn’t belong to this place',
      { photos: [{ url: 'https://example.com/photo.jpg', upload: null }] },
    ],
  ])('refuses with %j', async (expectedMessage, fields) => {
    await expect(sendSave(createNewPlaceRequest('draft', fields))).rejects.toThrow(expectedMessage);
  });
});

describe('versions', () => {
  test('refuses a save over another editor’s newer version', async () => {
    await updatePlace(project.context, PIHA, { summary: 'First' });

    await expect(updatePlace(project.context, PIHA, { summary: 'Second' })).rejects.toMatchObject({
      code: 'aborted',
    });

    expect((await project.readDocument(`places/${PIHA.id}`)).summary).toBe('First');
  });

  test('accepts one of two concurrent saves', async () => {
    const results = await Promise.allSettled(
      ['First', 'Second'].map((summary) => updatePlace(project.context, PIHA, { summary })),
    );

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('answers a repeated save with the stored place', async () => {
    const request = createNewPlaceRequest('published');
    const place = await sendSave(request);

    expect(await sendSave(request)).toEqual(place);
  });

  test('keeps another editor’s later change when a save is repeated', async () => {
    const request = createNewPlaceRequest('published');
    await updatePlace(project.context, await sendSave(request), { summary: 'Later' });

    expect((await sendSave(request)).summary).toBe('Later');
  });

  test('accepts a further change from a form that never received its last response', async () => {
    const request = createNewPlaceRequest('draft');
    await sendSave(request);

    expect((await sendSave({ ...request, revision: 1, status: 'published' })).status).toBe('published');
  });

  test('ignores a form’s earlier save that arrives after its later one', async () => {
    const request = createNewPlaceRequest('draft');
    await sendSave({ ...request, revision: 1, status: 'published' });

    expect((await sendSave(request)).status).toBe('published');
  });
});

describe('photos', () => {
  test('stores each photo with its credit, in order', async () => {
    const photos = [await uploadPhoto('Ana'), await uploadPhoto('Bo')];
    const draft = await sendSave(createNewPlaceRequest('draft', { photos }));

    const place = await updatePlace(project.context, draft, {
      photos: convertPlaceToForm(draft).photos.reverse(),
    });

    expect(place.photoCredits).toMatchObject([{ author: 'Bo' }, { author: 'Ana' }]);
    expect(place.photoUrls[0]).toContain(photos[1].upload.key);
  });

  test('deletes only a removed photo from the bucket', async () => {
    const photos = [await uploadPhoto('Ana'), await uploadPhoto('Bo')];
    const draft = await sendSave(createNewPlaceRequest('draft', { photos }));

    await updatePlace(project.context, draft, { photos: convertPlaceToForm(draft).photos.slice(1) });

    expect(
      await Promise.all(photos.map(({ upload }) => project.context.mediaBucket.hasObject(upload.key))),
    ).toEqual([false, true]);
  });

  test('refuses another user’s upload', async () => {
    const request = createNewPlaceRequest('draft', { photos: [await uploadPhoto('Ana', 'other-user')] });

    await expect(sendSave(request)).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('deleteDraftPlace', () => {
  function sendDeletion({ id, updatedAt }) {
    return deleteDraftPlace(project.context, { placeId: id, baseUpdatedAt: updatedAt });
  }

  test('deletes the draft with its articles and photos', async () => {
    const photo = await uploadPhoto('Ana');
    const draft = await sendSave(createNewPlaceRequest('draft', { photos: [photo] }));

    await sendDeletion(draft);

    expect(await getLatestPlace(project.context, { placeId: draft.id })).toEqual({ place: null });
    expect(await project.readCollection(`places/${draft.id}/articles`)).toEqual([]);
    expect(await project.context.mediaBucket.hasObject(photo.upload.key)).toBe(false);
  });

  test('refuses a published place', async () => {
    await expect(sendDeletion(PIHA)).rejects.toThrow('Unpublish this place before deleting it.');
  });

  test('refuses a draft that another editor has changed', async () => {
    const draft = await sendSave(createNewPlaceRequest('draft'));
    await updatePlace(project.context, draft, { summary: 'Later' });

    await expect(sendDeletion(draft)).rejects.toMatchObject({ code: 'aborted' });
  });
});
