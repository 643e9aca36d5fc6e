import { deleteUser } from '../../functions/src/accounts/deleteAccount';
import { createTestUser } from '../support/admin';
import { createTestCaller, invokeCallable } from '../support/callables';
import { createTestContext } from '../support/createTestContext';

describe('the getAccountStatus callable', () => {
  test('tells a signed-out caller that an account was deleted', async () => {
    const { uid } = await createTestUser();
    await deleteUser(createTestContext(), uid);

    expect(await invokeCallable('getAccountStatus', null, { uid })).toEqual({ isDeleted: true });
  });

  test('tells another user only that an account is not deleted', async () => {
    const { uid } = await createTestUser();

    expect(await invokeCallable('getAccountStatus', await createTestCaller(), { uid })).toEqual({
      isDeleted: false,
    });
  });

  test('refuses a uid that contains a slash', async () => {
    await expect(invokeCallable('getAccountStatus', null, { uid: 'a/b' })).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });
});
