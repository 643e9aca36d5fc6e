import { deleteUser } from '../../functions/src/accounts/deleteAccount';
import { issueSignInCode, redeemSignInCode } from '../../functions/src/accounts/signInCodes';
import { admin, createTestUser } from '../support/admin';
import { createTestCaller, invokeCallable } from '../support/callables';
import { createTestContext } from '../support/createTestContext';
import { createIsolatedContext } from './testContexts';

const ISSUE_TIME = '2027-01-09T00:00:00.000Z';

function createContextAt(time: string) {
  return createTestContext({ getNow: () => new Date(time) });
}

async function createCode() {
  const { uid, email } = await createTestUser();
  const code = await issueSignInCode(createContextAt(ISSUE_TIME), email, uid);
  return { uid, email, code, wrongCode: code.replace(/^\d/, (digit) => String(9 - Number(digit))) };
}

function redeemCode(email: string, code: string, time = ISSUE_TIME) {
  return redeemSignInCode(createContextAt(time), { data: { email, code }, caller: null });
}

function redeemConcurrently(email: string, code: string, attemptCount: number) {
  return Promise.allSettled(Array.from({ length: attemptCount }, () => redeemCode(email, code)));
}

function getTokenUid({ customToken }: { customToken: string }) {
  return JSON.parse(Buffer.from(String(customToken.split('.')[1]), 'base64url').toString()).uid;
}

test('stores neither the code nor the address', async () => {
  const { uid, email, code } = await createCode();

  const { docs } = await admin.firestore.collection('signInCodes').where('uid', '==', uid).get();

  const storedText = JSON.stringify(docs.map((snapshot) => [snapshot.id, snapshot.data()]));
  expect(docs).toHaveLength(1);
  expect(storedText).not.toContain(code);
  expect(storedText).not.toContain(email);
});

test('accepts a code until 10 minutes have passed', async () => {
  const { uid, email, code } = await createCode();

  expect(getTokenUid(await redeemCode(email, code, '2027-01-09T00:09:59.999Z'))).toBe(uid);
});

test('refuses a code after 10 minutes', async () => {
  const { email, code } = await createCode();

  await expect(redeemCode(email, code, '2027-01-09T00:10:00.000Z')).rejects.toThrow('That code has expired');
});

test('accepts a code once when it is redeemed concurrently', async () => {
  const { email, code } = await createCode();

  const results = await redeemConcurrently(email, code, 2);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('accepts the right code as the fifth attempt', async () => {
  const { uid, email, code, wrongCode } = await createCode();

  await redeemConcurrently(email, wrongCode, 4);

  expect(getTokenUid(await redeemCode(email, code))).toBe(uid);
});

test('refuses the right code after five concurrent wrong attempts', async () => {
  const { email, code, wrongCode } = await createCode();

  await redeemConcurrently(email, wrongCode, 5);

  await expect(redeemCode(email, code)).rejects.toThrow('Too many wrong codes');
});

test('invalidates a code when a new one is issued', async () => {
  const { uid, email, code } = await createCode();

  await issueSignInCode(createContextAt(ISSUE_TIME), email, uid);

  await expect(redeemCode(email, code)).rejects.toThrow('That code isn’t right');
});

test('refuses the code of a deleted account before its deletion job has run', async () => {
  const context = createIsolatedContext();
  const { uid, email } = await createTestUser();
  const code = await issueSignInCode(context, email, uid);
  await deleteUser(context, uid);

  const call = redeemSignInCode(context, { data: { email, code }, caller: null });

  await expect(call).rejects.toThrow('That code isn’t right');
});

test('keeps the code when the token cannot be signed', async () => {
  const { uid, email, code } = await createCode();
  jest.spyOn(admin.auth, 'createCustomToken').mockRejectedValueOnce(new Error('signBlob failed'));

  await expect(redeemCode(email, code)).rejects.toThrow('signBlob failed');

  expect(getTokenUid(await redeemCode(email, code))).toBe(uid);
});

describe('the redeemSignInCode callable', () => {
  test('accepts a signed-out caller’s address and code as typed', async () => {
    const { uid, email } = await createTestUser();
    const code = await issueSignInCode(createTestContext(), email, uid);

    const response = await invokeCallable('redeemSignInCode', null, {
      email: ` ${email.toUpperCase()}`,
      code: `${code.slice(0, 4)} ${code.slice(4)}`,
    });

    expect(getTokenUid(response)).toBe(uid);
  });

  test('refuses a code with another user’s address', async () => {
    const { code } = await createCode();
    const otherUser = await createTestCaller();

    const call = invokeCallable('redeemSignInCode', otherUser, { email: otherUser.email, code });

    await expect(call).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test.each([{}, { email: 'aroha', code: '12345678' }, { email: 'aroha@example.nz', code: '1234' }])(
    'refuses the input %j',
    async (data) => {
      await expect(invokeCallable('redeemSignInCode', null, data)).rejects.toMatchObject({
        code: 'invalid-argument',
      });
    },
  );
});
