import { compareWithManifest } from '@fantail/domain';
import { BUNDLED_CONTENT } from '../../content';
import { getPlace } from '../../dev/seed/getPlace';
import { deleteCategory } from '../../functions/src/editor/categoryWrites';
import { deleteDraftPlace } from '../../functions/src/editor/deleteDraftPlace';
import { getLatestPlace } from '../../functions/src/editor/catalogReads';
import { savePlace } from '../../functions/src/editor/savePlace';
import {
  createCatalogProject,
  createContent,
  createNewPlaceRequest,
  EDITOR_UID,
  updatePlace,
} from '../../test/support/editorFixtures';
import { importCatalog } from './importCatalog';

const PIHA = getPlace('piha');
const PIHA_PATH = `places/${PIHA.id}`;
const NEWER_PIHA = { ...PIHA, summary: 'Newer', updatedAt: '2099-01-01T00:00:00.000Z' };

async function importPlace({ firestore }, place) {
  return (await importCatalog(firestore, createContent(place))).at(-1).outcome;
}

test('imports the bundled guide so that an app has nothing to fetch', async () => {
  const { context, readDocument } = await createCatalogProject(BUNDLED_CONTENT);

  expect(compareWithManifest(BUNDLED_CONTENT, await readDocument('catalog/manifest'))).toEqual({
    outdatedPlaceIds: [],
    removedPlaceIds: [],
    hasOutdatedCategories: false,
  });
  expect(await getLatestPlace(context, { placeId: PIHA.id })).toEqual({ place: PIHA });
});

test('changes nothing when it is repeated', async () => {
  const project = await createCatalogProject();
  const manifest = await project.readDocument('catalog/manifest');

  expect(await importPlace(project, PIHA)).toBe('unchanged');
  expect(await project.readDocument('catalog/manifest')).toEqual(manifest);
});

test('applies newer content with its updatedAt and its article list', async () => {
  const project = await createCatalogProject();
  const place = { ...NEWER_PIHA, articles: [] };

  expect(await importPlace(project, place)).toBe('updated');
  expect(await getLatestPlace(project.context, { placeId: PIHA.id })).toEqual({ place });
});

test('advances updatedAt when the content changed and its updatedAt did not', async () => {
  const project = await createCatalogProject(createContent(NEWER_PIHA));

  await importPlace(project, { ...NEWER_PIHA, summary: 'Corrected' });

  expect(await project.readDocument(PIHA_PATH)).toMatchObject({
    summary: 'Corrected',
    updatedAt: '2099-01-01T00:00:00.001Z',
  });
});

test('does not replace newer content with older content', async () => {
  const project = await createCatalogProject(createContent(NEWER_PIHA));

  await importPlace(project, PIHA);

  expect((await project.readDocument(PIHA_PATH)).summary).toBe('Newer');
});

test.each([
  ['text', { summary: 'By an editor' }, 'published'],
  ['deletion of articles', { articles: [] }, 'published'],
  ['unpublishing', {}, 'draft'],
])('keeps an editor’s %s, even against newer content', async (_change, changes, status) => {
  const project = await createCatalogProject();
  const place = await updatePlace(project.context, PIHA, changes, status);
  const manifest = await project.readDocument('catalog/manifest');

  expect(await importPlace(project, NEWER_PIHA)).toBe('edited');
  expect(await getLatestPlace(project.context, { placeId: PIHA.id })).toEqual({ place });
  expect(await project.readDocument('catalog/manifest')).toEqual(manifest);
});

test('does not recreate a deleted place', async () => {
  const project = await createCatalogProject();
  const draft = await updatePlace(project.context, PIHA, {}, 'draft');
  await deleteDraftPlace(project.context, { placeId: PIHA.id, baseUpdatedAt: draft.updatedAt });

  expect(await importPlace(project, NEWER_PIHA)).toBe('deleted');
  expect(await project.readDocument(PIHA_PATH)).toBeUndefined();
});

test('does not recreate a deleted category or add a place to it', async () => {
  const project = await createCatalogProject(createContent());
  await deleteCategory(project.context, { categoryId: PIHA.categoryId });

  expect(await importPlace(project, PIHA)).toBe('categoryDeleted');
  expect(await project.readDocument(`categories/${PIHA.categoryId}`)).toBeUndefined();
  expect(await project.readDocument(PIHA_PATH)).toBeUndefined();
});

test('keeps an editor’s own place in the manifest', async () => {
  const project = await createCatalogProject();
  const { place } = await savePlace(project.context, createNewPlaceRequest('published'), EDITOR_UID);

  await importPlace(project, NEWER_PIHA);

  expect((await project.readDocument('catalog/manifest')).places).toHaveProperty(place.id);
});
