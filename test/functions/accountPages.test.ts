import { readEmailLinks } from '../../dev/seed/readEmailLinks';
import { createPagesApp } from '../../functions/src/pages/createPagesApp';
import { createTestUser, readDocument } from '../support/admin';
import { createTestContext } from '../support/createTestContext';
import {
  createEmailAddress,
  fetchPage,
  getLinkPageUrl,
  requestEmailLink,
  submitEmailForm,
} from '../support/emailLinks';
import { startLoopbackServer } from '../support/loopbackServer';
import { stubResponse } from '../support/stubResponse';

jest.mock('firebase-functions/logger');

const context = createTestContext();

beforeAll(async () => {
  const { baseUrl } = await startLoopbackServer(createPagesApp(() => context));
  context.config.pagesBaseUrl = baseUrl;
});

function getUrl(path: string) {
  return context.config.pagesBaseUrl + path;
}

async function createSignInPage() {
  const email = createEmailAddress();
  const { oobCode } = await requestEmailLink(email);
  return { email, oobCode, url: getUrl(`/sign-in?mode=signIn&oobCode=${oobCode}&apiKey=key`) };
}

describe('the sign-in page', () => {
  test('links to the app and consumes nothing on GET', async () => {
    const { email, oobCode, url } = await createSignInPage();

    const { text } = await fetchPage(`${url}&email=${email}`);

    expect(text).toContain(`href="fantail://sign-in?oobCode=${oobCode}"`);
    expect(await readEmailLinks(email)).toHaveLength(1);
  });

  test('shows a code for the address as typed', async () => {
    const { email, url } = await createSignInPage();

    const { text } = await submitEmailForm(url, ` ${email.toUpperCase()} `);

    expect(text).toMatch(/<output class="card">\d{4} \d{4}</);
  });

  test('keeps the link usable after a wrong address', async () => {
    const { email, url } = await createSignInPage();

    const { text } = await submitEmailForm(url, createEmailAddress());

    expect(text).toContain('That isn’t the address this link was sent to');
    expect(await readEmailLinks(email)).toHaveLength(1);
  });

  test('shows an invalid address again as text', async () => {
    const { url } = await createSignInPage();

    const { status, text } = await submitEmailForm(url, '"><b>aroha');

    expect(status).toBe(400);
    expect(text).toContain('value="&quot;&gt;&lt;b&gt;aroha"');
  });

  test('refuses a used link', async () => {
    const { email, url } = await createSignInPage();
    await submitEmailForm(url, email);

    expect(await submitEmailForm(url, email)).toMatchObject({
      status: 410,
      text: expect.stringContaining('This link has already been used'),
    });
  });

  test.each([
    ['EXPIRED_OOB_CODE', 410, 'This link has expired'],
    ['USER_DISABLED', 410, 'This account has been disabled'],
    ['INTERNAL_ERROR', 500, 'Something went wrong'],
  ])('explains %s', async (message, status, expectedTitle) => {
    const { email, url } = await createSignInPage();
    stubResponse('accounts:signInWithEmailLink', 400, { error: { message } });

    expect(await submitEmailForm(url, email)).toMatchObject({
      status,
      text: expect.stringContaining(expectedTitle),
    });
  });
});

describe('the deletion pages', () => {
  async function requestDeletion() {
    const user = await createTestUser();
    await submitEmailForm(getUrl('/delete-account'), user.email);
    return { ...user, confirmationUrl: await getLinkPageUrl(user.email) };
  }

  test('delete nothing when the link is only opened', async () => {
    const { uid, confirmationUrl } = await requestDeletion();

    const { text } = await fetchPage(confirmationUrl);

    expect(text).toContain('Delete your account?');
    expect(await readDocument(`users/${uid}`)).toBeDefined();
  });

  test('delete the account after the address is confirmed', async () => {
    const { uid, email, confirmationUrl } = await requestDeletion();

    const { text } = await submitEmailForm(confirmationUrl, email);

    expect(text).toContain('Your account has been deleted');
    expect(await readDocument(`users/${uid}`)).toBeUndefined();
  });

  test('refuse another user’s address', async () => {
    const { confirmationUrl } = await requestDeletion();
    const otherUser = await createTestUser();

    const { status } = await submitEmailForm(confirmationUrl, otherUser.email);

    expect(status).toBe(400);
    expect(await readDocument(`users/${otherUser.uid}`)).toBeDefined();
  });

  test('send at most three links an hour to one account, and do not reveal that', async () => {
    const { email } = await requestDeletion();
    await submitEmailForm(getUrl('/delete-account'), email);
    await submitEmailForm(getUrl('/delete-account'), email);

    const { text } = await submitEmailForm(getUrl('/delete-account'), email);

    expect(text).toContain('Check your inbox');
    expect(await readEmailLinks(email)).toHaveLength(3);
  });

  test('send nothing to an address without an account, and do not reveal that', async () => {
    const email = createEmailAddress();

    const { text } = await submitEmailForm(getUrl('/delete-account'), email);

    expect(text).toContain('Check your inbox');
    expect(await readEmailLinks(email)).toEqual([]);
  });
});

test.each([
  ['/terms', 200, 'Terms of Use'],
  ['/privacy', 200, 'Privacy Policy'],
  ['/delete-account', 200, 'Delete your Fantail account'],
  ['/sign-in', 400, 'This link is incomplete'],
  ['/missing', 404, 'Page not found'],
])('serves %s with status %d and the strict headers', async (path, expectedStatus, expectedTitle) => {
  const { status, headers, text } = await fetchPage(getUrl(path));

  expect(status).toBe(expectedStatus);
  expect(text).toContain(`<h1>${expectedTitle}</h1>`);
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
    'referrer-policy': 'no-referrer',
  });
});

test('serves every picture and font that a page uses', async () => {
  const { text } = await fetchPage(getUrl('/delete-account'));
  const assetPaths = new Set(text.match(/\/assets\/[\w./-]+/g));

  const responses = await Promise.all([...assetPaths].map((path) => fetchPage(getUrl(path))));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
});

test('associates trip and sign-in links with the iOS app', async () => {
  const { text } = await fetchPage(getUrl('/.well-known/apple-app-site-association'));

  expect(JSON.parse(text).applinks.details).toEqual([
    { appIDs: ['TEAMID.nz.fantail.app.dev'], components: [{ '/': '/t/*' }, { '/': '/sign-in' }] },
  ]);
});

test('associates the origin with the Android app', async () => {
  const { text } = await fetchPage(getUrl('/.well-known/assetlinks.json'));

  expect(JSON.parse(text)).toMatchObject([{ target: { package_name: 'nz.fantail.app.dev' } }]);
});
