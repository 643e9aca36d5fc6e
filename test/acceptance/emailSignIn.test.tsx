import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { readEmailLinks, readLatestEmailLink } from '../../dev/seed/readEmailLinks';
import { EMAIL_LINK_REQUEST_QUERY } from '../../src/services/accounts/emailLinkRequest';
import { PENDING_ACTION_QUERY } from '../../src/services/auth/pendingAction';
import { createTestUser } from '../support/admin';
import { createTestPhone, type TestPhone } from '../support/createTestPhone';
import {
  createEmailAddress,
  getCodeFromBrowser,
  getLinkPageUrl,
  requestEmailLink,
} from '../support/emailLinks';
import { stubResponse } from '../support/stubResponse';
import { renderApp, renderPhone, restartApp } from '../support/renderApp';
import { renderSignIn } from '../support/renderSignIn';
import { fillField, openTab, pressControl } from '../support/userActions';

async function renderInbox() {
  const phone = await renderSignIn();
  const email = createEmailAddress();
  await fillField('Email address', ` ${email.toUpperCase()} `);
  await pressControl('Email me a link');
  await screen.findByText('Check your inbox');
  return { phone, email, ...(await readLatestEmailLink(email)) };
}

function openLink(oobCode: string) {
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: `fantail://sign-in?oobCode=${oobCode}` });
}

async function submitLinkOrCode(text: string) {
  await fillField('Link or code', text);
  await pressControl('Sign in');
}

function endCooldown(phone: TestPhone, email: string) {
  return phone.services.queryStore.saveValue(EMAIL_LINK_REQUEST_QUERY, {
    email,
    sentAt: '2020-01-01T00:00:00.000Z',
  });
}

describe('an e-mail link on the same phone', () => {
  test('completes the pending action on a warm start', async () => {
    const { oobCode } = await renderInbox();

    openLink(oobCode);

    expect(await screen.findByText('0 of 13 done')).toBeOnTheScreen();
  });

  test('completes the pending action on a cold start', async () => {
    const { phone, email } = await renderInbox();
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(await getLinkPageUrl(email));

    await restartApp(phone);
    await openTab('My List');

    expect(await screen.findByText('0 of 13 done')).toBeOnTheScreen();
  });

  test('signs in when pasted', async () => {
    const { oobLink } = await renderInbox();

    await submitLinkOrCode(` <${oobLink}>\n`);

    expect(await screen.findByText('0 of 13 done')).toBeOnTheScreen();
  });

  test('can be retried after it was opened offline', async () => {
    const { phone, oobCode } = await renderInbox();
    phone.setNetworkMode('offline');

    openLink(oobCode);
    await screen.findByText(/Can’t reach Fantail/);
    phone.setNetworkMode('online');
    await pressControl('Sign in');

    expect(await screen.findByText('0 of 13 done')).toBeOnTheScreen();
  });

  test('offers a new link in place of a used one', async () => {
    const { phone, email, oobCode } = await renderInbox();
    await getCodeFromBrowser(email);
    await endCooldown(phone, email);

    openLink(oobCode);
    await screen.findByText('This link has already been used');
    await pressControl('Send a new link');

    expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
    expect(await readEmailLinks(email)).toHaveLength(1);
  });

  test('says that it has expired', async () => {
    const { oobCode } = await renderInbox();
    stubResponse('accounts:signInWithEmailLink', 400, { error: { message: 'EXPIRED_OOB_CODE' } });

    openLink(oobCode);

    expect(await screen.findByText('This link has expired')).toBeOnTheScreen();
  });

  test('is not sent again during the cooldown', async () => {
    const { email } = await renderInbox();

    await pressControl('Use a different address');
    await pressControl('Email me a link');

    expect(await screen.findByRole('button', { name: /Send a new link in \d+ s/ })).toBeDisabled();
    expect(await readEmailLinks(email)).toHaveLength(1);
  });

  test('is sent again after the cooldown', async () => {
    const { phone, email } = await renderInbox();
    await endCooldown(phone, email);

    await pressControl('Send a new link');

    expect(await screen.findByText('New link sent')).toBeOnTheScreen();
    expect(await readEmailLinks(email)).toHaveLength(2);
  });

  test('does not replace a signed-in account', async () => {
    await renderApp({ user: await createTestUser() });

    openLink((await requestEmailLink(createEmailAddress())).oobCode);

    expect(await screen.findByText('You’re already signed in')).toBeOnTheScreen();
  });

  test('keeps its message open when it launches the app of a signed-in user', async () => {
    const phone = await createTestPhone({ user: await createTestUser() });
    const completeLaunch = jest.spyOn(phone.services.lifecycle, 'completeLaunch');
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('fantail://sign-in?oobCode=unused');

    await renderPhone(phone);
    await waitFor(() => expect(completeLaunch).toHaveBeenCalled());
    // useResumeAfterSignIn closes the sign-in screens only after this read.
    await act(() => phone.services.queryStore.loadValue(PENDING_ACTION_QUERY));

    expect(screen.getByText('You’re already signed in')).toBeOnTheScreen();
  });
});

describe('an e-mail link on another device', () => {
  test('gives a code that completes the pending action', async () => {
    const { email } = await renderInbox();

    await submitLinkOrCode(await getCodeFromBrowser(email));

    expect(await screen.findByText('0 of 13 done')).toBeOnTheScreen();
  });

  test('gives a code that can be entered after a restart', async () => {
    const { phone, email } = await renderInbox();
    await restartApp(phone);

    await openTab('Profile');
    await pressControl('Sign in');
    await pressControl('I have a link or code');
    await submitLinkOrCode(await getCodeFromBrowser(email));

    expect(await screen.findByRole('heading', { name: 'Traveller' })).toBeOnTheScreen();
    expect(screen.getByText(email)).toBeOnTheScreen();
  });

  test.each([
    ['1234', /type all 8 digits/],
    ['1234 5678', /That code isn’t right/],
  ])('explains the refused code %j without clearing it', async (code, expectedMessage) => {
    await renderInbox();

    await submitLinkOrCode(code);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Link or code')).toHaveDisplayValue(code);
  });

  test('asks for the address when that device has the app', async () => {
    const email = createEmailAddress();
    await renderSignIn();

    openLink((await requestEmailLink(email)).oobCode);
    await screen.findByText('Finish signing in');
    await fillField('Email address', email);
    await pressControl('Sign in');

    expect(await screen.findByText('0 of 13 done')).toBeOnTheScreen();
  });
});
