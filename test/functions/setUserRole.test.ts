import { randomUUID } from 'node:crypto';
import { admin, createTestUser, readDocument } from '../support/admin';
import { createTestCaller, invokeCallable } from '../support/callables';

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
