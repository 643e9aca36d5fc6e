import { randomUUID } from 'node:crypto';
import { createEditorFunctions } from '../../functions/src/editor/createEditorFunctions';
import { createTestCaller, invokeCallable } from '../support/callables';
import { createTestContext } from '../support/createTestContext';
import { createNewPlaceRequest } from '../support/editorFixtures';

const VALID_REQUESTS = {
  listDraftPlaces: {},
  getLatestPlace: { placeId: randomUUID() },
  savePlace: createNewPlaceRequest('draft'),
  deleteDraftPlace: { placeId: randomUUID(), baseUpdatedAt: null },
  listCategories: {},
  saveCategory: {
    editId: randomUUID(),
    revision: 0,
    baseUpdatedAt: null,
    categoryId: randomUUID(),
    values: { name: 'Huts', singularName: 'Hut', color: '#566373', iconName: 'walk' },
  },
  deleteCategory: { categoryId: randomUUID() },
  reorderCategories: { categoryIds: [] },
  getModerationQueue: {},
  moderatePost: { postId: randomUUID(), revision: 0, hiddenReason: null },
  setUserSuspension: { userId: randomUUID(), isSuspended: true },
  listEditors: {},
  setUserRole: { email: 'nobody@fantail.example', role: 'editor' },
};

test('VALID_REQUESTS covers every editor callable', () => {
  expect(Object.keys(createEditorFunctions(createTestContext))).toEqual(Object.keys(VALID_REQUESTS));
});

describe.each(Object.entries(VALID_REQUESTS))('%s', (name, request) => {
  test('rejects a traveller', async () => {
    await expect(invokeCallable(name, await createTestCaller(), request)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('rejects a signed-out caller', async () => {
    await expect(invokeCallable(name, null, request)).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

test.each([
  ['swapped coordinates', { coordinates: '167.92, -44.67' }],
  ['coordinates in Sydney', { coordinates: '-33.87, 151.21' }],
  [
    'an http article',
    { articles: [{ id: randomUUID(), title: 'Tides', url: 'http://example.com', source: 'Example' }] },
  ],
  ['a category id that is a path', { categoryId: 'a/b' }],
  ['a null tip', { tips: [null] }],
])('savePlace rejects %s', async (_subject, fields) => {
  const editor = await createTestCaller({ role: 'editor' });

  await expect(
    invokeCallable('savePlace', editor, createNewPlaceRequest('draft', fields)),
  ).rejects.toMatchObject({ code: 'invalid-argument' });
});
