import { BLOCKED_USER, USER } from './documents';
import { getDatabase, isAllowed, seedDocuments } from './rulesEnvironment';

test.each([
  [{ displayName: 'Jo' }, true],
  [{ displayName: '🥝'.repeat(20) }, true],
  [{ displayName: '🥝'.repeat(20) + 'a' }, false],
  [{ displayName: 'J' }, false],
  [{ displayName: '   ' }, false],
  [{ displayName: 42 }, false],
  [{ role: 'editor' }, false],
  [{ isSuspended: false }, false],
  [{ avatarUrl: 'https://example.com/a.jpg' }, false],
  [{ isPremium: true }, false],
])('the profile update %j is allowed: %s', async (changes, expectedResult) => {
  await seedDocuments({ 'users/owner': USER });

  expect(await isAllowed(getDatabase('owner').doc('users/owner').update(changes))).toBe(expectedResult);
});

test('denies a draft to an editor token whose stored role was revoked', async () => {
  await seedDocuments({ 'users/editor': { role: 'traveller' }, 'places/draft': { status: 'draft' } });

  expect(await isAllowed(getDatabase('editor').doc('places/draft').get())).toBe(false);
});

test.each([
  ['themselves', { ...BLOCKED_USER, id: 'owner' }],
  ['with an extra field', { ...BLOCKED_USER, reason: 'Spam' }],
])('denies a user blocking %s', async (_description, blockedUser) => {
  expect(
    await isAllowed(getDatabase('owner').doc(`users/owner/blockedUsers/${blockedUser.id}`).set(blockedUser)),
  ).toBe(false);
});

test('denies a block that arrives after the blocked user has deleted their account', async () => {
  await seedDocuments({ 'deletedAccounts/blocked': {} });

  expect(
    await isAllowed(getDatabase('owner').doc('users/owner/blockedUsers/blocked').set(BLOCKED_USER)),
  ).toBe(false);
});
