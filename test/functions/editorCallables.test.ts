import { randomUUID } from 'node:crypto';
import { createEditorFunctions } from '../../functions/src/editor/createEditorFunctions';
import { admin, createTestUser, readDocument } from '../support/admin';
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

describe('setUserRole', () => {
  async function sendRoleChange(email, role) {
    return invokeCallable('setUserRole', await createTestCaller({ role: 'editor' }), { email, role });
  }

  test('grants the claim and the stored role to an address typed with capitals and spaces', async () => {
    const { uid, email } = await createTestUser();

    const { editors } = await sendRoleChange(` ${email.toUpperCase()} `, 'editor');

    expect(editors).toContainEqual({ id: uid, displayName: 'Aroha', avatarUrl: null, email });
    expect((await admin.auth.getUser(uid)).customClaims).toEqual({ role: 'editor' });
    expect((await readDocument(`users/${uid}`)).role).toBe('editor');
  });

  test('refuses a revoked editor’s old token at once', async () => {
    const revokedEditor = await createTestCaller({ role: 'editor' });

    await sendRoleChange(revokedEditor.email, 'traveller');

    await expect(invokeCallable('listDraftPlaces', revokedEditor, {})).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('refuses to change the caller’s own role', async () => {
    const editor = await createTestCaller({ role: 'editor' });

    await expect(
      invokeCallable('setUserRole', editor, { email: editor.email, role: 'traveller' }),
    ).rejects.toThrow('Only another editor can change your role.');
  });

  test('refuses an address without an account', async () => {
    await expect(sendRoleChange('nobody@fantail.example', 'editor')).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  test('refuses an account whose address is not verified', async () => {
    const { email } = await admin.auth.createUser({ email: `${randomUUID()}@fantail.example` });

    await expect(sendRoleChange(email, 'editor')).rejects.toThrow('That address isn’t verified.');
  });
});
