import { getApps } from 'firebase/app';
import { getDeviceKey, getUserKey } from '../../src/services/storage/storageKeys';
import { createTestUser } from '../support/admin';
import { createTestPhone } from '../support/createTestPhone';
import { renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

/** Returns a phone that has launched with `value` stored under `key`, and has not displayed a screen yet. */
async function launchWithStoredValue(key: string, value: unknown) {
  const phone = await createTestPhone({ shouldCompleteLaunch: false });
  await phone.services.localStore.writeValue(key, value);
  await phone.restartServices();
  await waitUntil(() => expect(phone.services.session.store.getState().isLoaded).toBe(true));
  return phone;
}

test.each(['online', 'offline'])(
  'does not start Firebase before the first screen while %s',
  async (networkMode) => {
    const { services } = await createTestPhone({ networkMode, shouldCompleteLaunch: false });

    await waitUntil(() => expect(services.session.store.getState().isLoaded).toBe(true));

    expect(getApps()).toHaveLength(0);
  },
);

test('does not start Firebase before the first screen to check a signed-out account', async () => {
  await launchWithStoredValue(getUserKey('aroha', 'listItems'), []);

  expect(getApps()).toHaveLength(0);
});

test('keeps a sign-in that follows a pending sign-out before the launch is complete', async () => {
  const user = await createTestUser();
  const { services, selectLogin } = await launchWithStoredValue(getDeviceKey('session'), {
    uid: null,
    isSignOutPending: true,
  });
  selectLogin.mockResolvedValue(user);

  await services.accounts.signInWithProvider(services.identityProviders.google);
  services.lifecycle.completeLaunch();

  await waitUntil(() => expect(services.session.store.getState().authenticatedUid).toBe(user.uid));
});

test('starts Firebase once the first screen is displayed', async () => {
  await renderApp({ shouldCompleteLaunch: false });

  await waitUntil(() => expect(getApps()).toHaveLength(1));
});
